import { memo } from 'react';
import type { ItemId } from '../domain/item';
import { useItem } from '../platform/library/items';
import { labelOf } from './labels';
import { TileButton } from './TileButton';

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
  return (
    <TileButton
      testID={testID}
      id={id}
      size={size}
      isMissing={isMissing}
      ring={isCurrent && 'text'}
      aria-label={label}
      onPress={() => onSelect(id)}
    />
  );
});
