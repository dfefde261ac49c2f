import { entitlementIds, products, type EntitlementId } from '../../../contract/catalogue';
import type {
  ActiveEntitlement,
  EntitlementAnswer,
  RememberedPurchases,
  Standing,
} from '../../../contract/entitlement';
import { catalogueProductId } from '../../../contract/stores';
import { DAY_MS, MINUTE_MS } from '../time';
import type { Grant, HeldPurchase } from './model';

/** A lapsed or suspended purchase is looked up at most this often. */
const LOOKUP_INTERVAL_MS = MINUTE_MS;
/** A running one is looked up this often, in case its refund notification was lost. */
const AUDIT_INTERVAL_MS = 7 * DAY_MS;

const endOf = ({ accessUntil }: Grant) => accessUntil ?? Number.MAX_SAFE_INTEGER;
const statusOf = (grant: Grant, now: number) => (endOf(grant) > now ? 'active' : grant.afterwards);

/** The grants that bear on an entitlement. A product outside the catalogue may bear on any. */
function claimsTo(id: EntitlementId, purchases: HeldPurchase[], now: number) {
  const claims = [];
  for (const purchase of purchases) {
    for (const grant of purchase.grants) {
      const productId = catalogueProductId(purchase.store, grant.product);
      if (productId && products[productId].entitlement !== id) continue;
      claims.push({ purchase, grant, productId, status: statusOf(grant, now) });
    }
  }
  return claims;
}
type Claim = ReturnType<typeof claimsTo>[number];

/** Production before sandbox, so that a device remembers the real purchase; then the longest. */
const byPrecedence = (a: Claim, b: Claim) =>
  Number(a.purchase.isSandbox) - Number(b.purchase.isSandbox) ||
  endOf(b.grant) - endOf(a.grant) ||
  (a.purchase.id < b.purchase.id ? -1 : 1);

function activeOf(claims: Claim[]): ActiveEntitlement | undefined {
  const [best] = claims
    .filter(({ status, productId }) => status === 'active' && productId)
    .sort(byPrecedence);
  if (!best?.productId) return undefined;
  const { accessUntil, isTrial, willRenew } = best.grant;
  return {
    purchaseId: best.purchase.id,
    productId: best.productId,
    expirationDate: accessUntil === null ? null : new Date(accessUntil).toISOString(),
    periodType: isTrial ? 'TRIAL' : 'NORMAL',
    willRenew,
    isSandbox: best.purchase.isSandbox,
  };
}

/**
 * If the stored terms say that an entitlement is over, the purchases whose stores must confirm it.
 * That is all of them, since a No Ads subscription can have become a Plus one unnoticed.
 */
function witnessesTo(claims: Claim[], purchases: HeldPurchase[], rememberedId?: string) {
  const isHeld = (id?: string) => purchases.some((purchase) => purchase.id === id);
  const isOver =
    isHeld(rememberedId) &&
    claims.every(({ status }) => status === 'ended') &&
    purchases.every(({ replacedBy }) => !replacedBy || isHeld(replacedBy));
  return isOver ? purchases.filter(({ replacedBy }) => !replacedBy) : undefined;
}

export interface Question {
  purchases: HeldPurchase[];
  remembered: RememberedPurchases;
  now: number;
}

/** Purchases whose stored terms may be out of date. */
export function findStale({ purchases, now }: Question): HeldPurchase[] {
  const hasPlus = activeOf(claimsTo('plus', purchases, now)) !== undefined;
  return purchases.filter(({ grants, checkedAt }) =>
    grants.some((grant) => {
      const status = statusOf(grant, now);
      if (status === 'active') return now - checkedAt > AUDIT_INTERVAL_MS;
      return status !== 'ended' && !hasPlus && now - checkedAt > LOOKUP_INTERVAL_MS;
    }),
  );
}

/** Purchases that must be looked up before anything may be called `ended`. */
export function findWitnesses({ purchases, remembered, now }: Question): HeldPurchase[] {
  if (activeOf(claimsTo('plus', purchases, now))) return [];
  return entitlementIds.flatMap(
    (id) => witnessesTo(claimsTo(id, purchases, now), purchases, remembered[id]) ?? [],
  );
}

/** `confirmed` holds the purchases that their stores described during this very request. */
export function judge(question: Question, confirmed: ReadonlySet<string>): EntitlementAnswer {
  const { purchases, remembered, now } = question;

  function verdictOn(id: EntitlementId): { standing: Standing; active?: ActiveEntitlement } {
    const claims = claimsTo(id, purchases, now);
    const active = activeOf(claims);
    if (active) return { standing: { status: 'active' }, active };
    if (claims.some(({ status, productId }) => status === 'suspended' && productId)) {
      return { standing: { status: 'suspended' } };
    }
    const purchaseId = remembered[id];
    const witnesses = witnessesTo(claims, purchases, purchaseId);
    const isConfirmed = witnesses?.every((purchase) => confirmed.has(purchase.id));
    return {
      standing: purchaseId && isConfirmed ? { status: 'ended', purchaseId } : { status: 'unknown' },
    };
  }

  const plus = verdictOn('plus');
  const noAds = verdictOn('no_ads');
  return {
    entitlements: { active: { plus: plus.active, no_ads: noAds.active } },
    standing: { plus: plus.standing, no_ads: noAds.standing },
  };
}
