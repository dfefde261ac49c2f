import * as z from 'zod/mini';
import type { Grant, Snapshot, Terms } from '../../purchases/model';

const present = z.optional(z.object({}));

/** The fields that access depends on. Regions, prices and account ids are not kept. */
export const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  testPurchase: present,
  canceledStateContext: z.optional(z.object({ replacementCancellation: present })),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.optional(z.iso.datetime({ offset: true })),
        latestSuccessfulOrderId: z.optional(z.string()),
        autoRenewingPlan: z.optional(z.object({ autoRenewEnabled: z.optional(z.boolean()) })),
        offerPhase: z.optional(z.object({ freeTrial: present })),
        deferredItemReplacement: present,
      }),
    )
    .check(z.minLength(1)),
});
type Subscription = z.infer<typeof subscriptionSchema>;

export const oneTimeSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  testPurchaseContext: present,
  productLineItem: z.array(z.object({ productId: z.string() })).check(z.minLength(1)),
});
type OneTime = z.infer<typeof oneTimeSchema>;

export type GoogleSnapshot =
  | ({ kind: 'subscription' } & Subscription)
  | ({ kind: 'oneTime' } & OneTime)
  | { kind: 'voided'; orderId: string }
  | { kind: 'replaced'; by: string };

export const voidedSnapshot = (orderId: string): Snapshot<GoogleSnapshot> => ({
  part: `voided:${orderId}`,
  observedAt: 0,
  body: { kind: 'voided', orderId },
});

interface Meaning {
  isPaid: boolean;
  afterwards: Grant['afterwards'];
}

/** Pending payment, and any state that Play adds later, grant nothing and prove nothing. */
const UNSETTLED: Meaning = { isPaid: false, afterwards: 'unknown' };

const meanings: Partial<Record<string, Meaning>> = {
  SUBSCRIPTION_STATE_ACTIVE: { isPaid: true, afterwards: 'unknown' },
  SUBSCRIPTION_STATE_CANCELED: { isPaid: true, afterwards: 'unknown' },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: { isPaid: true, afterwards: 'suspended' },
  SUBSCRIPTION_STATE_ON_HOLD: { isPaid: false, afterwards: 'suspended' },
  SUBSCRIPTION_STATE_PAUSED: { isPaid: false, afterwards: 'suspended' },
  SUBSCRIPTION_STATE_EXPIRED: { isPaid: false, afterwards: 'ended' },
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: { isPaid: false, afterwards: 'ended' },
  PURCHASED: { isPaid: true, afterwards: 'unknown' },
  CANCELLED: { isPaid: false, afterwards: 'ended' },
};

export const meaningOf = (state: string) => meanings[state] ?? UNSETTLED;

function subscriptionGrants(subscription: Subscription, voidedOrders: string[]): Grant[] {
  const { subscriptionState, lineItems, canceledStateContext } = subscription;
  // Replaced, by a purchase that has not been seen yet.
  const meaning = canceledStateContext?.replacementCancellation
    ? UNSETTLED
    : meaningOf(subscriptionState);
  const expiryOf = ({ expiryTime }: Subscription['lineItems'][number]) =>
    expiryTime ? Date.parse(expiryTime) : 0;
  const lastExpiry = Math.max(...lineItems.map(expiryOf));

  // After a deferred change a purchase lists two plans: the one to come has no date yet, and
  // later the one that is over has the earlier date.
  return lineItems
    .filter((item) => item.expiryTime !== undefined || lastExpiry === 0)
    .map((item) => {
      const isVoided = voidedOrders.includes(item.latestSuccessfulOrderId ?? '');
      let { afterwards } = meaning;
      if (expiryOf(item) < lastExpiry) afterwards = 'ended';
      // The subscription itself lives on, and its next payment brings access back.
      else if (isVoided && meaning.isPaid) afterwards = 'suspended';
      return {
        product: item.productId,
        accessUntil: meaning.isPaid && !isVoided ? expiryOf(item) : 0,
        afterwards,
        isTrial: item.offerPhase?.freeTrial !== undefined,
        willRenew:
          item.autoRenewingPlan?.autoRenewEnabled === true && !item.deferredItemReplacement,
      };
    });
}

function oneTimeGrants(purchase: OneTime, isVoided: boolean): Grant[] {
  const { isPaid, afterwards } = meaningOf(
    isVoided ? 'CANCELLED' : purchase.purchaseStateContext.purchaseState,
  );
  return purchase.productLineItem.map(({ productId }) => ({
    product: productId,
    accessUntil: isPaid ? null : 0,
    afterwards,
    isTrial: false,
    willRenew: false,
  }));
}

export function deriveGoogleTerms(snapshots: GoogleSnapshot[]): Terms {
  const replacedBy = snapshots.find((snapshot) => snapshot.kind === 'replaced')?.by;
  const subscription = snapshots.find((snapshot) => snapshot.kind === 'subscription');
  const oneTime = snapshots.find((snapshot) => snapshot.kind === 'oneTime');
  const voidedOrders = snapshots.flatMap((it) => (it.kind === 'voided' ? [it.orderId] : []));
  const isSandbox = (subscription?.testPurchase ?? oneTime?.testPurchaseContext) !== undefined;

  if (replacedBy) return { grants: [], isSandbox, replacedBy };
  if (subscription) return { grants: subscriptionGrants(subscription, voidedOrders), isSandbox };
  return { grants: oneTime ? oneTimeGrants(oneTime, voidedOrders.length > 0) : [], isSandbox };
}
