import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Props that put a view out of reach of screen readers and, in a browser, of the keyboard. */
export const unreachable = (isUnreachable: boolean) =>
  isUnreachable ? { 'aria-hidden': true, inert: true } : null;

/** What lies under a layer. */
export function Covered({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View
      {...unreachable(isCovered)}
      collapsable={false}
      style={[styles.fill, isCovered && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, covered: { pointerEvents: 'none' } });
