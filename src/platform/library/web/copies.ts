import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { ItemId } from '../../../domain/item';

export interface Copy {
  file: File;
  /** The movie of a Live Photo that was picked as two files. */
  clip: File | null;
}

/** The first photo gets the disk and the processor to itself. */
const HEAD_START_MS = 250;

const stored = createStore('copies-v1', 'copies');
/** Picked in this tab and not yet stored. */
const picked = new Map<ItemId, Copy>();
const queued = new Set<ItemId>();
let writing: Promise<unknown> = Promise.resolve();

/** Tells other tabs that copies have come or gone. */
export const otherTabs = new BroadcastChannel('copies');

// A browser that denies storage holds no copies, and may throw before any promise exists.
const storedIds = async () => keys<ItemId>(stored);
const storedCopy = async (id: ItemId) => get<Copy>(id, stored);

export function hold(id: ItemId, copy: Copy): void {
  picked.set(id, copy);
}

export async function readCopy(id: ItemId): Promise<Copy | undefined> {
  return picked.get(id) ?? storedCopy(id).catch(() => undefined);
}

export async function findMissing(ids: readonly ItemId[]): Promise<ItemId[]> {
  const notPicked = ids.filter((id) => !picked.has(id));
  if (notPicked.length === 0) return [];
  const present = new Set(await storedIds().catch(() => []));
  return notPicked.filter((id) => !present.has(id));
}

/** Each copy is one transaction, so a reload leaves it whole or absent. */
async function write(ids: readonly ItemId[]): Promise<'kept' | 'storageFull'> {
  await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  let result: 'kept' | 'storageFull' = 'kept';
  for (const id of ids) {
    const copy = picked.get(id);
    if (!copy) continue;
    try {
      await set(id, copy, stored);
      // Swept while it was being written.
      if (!picked.delete(id)) await del(id, stored);
    } catch (error) {
      // A file that has vanished from the disk fails alone; a full store fails the rest too.
      if (error instanceof DOMException && error.name === 'DataError') continue;
      result = 'storageFull';
      break;
    }
  }
  otherTabs.postMessage(null);
  return result;
}

export function keep(ids: readonly ItemId[]): Promise<'kept' | 'storageFull'> {
  const fresh = ids.filter((id) => picked.has(id) && !queued.has(id));
  if (fresh.length === 0) return Promise.resolve('kept');
  fresh.forEach((id) => queued.add(id));
  const written = writing.then(() => write(fresh));
  writing = written;
  return written;
}

export async function sweep(inUse: () => ReadonlySet<ItemId> | null): Promise<void> {
  const present = await storedIds().catch(() => []);
  if (present.length + picked.size === 0) return;
  const used = inUse();
  if (!used) return;
  for (const id of picked.keys()) if (!used.has(id)) picked.delete(id);
  for (const id of queued) if (!picked.has(id)) queued.delete(id);
  const unused = present.filter((id) => !used.has(id));
  if (unused.length > 0) await delMany(unused, stored);
}
