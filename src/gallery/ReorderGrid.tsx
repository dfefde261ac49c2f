import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ItemId } from '../domain/item';
import { moveTo } from '../domain/order';
import { MAX_CONTENT_WIDTH, space } from '../ui/theme';
import { cornerOf, heightOf, layoutFor } from './reorder/layout';
import { MoveBar } from './reorder/MoveBar';
import { LiftedCell, ReorderCell } from './reorder/ReorderCell';
import { useDrag } from './reorder/useDrag';
import { clamp } from './stage/geometry';
import type { ReorderGridProps } from './types';

/** Points from the top or bottom within which a drag scrolls, faster the further in it is. */
const EDGE = 70;
const SPARE_ROWS = 1;
/** Room for the move bar under the last row. */
const FOOT = 64;

/** Only the rows near the screen are mounted, so it is as quick with 5,000 items as with 50. */
export function ReorderGrid({ ids, onMove, onRemove, header }: ReorderGridProps) {
  const window = useWindowDimensions();
  const [box, setBox] = useState({
    width: Math.min(window.width, MAX_CONTENT_WIDTH),
    height: window.height,
  });
  const [topRow, setTopRow] = useState(0);
  const [selectedId, setSelectedId] = useState<ItemId | null>(null);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scroll = useRef({ y: 0, headerHeight: 0 });
  const layout = layoutFor(box.width - 2 * space.l, ids.length);
  const { columns, pitch } = layout;

  function scrollBy(distance: number): number {
    const { y, headerHeight } = scroll.current;
    const end = Math.max(0, headerHeight + heightOf(layout) + FOOT - box.height);
    scroll.current.y = clamp(y + distance, 0, end);
    if (scroll.current.y !== y)
      scroller.current?.scrollTo({ y: scroll.current.y, animated: false });
    return scroll.current.y - y;
  }
  /** How far a point among the cells lies beyond the comfortable middle of the screen. */
  function overshoot(y: number, margin: number): number {
    const onScreen = y + scroll.current.headerHeight - scroll.current.y;
    return onScreen - clamp(onScreen, margin, box.height - margin);
  }
  const { gesture, drag, finger } = useDrag({
    layout,
    onDrop: (from, to) => ids[from] !== undefined && onMove(ids[from], to),
    scrollNear: (y) => scrollBy(Math.round(overshoot(y, EDGE) / 3)),
  });

  const liftedId = drag && ids[drag.from];
  const order = drag && liftedId ? moveTo(ids, liftedId, drag.to) : ids;
  const first = Math.max(0, topRow - SPARE_ROWS) * columns;
  const last = (topRow + Math.ceil(box.height / pitch) + SPARE_ROWS) * columns;
  // The lifted cell keeps its place in the tree: a browser ends a touch whose target is moved.
  const mountedIds = [...new Set([...order.slice(first, last), ...(liftedId ? [liftedId] : [])])];
  if (drag) mountedIds.sort((a, b) => ids.indexOf(a) - ids.indexOf(b));
  const selectedIndex = selectedId === null ? -1 : ids.indexOf(selectedId);

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scroll.current.y = nativeEvent.contentOffset.y;
          setTopRow(
            Math.max(0, Math.floor((scroll.current.y - scroll.current.headerHeight) / pitch)),
          );
        }}
      >
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => (scroll.current.headerHeight = nativeEvent.layout.height)}
        >
          {header}
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={[styles.cells, { height: heightOf(layout) + FOOT }]}>
            {mountedIds.map((id) => (
              <ReorderCell
                key={id}
                id={id}
                index={order.indexOf(id)}
                layout={layout}
                isLifted={id === liftedId}
                isSelected={id === selectedId}
                onPress={() => setSelectedId(id === selectedId ? null : id)}
                onRemove={() => onRemove(id)}
              />
            ))}
            {liftedId && <LiftedCell id={liftedId} layout={layout} finger={finger} />}
          </View>
        </GestureDetector>
      </ScrollView>
      {selectedId !== null && selectedIndex >= 0 && (
        <MoveBar
          key={selectedId}
          index={selectedIndex}
          total={ids.length}
          onMove={(to) => {
            onMove(selectedId, to);
            scrollBy(overshoot(cornerOf(layout, to).y + pitch / 2, pitch));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: space.s },
  cells: { marginHorizontal: space.l },
});
