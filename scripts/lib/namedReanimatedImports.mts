import type { Plugin } from 'vite';

const WHOLE = "require('react-native-reanimated')";
/** What gesture-handler 3.5 reads from it. */
const USED =
  'NativeEventsManager, createAnimatedComponent, isSharedValue, setGestureState, useComposedEventHandler, useEvent, useHandler, useSharedValue';

/** gesture-handler requires the whole of reanimated, which keeps its unused parts in the bundle. */
export function namedReanimatedImports(): Plugin {
  return {
    name: 'named-reanimated-imports',
    apply: 'build',
    enforce: 'pre',
    transform(code, id) {
      if (!id.endsWith('/gestures/reanimatedWrapper.js')) return null;
      if (!code.includes(WHOLE)) this.error('gesture-handler has changed: review this plugin.');
      const parts = code.replace(WHOLE, `{ ${USED}, default: { createAnimatedComponent } }`);
      return { code: `import { ${USED} } from 'react-native-reanimated'; ${parts}`, map: null };
    },
  };
}
