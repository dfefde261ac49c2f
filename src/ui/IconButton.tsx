import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { MIN_TARGET, radius, useColors } from './theme';
import { tones, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  glyph: Glyph;
  label: string;
  tone?: Tone;
}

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
