import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';
import { currentIn, guestView } from '../domain/guestView';
import type { ItemId } from '../domain/item';
import { library } from '../platform/library';
import { monitoring } from '../platform/monitoring';
import { valueOr } from '../platform/storage';
import { handoverAtom, positionRecord } from './records';
import { store } from './store';

/** Never stored: an item that is missing now may be back later. */
export const missingIdsAtom = atom<ReadonlySet<ItemId>>(new Set<ItemId>());

export const guestViewAtom = atom((get) => {
  const handover = get(handoverAtom);
  return handover && guestView(handover, get(missingIdsAtom));
});

const wantedIdAtom = atomWithLazy(() => valueOr(positionRecord.read(), null));

export const currentIdAtom = atom((get) =>
  currentIn(get(guestViewAtom)?.ids ?? [], get(wantedIdAtom)),
);

/** Null goes back to the first item. */
export function goTo(id: ItemId | null): void {
  store.set(wantedIdAtom, id);
  try {
    if (id === null) positionRecord.remove();
    else positionRecord.write(id);
  } catch {
    // With storage full the guest can still browse; a relaunch just opens on another page.
  }
}

export function findMissingItems(): void {
  const session = store.get(handoverAtom)?.session;
  if (!session) return;
  library.findMissing(session.itemIds).then(
    (ids) => {
      const known = store.get(missingIdsAtom);
      const isSame = ids.length === known.size && ids.every((id) => known.has(id));
      if (!isSame) store.set(missingIdsAtom, new Set(ids));
    },
    (error: unknown) => monitoring.report(error),
  );
}
