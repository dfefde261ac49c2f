import * as z from 'zod/mini';
import {
  productIdSchema,
  products,
  type EntitlementId,
  type ProductId,
} from '../../contract/catalogue';
import {
  rememberedPurchasesSchema,
  type ActiveEntitlement,
  type EntitlementAnswer,
} from '../../contract/entitlement';
import { tiers, type Tier } from './plans';

export const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;
/** Network time corrections move a clock by less than this. */
const CLOCK_DRIFT_MS = 5 * 60 * 1000;

export const entitlementSchema = z.object({
  tier: z.enum(tiers),
  productId: z.nullable(productIdSchema),
  expiresAt: z.nullable(z.iso.datetime()),
  isTrial: z.boolean(),
  willRenew: z.boolean(),
  /** The store is retrying a payment, or the plan is paused. */
  isSuspended: z.boolean(),
  lastCheckedAt: z.iso.datetime(),
  /** The latest clock reading since that check, which shows a clock that was set back. */
  lastSeenAt: z.iso.datetime(),
  remembered: rememberedPurchasesSchema,
  /** The end of Plus is confirmed; History goes once no session is running. */
  isWipeDue: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const iso = (time: number) => new Date(time).toISOString();

export const noEntitlement: Entitlement = {
  tier: 'free',
  productId: null,
  expiresAt: null,
  isTrial: false,
  willRenew: false,
  isSuspended: false,
  lastCheckedAt: iso(0),
  lastSeenAt: iso(0),
  remembered: {},
  isWipeDue: false,
};

/** The cached tier, for as long as it may be trusted without the service. */
export function tierAt(entitlement: Entitlement, now: number): Tier {
  const lastSeen = Date.parse(entitlement.lastSeenAt);
  const wasClockSetBack = now < lastSeen - CLOCK_DRIFT_MS;
  const age = Math.max(now, lastSeen) - Date.parse(entitlement.lastCheckedAt);
  return wasClockSetBack || age > OFFLINE_GRACE_MS ? 'free' : entitlement.tier;
}

export function noteClock(entitlement: Entitlement, now: number): Entitlement {
  return now > Date.parse(entitlement.lastSeenAt)
    ? { ...entitlement, lastSeenAt: iso(now) }
    : entitlement;
}

function termsOf(tier: Tier, active: ActiveEntitlement | undefined, now: number) {
  return {
    tier,
    productId: active?.productId ?? null,
    expiresAt: active?.expirationDate ?? null,
    isTrial: active?.periodType === 'TRIAL',
    willRenew: active?.willRenew ?? false,
    lastCheckedAt: iso(now),
    lastSeenAt: iso(now),
  };
}

/** Folds the service's answer into the cache. Only an `ended` that names our purchase wipes. */
export function applyAnswer(
  cached: Entitlement,
  { entitlements: { active }, standing }: EntitlementAnswer,
  { now, hasPendingPurchase }: { now: number; hasPendingPurchase: boolean },
): Entitlement {
  const hasEnded = (id: EntitlementId) => {
    const verdict = standing[id];
    return verdict.status === 'ended' && verdict.purchaseId === cached.remembered[id];
  };
  const isInDoubt = (id: EntitlementId) =>
    !active[id] && !hasEnded(id) && standing[id].status !== 'suspended';
  const isWipeConfirmed = !active.plus && hasEnded('plus') && !hasPendingPurchase;

  const cachedTier = tierAt(cached, now);
  const keepsCachedTerms =
    (cachedTier === 'plus' && isInDoubt('plus')) ||
    (cachedTier === 'noAds' && isInDoubt('no_ads') && !active.plus);
  const tier = active.plus ? 'plus' : active.no_ads ? 'noAds' : 'free';

  return {
    ...noteClock(cached, now),
    ...(keepsCachedTerms ? {} : termsOf(tier, active.plus ?? active.no_ads, now)),
    isSuspended: !active.plus && standing.plus.status === 'suspended',
    remembered: {
      plus: isWipeConfirmed ? undefined : (active.plus?.purchaseId ?? cached.remembered.plus),
      no_ads: active.no_ads?.purchaseId ?? cached.remembered.no_ads,
    },
    isWipeDue: isWipeConfirmed || (cached.isWipeDue && !active.plus),
  };
}

/** Nothing that the owned product already covers is offered, so nobody pays twice by accident. */
export function isWorthBuying(productId: ProductId, ownedId: ProductId | null): boolean {
  if (ownedId === null) return true;
  const isOtherPlus = productId !== ownedId && products[productId].entitlement === 'plus';
  return isOtherPlus && products[ownedId].period !== 'lifetime';
}
