import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type Colors } from './theme';

export type Glyph = LucideIcon;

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
