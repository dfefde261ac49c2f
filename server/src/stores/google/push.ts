import * as z from 'zod/mini';
import { playTokenSchema } from '../../../../contract/api';
import { ApiError } from '../../errors';
import type { Locator, PurchaseName } from '../../purchases/model';

/** The body of a Pub/Sub push. */
export const pushSchema = z.object({
  message: z.object({
    messageId: z.string().check(z.regex(/^[\w-]{1,200}$/, 'Not a Pub/Sub message id')),
    data: z.base64(),
  }),
});
export type Push = z.infer<typeof pushSchema>;

const eventSchema = z.object({ purchaseToken: playTokenSchema, notificationType: z.number() });

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.optional(eventSchema),
  oneTimeProductNotification: z.optional(eventSchema),
  voidedPurchaseNotification: z.optional(
    z.object({ purchaseToken: playTokenSchema, orderId: z.string(), productType: z.number() }),
  ),
});

const VOIDED_SUBSCRIPTION = 1;

export const playName = (key: string): PurchaseName => ({
  store: 'google',
  key,
  isAppleSandbox: false,
});

export const playLocator = (token: string, isSubscription: boolean): Locator => ({
  ...playName(token),
  isSubscription,
});

function decode(data: string) {
  try {
    return developerNotificationSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  } catch {
    throw new ApiError('bad_request', 'message.data is not a Google Play developer notification.');
  }
}

interface Signal {
  notification: { id: string; type: string };
  locator?: Locator;
  voidedOrderId?: string;
}

export function readPush({ message }: Push, packageName: string): Signal {
  const data = decode(message.data);
  if (data.packageName !== packageName) {
    throw new ApiError('wrong_app', 'This notification is about another app.');
  }
  const id = `google:${message.messageId}`;
  const voided = data.voidedPurchaseNotification;
  if (voided) {
    return {
      notification: { id, type: 'voided' },
      locator: playLocator(voided.purchaseToken, voided.productType === VOIDED_SUBSCRIPTION),
      voidedOrderId: voided.orderId,
    };
  }
  const event = data.subscriptionNotification ?? data.oneTimeProductNotification;
  if (!event) return { notification: { id, type: 'other' } };
  const isSubscription = data.subscriptionNotification !== undefined;
  const type = `${isSubscription ? 'subscription' : 'oneTime'}/${event.notificationType}`;
  return { notification: { id, type }, locator: playLocator(event.purchaseToken, isSubscription) };
}
