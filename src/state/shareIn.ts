import { atom } from 'jotai';
import type { PickedItem } from '../domain/item';
import { valueOr } from '../platform/storage';
import { sweepCopies, keepItems } from './copies';
import { idsOf } from '../domain/plans';
import { confirmOwner } from './ownerCheck';
import { requireFeature } from './paywall';
import { currentHandover, records } from './records';
import { addToSetup } from './setup';
import { store } from './store';

export const waitingShareAtom = atom((get) => valueOr(get(records.waitingShare.atom), []));

export function discardWaitingShare(): void {
  records.waitingShare.remove();
  sweepCopies();
}

/** A failed owner check leaves the items waiting on Home; closing the Paywall drops them. */
export async function openWaitingShare(): Promise<void> {
  if (!(await requireFeature('shareIn'))) {
    discardWaitingShare();
    return;
  }
  if (!(await confirmOwner())) return;
  const items = store.get(waitingShareAtom);
  if (items.length > 0 && addToSetup(items)) records.waitingShare.remove();
}

export async function receiveShare(items: readonly PickedItem[]): Promise<void> {
  const waiting = [...store.get(waitingShareAtom), ...items];
  if (currentHandover() || !records.waitingShare.save(waiting)) {
    sweepCopies();
    return;
  }
  keepItems(idsOf(items));
  await openWaitingShare();
}
