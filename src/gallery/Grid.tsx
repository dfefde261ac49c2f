import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions, View } from 'react-native';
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
  const pitch = width / columns;
  // The current item's row goes in the middle of the screen.
  const rowsAbove = Math.floor(window.height / pitch / 2);
  const firstIndex = (Math.floor(ids.indexOf(currentId) / columns) - rowsAbove) * columns;
  return (
    <FlashList
      key={columns}
      data={ids}
      numColumns={columns}
      keyExtractor={(id) => id}
      initialScrollIndex={firstIndex > 0 ? firstIndex : undefined}
      renderItem={({ item: id, index }) => (
        <View style={{ padding: GAP / 2 }}>
          <Cell
            testID="grid-cell"
            id={id}
            index={index}
            total={ids.length}
            size={pitch - GAP}
            isMissing={missingIds.has(id)}
            isCurrent={false}
            onSelect={onSelect}
          />
        </View>
      )}
    />
  );
}
