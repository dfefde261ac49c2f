import { atom } from 'jotai';
import type { ProductId } from '../../contract/catalogue';
import { applyAnswer } from '../domain/entitlement';
import { t } from '../i18n';
import { billing } from '../platform/billing';
import { toast } from '../platform/toast';
import { ask } from './dialogs';
import { wipeHistoryIfDue } from './historyUpkeep';
import { confirmOwner } from './ownerCheck';
import { closePaywall } from './paywall';
import { entitlementAtom, records } from './records';
import { store } from './store';
import { currentTier } from './tier';

/** A purchase or a restore is under way. */
export const isBuyingAtom = atom(false);

const latestRefreshAtom = atom<{ done: Promise<boolean> } | null>(null);

/** Resolves to whether the service answered. An answer that a newer request overtook is dropped. */
export function refreshEntitlement(): Promise<boolean> {
  const answered = billing.getEntitlement(store.get(entitlementAtom).remembered).catch(() => null);
  const done: Promise<boolean> = answered.then((answer) => {
    const latest = store.get(latestRefreshAtom);
    if (latest?.done !== done) return latest?.done ?? false;
    if (!answer) return false;

    records.entitlement.refresh();
    const hasPendingPurchase = store.get(isBuyingAtom) || billing.hasPendingPurchase();
    const context = { now: Date.now(), hasPendingPurchase };
    records.entitlement.save(applyAnswer(store.get(entitlementAtom), answer, context));
    wipeHistoryIfDue();
    return true;
  });
  store.set(latestRefreshAtom, { done });
  return done;
}

const toastUnreachable = () => toast(t('toast.plan.unreachable', { returnObjects: true }));

async function whileBuying(work: () => Promise<void>): Promise<void> {
  if (store.get(isBuyingAtom)) return;
  store.set(isBuyingAtom, true);
  await work().catch(toastUnreachable);
  store.set(isBuyingAtom, false);
}

export function purchase(productId: ProductId): Promise<void> {
  return whileBuying(async () => {
    const outcome = await billing.purchase(productId);
    if (outcome !== 'purchased') toast(t(`toast.plan.${outcome}`, { returnObjects: true }));
    else if (await refreshEntitlement()) closePaywall();
    else toast(t('toast.plan.pending', { returnObjects: true }));
  });
}

export function restorePurchases(): Promise<void> {
  return whileBuying(async () => {
    await billing.restorePurchases();
    if (!(await refreshEntitlement())) toastUnreachable();
    else if (currentTier() === 'free') toast({ title: t('toast.plan.nothingToRestore') });
    else toast({ title: t('toast.plan.restored') });
  });
}

export async function deleteMyData(): Promise<void> {
  const question = t('settings.deleteDataQuestion', { returnObjects: true });
  if (!(await confirmOwner()) || !(await ask({ ...question, isDestructive: true }))) return;
  await billing
    .deleteMyData()
    .then(() => toast({ title: t('toast.plan.dataDeleted') }), toastUnreachable);
}

export async function simulateExpiry(): Promise<void> {
  const question = t('settings.simulateExpiryQuestion', { returnObjects: true });
  if ((await confirmOwner()) && (await ask({ ...question, isDestructive: true }))) {
    billing.simulateExpiry?.();
  }
}
