import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useColors, type Colors } from './theme';

export type Glyph = ComponentType<{ size: number; color: string }>;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: keyof Colors;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ glyph: Shape, size = 22, color = 'text' }: Props) {
  return (
    <View aria-hidden>
      <Shape size={size} color={useColors()[color]} />
    </View>
  );
}
