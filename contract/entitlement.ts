import * as z from 'zod/mini';
import { productIdSchema } from './catalogue';

const purchaseIdSchema = z.string().check(z.minLength(1), z.maxLength(200));

const activeEntitlementSchema = z.object({
  purchaseId: purchaseIdSchema,
  productId: productIdSchema,
  /** Null for a lifetime purchase. */
  expirationDate: z.nullable(z.iso.datetime()),
  periodType: z.enum(['TRIAL', 'NORMAL']),
  willRenew: z.boolean(),
  isSandbox: z.boolean(),
});
export type ActiveEntitlement = z.infer<typeof activeEntitlementSchema>;

/** `ended` deletes History, so it must name the purchase that the store says is over. */
const standingSchema = z.union([
  z.object({ status: z.enum(['active', 'suspended', 'unknown']) }),
  z.object({ status: z.literal('ended'), purchaseId: purchaseIdSchema }),
]);
export type Standing = z.infer<typeof standingSchema>;

export const entitlementAnswerSchema = z.object({
  entitlements: z.object({
    active: z.object({
      plus: z.optional(activeEntitlementSchema),
      no_ads: z.optional(activeEntitlementSchema),
    }),
  }),
  standing: z.object({ plus: standingSchema, no_ads: standingSchema }),
});
export type EntitlementAnswer = z.infer<typeof entitlementAnswerSchema>;

/** The purchases that last gave this device each entitlement. */
export const rememberedPurchasesSchema = z.object({
  plus: z.optional(purchaseIdSchema),
  no_ads: z.optional(purchaseIdSchema),
});
export type RememberedPurchases = z.infer<typeof rememberedPurchasesSchema>;
