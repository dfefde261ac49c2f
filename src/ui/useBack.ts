import { useEffect, useEffectEvent } from 'react';
import { lifecycle } from '../platform/lifecycle';

/** Hardware Back, browser Back and Escape go to whatever asked for them last. */
export function useBack(onBack: () => void, isEnabled = true): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => (isEnabled ? lifecycle.onBack(() => handle()) : undefined), [isEnabled]);
}
