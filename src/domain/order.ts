import type { ItemId } from './item';

/** Unchanged when the item is not in the list; the index is kept within it. */
export function moveTo(ids: readonly ItemId[], id: ItemId, toIndex: number): ItemId[] {
  const moved = without(ids, id);
  if (moved.length < ids.length) moved.splice(Math.max(0, toIndex), 0, id);
  return moved;
}

export function without(ids: readonly ItemId[], id: ItemId): ItemId[] {
  return ids.filter((other) => other !== id);
}

/** An item picked twice keeps its first place. */
export function append(ids: readonly ItemId[], added: readonly ItemId[]): ItemId[] {
  return [...new Set([...ids, ...added])];
}
