import * as z from 'zod/mini';

export const entitlementIds = ['plus', 'no_ads'] as const;
export type EntitlementId = (typeof entitlementIds)[number];

export const productIds = [
  'plus_monthly',
  'plus_yearly',
  'plus_lifetime',
  'noAds_monthly',
] as const;
export const productIdSchema = z.enum(productIds);
export type ProductId = z.infer<typeof productIdSchema>;

export interface Product {
  entitlement: EntitlementId;
  period: 'month' | 'year' | 'lifetime';
  /** For new subscribers only; 0 means no trial. */
  trialDays: number;
}

export const products: Record<ProductId, Product> = {
  plus_monthly: { entitlement: 'plus', period: 'month', trialDays: 7 },
  plus_yearly: { entitlement: 'plus', period: 'year', trialDays: 0 },
  plus_lifetime: { entitlement: 'plus', period: 'lifetime', trialDays: 0 },
  noAds_monthly: { entitlement: 'no_ads', period: 'month', trialDays: 0 },
};
