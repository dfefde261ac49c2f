import * as z from 'zod/mini';
import { products } from '../../../../contract/catalogue';
import { catalogueProductId } from '../../../../contract/stores';
import type { Grant, Terms } from '../../purchases/model';

/** The fields that access depends on. Prices, storefronts and account tokens are not kept. */
export const transactionSchema = z.object({
  transactionId: z.string(),
  productId: z.string(),
  environment: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.optional(z.number()),
  revocationDate: z.optional(z.number()),
  isUpgraded: z.optional(z.boolean()),
  offerDiscountType: z.optional(z.string()),
});
type Transaction = z.infer<typeof transactionSchema>;

export const renewalSchema = z.object({
  autoRenewStatus: z.optional(z.number()),
  autoRenewProductId: z.optional(z.string()),
  isInBillingRetryPeriod: z.optional(z.boolean()),
  gracePeriodExpiresDate: z.optional(z.number()),
});

interface Renewal extends z.infer<typeof renewalSchema> {
  status?: number;
  /** The transaction that came with this status. */
  transactionId: string;
}

export type AppleSnapshot =
  ({ kind: 'transaction' } & Transaction) | ({ kind: 'renewal' } & Renewal);

const status = { expired: 2, billingRetry: 3, gracePeriod: 4 };

type Course = Pick<Grant, 'accessUntil' | 'afterwards' | 'willRenew'>;

/** A plan that another followed. A downgrade is billed up to a day before it begins. */
function courseOfEarlierPlan(transaction: Transaction, successor: Transaction): Course {
  const { revocationDate, expiresDate = Infinity } = transaction;
  const accessUntil = revocationDate ? 0 : Math.min(expiresDate, successor.purchaseDate);
  return { accessUntil, afterwards: 'ended', willRenew: false };
}

function courseOfNewestPeriod(transaction: Transaction, renewal?: Renewal): Course {
  const { revocationDate, expiresDate, isUpgraded } = transaction;
  const isRetrying =
    renewal?.isInBillingRetryPeriod === true ||
    renewal?.status === status.billingRetry ||
    renewal?.status === status.gracePeriod;

  if (revocationDate) {
    return { accessUntil: 0, afterwards: isRetrying ? 'suspended' : 'ended', willRenew: false };
  }
  if (expiresDate === undefined) {
    return { accessUntil: null, afterwards: 'unknown', willRenew: false };
  }
  // The transaction that replaced it has not arrived yet.
  if (isUpgraded) return { accessUntil: 0, afterwards: 'unknown', willRenew: false };

  // Without renewal info this is a purchase just made, and those renew.
  const { autoRenewStatus = 1, autoRenewProductId = transaction.productId } = renewal ?? {};
  const willRenew =
    autoRenewStatus === 1 && !isDowngrade(transaction.productId, autoRenewProductId);
  if (isRetrying) {
    const accessUntil = Math.max(expiresDate, renewal.gracePeriodExpiresDate ?? 0);
    return { accessUntil, afterwards: 'suspended', willRenew };
  }
  const hasExpired =
    renewal?.status === status.expired && renewal.transactionId === transaction.transactionId;
  return { accessUntil: expiresDate, afterwards: hasExpired ? 'ended' : 'unknown', willRenew };
}

/** Whether the next period gives another entitlement, so that this one stops at its date. */
function isDowngrade(product: string, nextProduct: string): boolean {
  const [now, next] = [product, nextProduct].map((id) => catalogueProductId('apple', id));
  return !!now && !!next && products[now].entitlement !== products[next].entitlement;
}

/** Judges each product by its newest period, so that news of an old period changes nothing. */
export function deriveAppleTerms(snapshots: AppleSnapshot[]): Terms {
  const renewal = snapshots.find((snapshot) => snapshot.kind === 'renewal');
  const periods = snapshots
    .filter((snapshot) => snapshot.kind === 'transaction')
    .sort(
      (a, b) => a.purchaseDate - b.purchaseDate || (a.transactionId < b.transactionId ? -1 : 1),
    );

  const grants = new Map<string, Grant>();
  periods.forEach((period, index) => {
    const successor = periods[index + 1];
    grants.set(period.productId, {
      product: period.productId,
      isTrial: period.offerDiscountType === 'FREE_TRIAL',
      ...(successor
        ? courseOfEarlierPlan(period, successor)
        : courseOfNewestPeriod(period, renewal)),
    });
  });
  return { grants: [...grants.values()], isSandbox: periods[0]?.environment === 'Sandbox' };
}
