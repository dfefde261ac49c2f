import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from './Heading';
import { Icon, type Glyph } from './Icon';
import { space } from './theme';

interface Props extends PropsWithChildren {
  glyph: Glyph;
  title: string;
  message?: string;
  level?: 1 | 2;
}

/** The children say what to do next. */
export function EmptyState({ glyph, children, ...heading }: Props) {
  return (
    <View style={styles.state}>
      <Icon glyph={glyph} size={48} color="secondaryText" />
      <Heading {...heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    maxWidth: 400,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
});
