import { Dimensions } from 'react-native';
import { fitToTier, type Draft } from '../domain/draft';
import { hasFeature } from '../domain/plans';
import { t } from '../i18n';
import { authenticator } from '../platform/auth';
import { photos } from '../platform/photo';
import { ask } from './dialogs';
import { canAuthenticateAtom, checkCanAuthenticate, promptToLock } from './prompt';
import { draftAtom } from './records';
import { beginSession } from './session';
import { store } from './store';
import { currentTier } from './tier';

/** The first page and the two after it, unless those are to stay hidden. */
export function prefetchOpening({ itemIds, mode }: Pick<Draft, 'itemIds' | 'mode'>): void {
  photos.prefetch(itemIds.slice(0, mode === 'all' ? 3 : 1), Dimensions.get('window'));
}

/** Whether the draft can be shown as asked, with nothing to tell or ask the owner first. */
export function isReady({ itemIds, tier, mode, wantsLock }: Draft): boolean {
  const canLock =
    hasFeature(tier, 'lock') &&
    store.get(canAuthenticateAtom) === true &&
    !authenticator.needsEnrolment();
  const canHide = mode === 'all' || hasFeature(tier, 'oneAtATime');
  return itemIds.length > 0 && (!wantsLock || canLock) && canHide;
}

async function whyNoLock({ tier }: Draft) {
  if (!hasFeature(tier, 'lock')) return 'needsPlus';
  if (!(await checkCanAuthenticate())) return 'needsPasscode';
  return authenticator.needsEnrolment() && !(await promptToLock()) ? 'notEnrolled' : null;
}

/** A lock or a hiding that was asked for is never dropped without the owner's say. */
async function negotiate(draft: Draft): Promise<Draft | null> {
  const noLock = draft.wantsLock ? await whyNoLock(draft) : null;
  if (noLock) {
    const question = t('setup.unlockedQuestion', { returnObjects: true });
    if (!(await ask({ ...question, message: t(`setup.noLock.${noLock}`) }))) return null;
  }
  const cannotHide = draft.mode === 'oneAtATime' && !hasFeature(draft.tier, 'oneAtATime');
  if (cannotHide && !(await ask(t('setup.showAllQuestion', { returnObjects: true })))) return null;
  return { ...draft, wantsLock: draft.wantsLock && !noLock, mode: cannotHide ? 'all' : draft.mode };
}

export async function handOver(): Promise<void> {
  const tier = currentTier();
  const stored = store.get(draftAtom);
  if (!stored) return;
  const draft = fitToTier(stored, tier);
  const agreed = isReady(draft) ? draft : await negotiate(draft);
  if (agreed && store.get(draftAtom) === stored) beginSession(agreed, agreed.wantsLock);
}
