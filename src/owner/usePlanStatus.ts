import { useAtomValue } from 'jotai';
import type { Entitlement } from '../domain/entitlement';
import { hasFeature, plans, type Feature, type Tier } from '../domain/plans';
import { t } from '../i18n';
import { formatDate } from '../i18n/format';
import { entitlementAtom } from '../state/records';
import { tierAtom } from '../state/tier';

function statusOf(entitlement: Entitlement, tier: Tier) {
  if (entitlement.isSuspended) return 'suspended';
  if (tier !== entitlement.tier) return 'unconfirmed';
  if (tier === 'free') return 'free';
  if (entitlement.expiresAt === null) return 'lifetime';
  if (!entitlement.willRenew) return hasFeature(tier, 'history') ? 'endsWithHistory' : 'ends';
  return entitlement.isTrial ? 'trial' : 'renews';
}

export function usePlanStatus() {
  const entitlement = useAtomValue(entitlementAtom);
  const tier = useAtomValue(tierAtom);
  const status = statusOf(entitlement, tier);
  const date = entitlement.expiresAt === null ? '' : formatDate(entitlement.expiresAt);
  return {
    tier,
    name: t(`plan.tier.${tier}`),
    sentence: t(`plan.status.${status}`, { date, limit: plans[tier].pickLimit }),
    /** History is hidden, or about to be deleted. */
    needsAttention: ['suspended', 'unconfirmed', 'endsWithHistory'].includes(status),
    /** The word beside a control that opens the Paywall. */
    badgeFor: (feature: Feature) => (hasFeature(tier, feature) ? undefined : t('plan.tier.plus')),
  };
}
