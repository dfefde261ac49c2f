import { atom } from 'jotai';
import { isAllowed, type Deed, type Grant } from '../domain/handover';
import { t } from '../i18n';
import { toast } from '../platform/toast';
import { prompt, promptToLock } from './prompt';
import { currentHandover } from './records';
import { store } from './store';

/** The owner's turn during a session: one action, or one opening of the owner menu. */
export interface Visit {
  /** Null once the visit is over, so work that outlives it is refused. */
  grant(): Grant | null;
  isOpen(): boolean;
}

export const visitAtom = atom<Visit | null>(null);
export const ownerSheetAtom = atom<'menu' | 'reorder' | null>(null);

export function endVisit(): void {
  store.set(ownerSheetAtom, null);
  store.set(visitAtom, null);
}

function beginVisit(grant: Grant | null): Visit {
  const isOpen = () => store.get(visitAtom) === visit;
  const visit: Visit = { isOpen, grant: () => (isOpen() ? grant : null) };
  store.set(visitAtom, visit);
  return visit;
}

export async function promptToUnlock(): Promise<boolean> {
  const result = await prompt(t('auth.unlock'));
  // Removing a passcode takes the passcode, so this is the owner's doing.
  if (result === 'notSetUp') toast(t('toast.auth.notSetUp', { returnObjects: true }));
  return result === 'passed' || result === 'notSetUp';
}

async function promptFor(deed: Deed, isLocked: boolean): Promise<boolean> {
  if (deed === 'lock') return promptToLock();
  if (isLocked) return promptToUnlock();
  const result = await prompt(t('auth.ownerCheck'));
  return result === 'passed' || result === 'notSetUp';
}

/** Carries on the visit of an open owner sheet, or starts one, prompting where the rules want it. */
export async function authorize(deed: Deed): Promise<Visit | null> {
  const handover = currentHandover();
  const ongoing = store.get(ownerSheetAtom) && store.get(visitAtom);
  if (handover && ongoing && isAllowed(handover, deed, ongoing.grant())) return ongoing;

  endVisit();
  if (!handover) return null;
  if (isAllowed(handover, deed, null)) return beginVisit(null);
  const hasPassed = await promptFor(deed, handover.isLocked);
  return hasPassed ? beginVisit({ sessionId: handover.session?.id ?? null }) : null;
}

/** Does one thing as the owner, and then the visit is over. */
export async function asOwner(deed: Deed, work: (visit: Visit) => unknown): Promise<void> {
  const visit = await authorize(deed);
  if (!visit?.isOpen()) return;
  store.set(ownerSheetAtom, null);
  try {
    await work(visit);
  } finally {
    if (visit.isOpen()) endVisit();
  }
}

export function mayStill(deed: Deed, visit: Visit): boolean {
  const handover = currentHandover();
  return handover !== null && visit.isOpen() && isAllowed(handover, deed, visit.grant());
}
