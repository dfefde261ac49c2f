import { useEffect, useEffectEvent, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { indexAt, type Layout } from './layout';
import { HOLD_TO_DRAG_MS, useScrollBlock } from './pointer';

const FRAME_MS = 16;

interface Options {
  layout: Layout;
  onDrop: (from: number, to: number) => void;
  /** Scrolls if the finger is near an edge, and returns by how much. */
  scrollNear: (fingerY: number) => number;
}

/** The lifted cell follows the finger on the UI thread; React hears only of each new place. */
export function useDrag({ layout, onDrop, scrollNear }: Options) {
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const from = useSharedValue(-1);
  const to = useSharedValue(-1);
  const isDragging = drag !== null;
  useScrollBlock(isDragging);

  const follow = (x: number, y: number) => {
    'worklet';
    finger.set({ x, y });
    const place = Math.min(layout.count - 1, indexAt(layout, { x, y }));
    if (from.get() >= layout.count || place === to.get()) return;
    to.set(place);
    scheduleOnRN(setDrag, { from: from.get(), to: place });
  };
  const finish = (start: number, end: number) => {
    setDrag(null);
    if (start !== end && end >= 0) onDrop(start, end);
  };

  const gesture = usePanGesture({
    testID: 'reorder',
    activateAfterLongPress: HOLD_TO_DRAG_MS,
    onBegin: ({ x, y }) => {
      'worklet';
      from.set(indexAt(layout, { x, y }));
      to.set(-1);
    },
    onActivate: ({ x, y }) => {
      'worklet';
      follow(x, y);
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      follow(x, y);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(finish, from.get(), canceled ? -1 : to.get());
    },
  });

  const onFrame = useEffectEvent(() => {
    const { x, y } = finger.get();
    const scrolled = scrollNear(y);
    if (scrolled !== 0) follow(x, y + scrolled);
  });
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => onFrame(), FRAME_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  return { gesture, drag, finger };
}
