import { atom } from 'jotai';
import type { HistoryEntry } from '../domain/history';
import type { Stored } from '../domain/schemas';
import { keyValueStore } from '../platform/storage';
import { HISTORY_PREFIX, historyRecord } from './records';
import { save, store } from './store';

/** Entries are parsed once, when first listed, so a launch into a session reads none. */
const parsedAtom = atom(() => new Map<string, Stored<HistoryEntry>>());
const revisionAtom = atom(0);

export const storedHistoryAtom = atom((get) => {
  get(revisionAtom);
  const parsed = get(parsedAtom);
  const entries: HistoryEntry[] = [];
  const unreadableIds: string[] = [];
  for (const id of storedIds()) {
    const stored = parsed.get(id) ?? historyRecord(id).read();
    parsed.set(id, stored);
    if (stored.status === 'present') entries.push(stored.value);
    if (stored.status === 'unreadable') unreadableIds.push(id);
  }
  return { entries, unreadableIds };
});

export function storedIds(): string[] {
  return keyValueStore.mmkv
    .getAllKeys()
    .filter((key) => key.startsWith(HISTORY_PREFIX))
    .map((key) => key.slice(HISTORY_PREFIX.length));
}

/** Reads the given entries, or all, from storage again. */
export function refreshEntries(ids?: readonly string[]): void {
  const parsed = store.get(parsedAtom);
  if (ids) ids.forEach((id) => parsed.delete(id));
  else parsed.clear();
  store.set(revisionAtom, (revision) => revision + 1);
}

export function saveEntry(entry: HistoryEntry): boolean {
  const isSaved = save(historyRecord(entry.id), entry);
  refreshEntries([entry.id]);
  return isSaved;
}

export function removeEntries(ids: readonly string[]): void {
  ids.forEach((id) => historyRecord(id).remove());
  // MMKV appends, so removed values stay in its file until it is compacted.
  keyValueStore.mmkv.trim();
  refreshEntries(ids);
}
