import { useEffect, useEffectEvent } from 'react';

/** A finger rests this long before it drags; sooner, it scrolls. A mouse drags at once. */
export const HOLD_TO_DRAG_MS = matchMedia('(pointer: fine)').matches ? 0 : 250;

/** A browser scrolls under a dragging finger unless a listener that was there first says no. */
export function useScrollBlock(isDragging: boolean): void {
  const onMove = useEffectEvent((event: TouchEvent) => {
    if (isDragging) event.preventDefault();
  });
  useEffect(() => {
    const listener = (event: TouchEvent) => onMove(event);
    window.addEventListener('touchmove', listener, { passive: false });
    return () => window.removeEventListener('touchmove', listener);
  }, []);
}
