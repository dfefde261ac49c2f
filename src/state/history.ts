import { atom } from 'jotai';
import { inDisplayOrder, nameProblem, tidyName, type HistoryEntry } from '../domain/history';
import type { ItemId } from '../domain/item';
import { append, moveTo, without } from '../domain/order';
import { hasFeature, idsOf } from '../domain/plans';
import { t } from '../i18n';
import { valueOr } from '../platform/storage';
import { keepItems, sweepCopies, sweepEverything } from './copies';
import { ask } from './dialogs';
import { removeEntries, saveEntry, storedHistoryAtom } from './historyRecords';
import { confirmOwner, isOwnerInDoubtAtom, isOwnerPresent } from './ownerCheck';
import { requireFeature } from './paywall';
import { historyRecord } from './records';
import { newDraft, presentDraft } from './setup';
import { pickItems } from './systemUi';
import { currentTier, tierAtom } from './tier';

export type HistoryView =
  | { access: 'needsPlus' | 'needsOwner' }
  | { access: 'open'; entries: HistoryEntry[]; unreadableIds: string[] };

/** Screens get names and covers only from here, and only once the owner is known to be looking. */
export const historyViewAtom = atom((get): HistoryView => {
  if (!hasFeature(get(tierAtom), 'history')) return { access: 'needsPlus' };
  if (get(isOwnerInDoubtAtom)) return { access: 'needsOwner' };
  const { entries, unreadableIds } = get(storedHistoryAtom);
  return { access: 'open', entries: inDisplayOrder(entries), unreadableIds };
});

export async function openHistory(): Promise<void> {
  if (await requireFeature('history')) await confirmOwner();
}

const isHistoryOpen = () => hasFeature(currentTier(), 'history') && isOwnerPresent();

function readEntry(id: string): HistoryEntry | null {
  return isHistoryOpen() ? valueOr(historyRecord(id).read(), null) : null;
}

function changeEntry(id: string, change: (entry: HistoryEntry) => Partial<HistoryEntry>): boolean {
  const entry = readEntry(id);
  return entry !== null && saveEntry({ ...entry, ...change(entry) });
}

export function renameEntry(id: string, typed: string): boolean {
  const name = tidyName(typed);
  return nameProblem(name) === null && changeEntry(id, () => ({ name }));
}

export function setPinned(id: string, pinned: boolean): void {
  changeEntry(id, () => ({ pinned }));
}

export function moveInEntry(id: string, itemId: ItemId, toIndex: number): void {
  changeEntry(id, ({ itemIds }) => ({ itemIds: moveTo(itemIds, itemId, toIndex) }));
}

export function removeFromEntry(id: string, itemId: ItemId): void {
  if (changeEntry(id, ({ itemIds }) => ({ itemIds: without(itemIds, itemId) }))) sweepCopies();
}

export async function addToEntry(id: string): Promise<void> {
  const added = idsOf(await pickItems({ tier: currentTier(), room: Infinity }, isHistoryOpen));
  if (changeEntry(id, ({ itemIds }) => ({ itemIds: append(itemIds, added) }))) keepItems(added);
}

export async function deleteEntries(ids: readonly string[]): Promise<void> {
  const question = {
    title: t('history.deleteTitle', { count: ids.length }),
    message: t('history.deleteMessage'),
    confirm: t('history.deleteConfirm', { count: ids.length }),
    isDestructive: true,
  };
  if (!(await ask(question)) || !isHistoryOpen()) return;
  removeEntries(ids);
  sweepEverything();
}

export function showAgain(id: string): void {
  const entry = readEntry(id);
  if (!entry?.itemIds.length) return;
  presentDraft({ ...newDraft(), itemIds: entry.itemIds, mode: entry.mode, sourceEntryId: id });
}
