import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemId } from '../domain/item';
import { useItem } from '../platform/library/items';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { labelOf } from './labels';
import { Tile } from './Tile';

interface Props {
  id: ItemId;
  index: number;
  total: number;
  size: number;
  isMissing: boolean;
  isCurrent: boolean;
  testID: string;
  onSelect: (id: ItemId) => void;
}

/** A thumbnail that opens its item, in the strip or the grid. */
export const Cell = memo(function Cell({
  id,
  index,
  total,
  size,
  isMissing,
  isCurrent,
  testID,
  onSelect,
}: Props) {
  const label = labelOf(useItem(id), isMissing, index, total);
  const borderColor = useColors().text;
  return (
    <Touchable testID={testID} aria-label={label} onPress={() => onSelect(id)}>
      <Tile id={id} size={size} isMissing={isMissing} />
      {isCurrent && <View style={[StyleSheet.absoluteFill, { borderColor, borderWidth: 2 }]} />}
    </Touchable>
  );
});
