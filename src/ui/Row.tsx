import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  value?: string;
  glyph?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A button when it has `onPress`, else plain text. */
export function Row(props: RowProps) {
  const { title, detail, value, glyph, leading, trailing, isDestructive, style, ...rest } = props;
  const content = (
    <>
      {glyph && <Icon glyph={glyph} color={isDestructive ? 'danger' : 'accentText'} />}
      {leading}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="callout" color="secondaryText">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!rest.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...rest} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 50,
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
