import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { nextSlide, type GuestView } from '../domain/guestView';
import type { ItemId } from '../domain/item';
import { nextPace } from '../domain/settings';
import { knownItem } from '../platform/library/items';
import { select, useSlideshowSeconds } from '../state/guest';

export type Slideshow = ReturnType<typeof useSlideshow>;

function isPlayableVideo(id: ItemId | null): boolean {
  const item = id === null ? undefined : knownItem(id);
  return item?.mediaType === 'video' && item.problem === null;
}

/** It only ever selects what is already visible, so it cannot reveal. */
export function useSlideshow(view: GuestView, currentId: ItemId | null, isActive: boolean) {
  const [state, setState] = useState<'off' | 'playing' | 'paused'>('off');
  const [seconds, setSeconds] = useState(useSlideshowSeconds());
  const [endedVideoId, setEndedVideoId] = useState<ItemId | null>(null);
  const isOn = state !== 'off' && !view.isHeld && !view.isChildMode;
  const isRunning = isOn && state === 'playing' && isActive;

  const advance = () => {
    const next = nextSlide(view, currentId);
    setEndedVideoId(null);
    if (next === null) setState('off');
    else select(next);
  };
  const onTick = useEffectEvent(() => {
    if (!isPlayableVideo(currentId) || endedVideoId === currentId) advance();
  });
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => onTick(), seconds * 1000);
    return () => clearInterval(timer);
  }, [isRunning, seconds, currentId]);

  return {
    isOn,
    isPlaying: state === 'playing',
    seconds,
    start: () => {
      const first = nextSlide(view, null);
      if (first !== null && nextSlide(view, currentId) === null) select(first);
      setState('playing');
    },
    stop: () => setState('off'),
    changePace: () => setSeconds(nextPace),
    onTouch: useCallback(() => setState((now) => (now === 'playing' ? 'paused' : now)), []),
    onVideoEnd: () => (isRunning ? advance() : setEndedVideoId(currentId)),
  };
}
