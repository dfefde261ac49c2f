import { Text as NativeText, type TextProps } from 'react-native';
import { typeStyles, useColors, type Colors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeStyles;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        typeStyles[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** For screen readers alone. */
export function UnseenText(props: TextProps) {
  return (
    <Text {...props} style={{ position: 'absolute', width: 1, height: 1, overflow: 'hidden' }} />
  );
}
