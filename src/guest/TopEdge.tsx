import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../ui/theme';

/** A row of controls along the top of the photo, inside the safe area. */
export function TopEdge({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return <View style={[styles.edge, { top, left, right }]}>{children}</View>;
}

export function Spacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
});
