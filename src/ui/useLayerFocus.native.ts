import { useRef, type ComponentRef } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader moves into the layer by itself, since all else is hidden from it. */
export const useLayerFocus = () => useRef<ComponentRef<typeof View>>(null);
