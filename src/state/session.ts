import type { Draft } from '../domain/draft';
import { reduce, type Action, type Grant } from '../domain/handover';
import { startSession, type Session } from '../domain/session';
import { containment } from '../platform/containment';
import { monitoring } from '../platform/monitoring';
import { randomUuid } from '../platform/random';
import { dismissToasts } from '../platform/toast';
import { keepItems, sweepCopies } from './copies';
import { saveToHistory, wipeHistoryIfDue } from './historyUpkeep';
import { goTo } from './position';
import { currentHandover, records } from './records';

export function engageContainment(): void {
  if (!containment.canEngage || containment.isEngaged()) return;
  containment.engage().catch((error: unknown) => monitoring.report(error));
}

/** The writes go from the most careful to the least, so a crash between two leaves it safe. */
export function beginSession(draft: Draft, isLocked: boolean): boolean {
  if (currentHandover() || draft.itemIds.length === 0) return false;
  const session = startSession(draft, { id: randomUuid(), now: Date.now(), isLocked });
  goTo(null);
  if (!(records.ownerCheck.save(true) && records.lock.save(isLocked))) return false;
  if (!records.session.save(session)) {
    records.lock.remove();
    return false;
  }
  records.draft.remove();
  // What the owner was told is not for the guest.
  dismissToasts();
  keepItems(session.itemIds);
  if (isLocked) engageContainment();
  return true;
}

function endSession(session: Session | null, wasAuthenticated: boolean): void {
  if (session) saveToHistory(session);
  records.draft.remove();
  records.session.remove();
  records.lock.remove();
  if (wasAuthenticated) records.ownerCheck.remove();
  goTo(null);
  wipeHistoryIfDue();
  sweepCopies();
}

/** Every change to a running session goes through here, and so through the lock's guard. */
export function dispatch(action: Action, grant: Grant | null): boolean {
  const handover = currentHandover();
  const outcome = handover && reduce(handover, action, grant);
  if (!outcome || outcome.kind === 'refused') return false;
  if (outcome.kind === 'ended') {
    endSession(outcome.session, outcome.wasAuthenticated);
    return true;
  }
  const { session, isLocked } = outcome;
  const saveLock = () => isLocked === handover.isLocked || records.lock.save(isLocked);
  // The lock goes on first and comes off last.
  return isLocked
    ? saveLock() && records.session.save(session)
    : records.session.save(session) && saveLock();
}
