import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

interface Props extends PropsWithChildren {
  glyph: Glyph;
  message: string;
}

/** Something the owner should know. The children are its buttons. */
export function Notice({ glyph, message, children }: Props) {
  return (
    <View style={[styles.notice, { backgroundColor: useColors().accentTint }]}>
      <View style={styles.line}>
        <Icon glyph={glyph} color="accentText" size={20} />
        <Text variant="callout" style={styles.message}>
          {message}
        </Text>
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.m },
  line: { flexDirection: 'row', gap: space.m, padding: space.m },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.m,
  },
});
