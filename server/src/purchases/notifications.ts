import { isApiError } from '../errors';
import { readPush, type Push } from '../stores/google/push';
import { voidedSnapshot } from '../stores/google/terms';
import type { Stores } from '../stores/stores';
import type { Ledger } from './ledger';

/** Each method resolves only once the news is committed, since a 200 stops the store's retries. */
export function createNotificationService(ledger: Ledger, stores: Stores) {
  return {
    async receiveFromApple(signedPayload: string) {
      const { notification, observation } = await stores.apple().readNotification(signedPayload);
      const isNew = await ledger.recordNotification(notification, observation);
      return { type: notification.type, isNew };
    },

    /** Play's message is only a signal. The state comes from asking. */
    async receiveFromGoogle(push: Push) {
      const play = stores.google();
      const { notification, locator, voidedOrderId } = readPush(push, play.packageName);
      const { type } = notification;
      if (await ledger.hasNotification(notification.id)) return { type, isNew: false };

      if (locator && voidedOrderId) await ledger.amend(locator, voidedSnapshot(voidedOrderId));
      const checkedAt = Date.now();
      const observation =
        locator &&
        (await play.lookUp(locator).catch((error: unknown) => {
          // A token that Play will never describe is not worth a week of redeliveries.
          if (isApiError(error, 'invalid_proof')) return undefined;
          throw error;
        }));
      return { type, isNew: await ledger.recordNotification(notification, observation, checkedAt) };
    },

    /** Catches refunds and chargebacks whose notification never came. */
    async pollVoidedPurchases() {
      for await (const { name, orderId } of stores.google().listVoided()) {
        await ledger.amend(name, voidedSnapshot(orderId));
      }
    },
  };
}
export type NotificationService = ReturnType<typeof createNotificationService>;
