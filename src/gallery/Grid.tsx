import { useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cell } from './Cell';
import type { GridProps } from './types';

const GAP = 2;
const LEAST_COLUMNS = 3;
const IDEAL_CELL = 170;

export function Grid({ ids, missingIds, currentId, onSelect }: GridProps) {
  const { left, right } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = window.width - left - right;
  const columns = Math.max(LEAST_COLUMNS, Math.round(width / IDEAL_CELL));
  const pitch = (width + GAP) / columns;
  const rowStarts = useMemo(
    () => Array.from({ length: Math.ceil(ids.length / columns) }, (_, row) => row * columns),
    [ids.length, columns],
  );
  const rowsOnScreen = Math.ceil(window.height / pitch);
  // The current item's row goes in the middle of the screen, as far as the ends allow.
  const centring = Math.floor(ids.indexOf(currentId) / columns) - Math.floor(rowsOnScreen / 2);
  const firstRow = Math.max(0, Math.min(centring, rowStarts.length - rowsOnScreen + 1));
  return (
    <FlatList
      key={columns}
      data={rowStarts}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
      initialScrollIndex={firstRow}
      initialNumToRender={rowsOnScreen}
      windowSize={2}
      renderItem={({ item: start }) => (
        <View style={[styles.row, { height: pitch }]}>
          {ids.slice(start, start + columns).map((id, offset) => (
            <Cell
              key={id}
              testID="grid-cell"
              id={id}
              index={start + offset}
              total={ids.length}
              size={pitch - GAP}
              isMissing={missingIds.has(id)}
              isCurrent={false}
              onSelect={onSelect}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
});
