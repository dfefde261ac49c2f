import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard's focus into a layer, and back to where it was when the layer closes. */
export function useLayerFocus() {
  const ref = useRef<ComponentRef<typeof View>>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const layer = ref.current as unknown as HTMLElement;
    if (!layer.contains(document.activeElement)) layer.focus();
    return () => opener?.focus();
  }, [opener]);
  return ref;
}
