import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { unreachable } from '../ui/Covered';

const FADE_MS = 180;

/** Controls over the whole Viewer, which touches pass between. */
export function Fade({ isShown, children }: PropsWithChildren<{ isShown: boolean }>) {
  const transitionDuration = useReducedMotion() ? 0 : FADE_MS;
  return (
    <Animated.View
      {...unreachable(!isShown)}
      style={[
        StyleSheet.absoluteFill,
        isShown ? styles.shown : styles.hidden,
        { transitionProperty: 'opacity', transitionDuration },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shown: { opacity: 1, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
