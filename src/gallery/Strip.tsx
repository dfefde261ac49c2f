import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MIN_TARGET, radius } from '../ui/theme';
import { Cell } from './Cell';
import type { GridProps } from './types';

const PITCH = MIN_TARGET + 4;
/** The mounted cells change in steps of this many, so that scrolling seldom renders. */
const STEP = 4;

/** Only the cells near the middle are mounted, so it costs the same for 5 items and 5,000. */
export function Strip({
  ids,
  missingIds,
  currentId,
  onSelect,
  width,
}: GridProps & { width: number }) {
  const current = ids.indexOf(currentId);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const centred = useRef<number>(null);
  const isMotionReduced = useReducedMotion();
  const [middle, setMiddle] = useState(current);
  useEffect(() => {
    const isNear = centred.current !== null && Math.abs(centred.current - current) <= STEP;
    centred.current = current;
    scroller.current?.scrollTo({ x: current * PITCH, animated: isNear && !isMotionReduced });
  }, [current, width, isMotionReduced]);

  const margin = (width - MIN_TARGET) / 2;
  const reach = Math.ceil(margin / PITCH) + STEP / 2 + 1;
  const first = Math.max(0, Math.min(middle, ids.length - 1) - reach);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setMiddle(Math.round(nativeEvent.contentOffset.x / PITCH / STEP) * STEP)
      }
      style={{ width, flexGrow: 0 }}
      contentContainerStyle={{ width: (ids.length - 1) * PITCH + width, height: MIN_TARGET }}
    >
      {ids.slice(first, middle + reach + 1).map((id, offset) => (
        <View key={id} style={[styles.cell, { left: margin + (first + offset) * PITCH }]}>
          <Cell
            testID="strip-cell"
            id={id}
            index={first + offset}
            total={ids.length}
            size={MIN_TARGET}
            isMissing={missingIds.has(id)}
            isCurrent={id === currentId}
            onSelect={onSelect}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', borderRadius: radius.s / 2, overflow: 'hidden' },
});
