import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** What lies under a layer is out of reach of touch and screen readers. */
export function Covered({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={{ flex: 1, pointerEvents: isCovered ? 'none' : 'auto' }}
    >
      {children}
    </View>
  );
}
