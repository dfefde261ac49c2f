import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { MIN_TARGET, radius, useColors, type Colors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  glyph: Glyph;
  label: string;
  /** `overlay` floats over a photo. */
  tone?: keyof typeof tones;
}

const tones = {
  plain: { fill: null, ink: 'accentText' },
  overlay: { fill: 'overlay', ink: 'onOverlay' },
  accent: { fill: 'accent', ink: 'onAccent' },
} satisfies Record<string, { fill: keyof Colors | null; ink: keyof Colors }>;

export function IconButton({ glyph, label, tone = 'plain', style, ...props }: Props) {
  const colors = useColors();
  const { fill, ink } = tones[tone];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon glyph={glyph} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
