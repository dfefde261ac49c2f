import { atom } from 'jotai';
import { tiers } from '../domain/plans';
import { billing } from '../platform/billing';
import { config } from '../platform/config';
import { containment } from '../platform/containment';
import { inbox } from '../platform/inbox';
import { library } from '../platform/library';
import { forgetItems } from '../platform/library/items';
import { lifecycle } from '../platform/lifecycle';
import { monitoring } from '../platform/monitoring';
import { photos } from '../platform/photo';
import { picker } from '../platform/picker';
import { sender } from '../platform/sender';
import { keyValueStore } from '../platform/storage';
import type { Unsubscribe } from '../platform/types';
import { sweepCopies } from '../state/copies';
import { refreshEntries } from '../state/historyRecords';
import { wipeHistoryIfDue } from '../state/historyUpkeep';
import { closePaywall } from '../state/paywall';
import { refreshEntitlement } from '../state/plan';
import { findMissingItems } from '../state/position';
import { dropOwnerWork, isAwayAtom, onLeave } from '../state/presence';
import { checkCanAuthenticate } from '../state/prompt';
import { handoverAtom, HISTORY_PREFIX, isHandedOverAtom, records } from '../state/records';
import { refitDraft } from '../state/setup';
import { openStore, store } from '../state/store';
import { currentTier, tierAtom } from '../state/tier';
import { endVisit } from '../state/visit';
import { route, routeDrop } from './router';

const isLockedAtom = atom((get) => get(handoverAtom)?.isLocked ?? false);
const report = (error: unknown) => monitoring.report(error);

function followSession(): void {
  const isRunning = store.get(isHandedOverAtom);
  containment.setSessionRunning(isRunning);
  if (isRunning) {
    closePaywall();
    findMissingItems();
  } else {
    endVisit();
    photos.retainOnly([]);
    forgetItems();
  }
}

function followLock(): void {
  if (!store.get(isLockedAtom)) containment.release().catch(report);
}

function followTier(): Unsubscribe {
  let rank = tiers.indexOf(store.get(tierAtom));
  return store.sub(tierAtom, () => {
    const earlierRank = rank;
    rank = tiers.indexOf(store.get(tierAtom));
    refitDraft();
    if (rank > earlierRank) closePaywall();
  });
}

function followOtherTabs(key: string | null): void {
  for (const record of Object.values(records)) {
    if (key === null || key === record.key) record.refresh();
  }
  if (key === null) refreshEntries();
  else if (key.startsWith(HISTORY_PREFIX)) refreshEntries([key.slice(HISTORY_PREFIX.length)]);
  if (key === null || key === records.lock.key) dropOwnerWork();
}

function recheckItems(): void {
  forgetItems();
  findMissingItems();
}

/** Nothing here prompts: the owner's face would pass by accident. */
function catchUp(): void {
  store.set(isAwayAtom, false);
  containment.setSessionRunning(store.get(isHandedOverAtom));
  refitDraft();
  currentTier();
  void checkCanAuthenticate();
  void refreshEntitlement();
}

/** Reads the stored state, before the first frame, and connects it to the device. */
export function boot(): Unsubscribe {
  openStore();
  monitoring.start(config.sentryDsn);
  const subscriptions = [
    store.sub(isHandedOverAtom, followSession),
    store.sub(isLockedAtom, followLock),
    followTier(),
    keyValueStore.onOutsideChange(followOtherTabs),
    lifecycle.onLeave(onLeave),
    lifecycle.onReturn(catchUp),
    lifecycle.onReturn(recheckItems),
    library.onChange(recheckItems),
    billing.onChange(() => void refreshEntitlement()),
    picker.onDrop(routeDrop),
    inbox.listen((arrival) => void route(arrival)),
  ];
  followSession();
  // A picker that outlived the last launch would show the library over a session.
  if (store.get(isHandedOverAtom)) dropOwnerWork();
  catchUp();
  sender.sweep().catch(report);
  if (!store.get(isHandedOverAtom)) {
    wipeHistoryIfDue();
    sweepCopies();
  }
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
