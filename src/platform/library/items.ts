import { useCallback, useSyncExternalStore } from 'react';
import { itemWithProblem, type Item, type ItemId, type ItemProblem } from '../../domain/item';
import { library } from '.';

const known = new Map<ItemId, Item>();
const requested = new Set<ItemId>();
const watchers = new Map<ItemId, Set<() => void>>();
let batch: ItemId[] = [];

function publish(item: Item): void {
  known.set(item.id, item);
  watchers.get(item.id)?.forEach((notify) => {
    notify();
  });
}

async function describe(ids: ItemId[]): Promise<void> {
  if (ids.length === 0) return;
  const items = await library
    .describe(ids)
    .catch(() => ids.map((id) => itemWithProblem(id, 'damaged')));
  items.filter(({ id }) => requested.has(id)).forEach(publish);
}

/** The first asked for is the most urgent, so it does not wait for the others. */
function describeBatch(): void {
  void describe(batch.slice(0, 1));
  void describe(batch.slice(1));
  batch = [];
}

/** The cells of one render share their calls to the library. */
function request(id: ItemId): void {
  if (requested.has(id)) return;
  requested.add(id);
  if (batch.push(id) === 1) void Promise.resolve().then(describeBatch);
}

/** Calls back whenever the item's facts change, and asks the library for them if need be. */
export function watchItem(id: ItemId, notify: () => void): () => void {
  const forItem = watchers.get(id) ?? new Set();
  watchers.set(id, forItem.add(notify));
  request(id);
  return () => {
    forItem.delete(notify);
    if (forItem.size === 0) watchers.delete(id);
  };
}

export function knownItem(id: ItemId): Item | undefined {
  return known.get(id);
}

/** Undefined until the facts arrive. */
export function useItem(id: ItemId): Item | undefined {
  const subscribe = useCallback((notify: () => void) => watchItem(id, notify), [id]);
  return useSyncExternalStore(subscribe, () => known.get(id));
}

/** For faults that show only on decoding or playing. */
export function reportProblem(id: ItemId, problem: ItemProblem): void {
  const item = known.get(id);
  if (item && item.problem !== problem) publish({ ...item, problem });
}

/** Assets get edited, deleted and restored while the app is away; what is on screen is read again. */
export function forgetItems(): void {
  requested.clear();
  for (const id of known.keys()) if (!watchers.has(id)) known.delete(id);
  for (const id of watchers.keys()) request(id);
}
