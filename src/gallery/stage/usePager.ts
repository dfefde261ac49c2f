import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ItemId } from '../../domain/item';
import type { GalleryProps } from '../types';
import { FITTED, type Zoom } from './geometry';
import { useStage } from './useStage';

type Options = Pick<GalleryProps, 'currentId' | 'hasHiddenNext' | 'onSelect' | 'onRevealNext'> & {
  pages: readonly ItemId[];
  /** The zoom resets whenever this changes. */
  layoutKey: string;
};

/** Keeps the stage, which runs ahead on the UI thread, and the parent's current item in step. */
export function usePager({ pages, currentId, hasHiddenNext, layoutKey, ...parent }: Options) {
  const index = pages.indexOf(currentId);
  const [heardTurns, setHeardTurns] = useState(0);
  const [zoom, setZoom] = useState<Zoom>(FITTED);
  const zoomKey = `${currentId} ${index} ${layoutKey}`;
  const [lastZoomKey, setLastZoomKey] = useState(zoomKey);
  if (zoomKey !== lastZoomKey) {
    setLastZoomKey(zoomKey);
    setZoom(FITTED);
  }

  const stage = useStage({
    firstSlot: index,
    lastSlot: pages.length - Number(!hasHiddenNext),
    onZoom: setZoom,
    onTurn(slot) {
      const id = pages[slot];
      if (id === undefined) parent.onRevealNext();
      else parent.onSelect(id);
      setHeardTurns((count) => count + 1);
    },
  });

  const shown = useRef({ currentId, layoutKey });
  const catchUp = useEffectEvent(() => {
    const before = shown.current;
    shown.current = { currentId, layoutKey };
    // Further turns are on their way from the UI thread, and will bring the parent along.
    if (stage.turnCount.get() > heardTurns) return;
    const slot = stage.slot.get();
    const isSameLayout = before.layoutKey === layoutKey;
    const isNeighbour = Math.abs(slot - index) === 1 && before.currentId !== currentId;
    if (isNeighbour && pages[slot] === before.currentId) stage.slideTo(index, 0);
    else if (slot !== index || !isSameLayout) stage.jumpTo(index);
    else if (before.currentId !== currentId && stage.motion.zoomedSlot.get() === index)
      stage.jumpTo(index);
  });
  useLayoutEffect(() => catchUp(), [zoomKey, heardTurns]);

  return { stage, index, zoom };
}
