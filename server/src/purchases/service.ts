import type { Logger } from 'pino';
import type { EntitlementResponse, Identity, Proof } from '../../../contract/api';
import type { RememberedPurchases } from '../../../contract/entitlement';
import { ApiError, isApiError } from '../errors';
import { PurchaseGoneError } from '../stores/google/playStore';
import type { Stores } from '../stores/stores';
import type { Users } from '../users';
import type { Ledger } from './ledger';
import { purchaseIdOf, type HeldPurchase, type Locator } from './model';
import { findStale, findWitnesses, judge } from './standing';

interface Parts {
  ledger: Ledger;
  users: Users;
  stores: Stores;
  logger: Logger;
}

export function createPurchaseService({ ledger, users, stores, logger }: Parts) {
  /** Asks the store and records its reply. */
  async function refresh(locator: Locator, ownerId?: string) {
    const checkedAt = Date.now();
    const observation = await stores[locator.store]().lookUp(locator);
    const isLatest = await ledger.record(observation, { checkedAt, ownerId });
    return { observation, isLatest };
  }

  /** Resolves to whether the stored terms are now the store's own, current word. */
  async function confirm({ id, grants }: HeldPurchase): Promise<boolean> {
    const locator = await ledger.findLocator(id);
    if (!locator) return false;
    try {
      return (await refresh(locator)).isLatest;
    } catch (error) {
      // Play forgets a token 60 days after it expired. Its last verdict stands, if there was one.
      if (error instanceof PurchaseGoneError) {
        return grants.every(({ afterwards }) => afterwards === 'ended');
      }
      if (!(error instanceof ApiError)) throw error;
      logger.warn({ purchaseId: id, reason: error.message }, 'store lookup failed');
      return false;
    }
  }

  async function submitToApple(signedTransaction: string, ownerId: string) {
    const observation = await stores.apple().readTransaction(signedTransaction);
    // The signature proves the purchase, so the buyer need not wait out an outage of Apple's API.
    // The lookup is for what happened since, such as a refund, and is retried if it fails.
    const current = await refresh(observation.locator).catch((error: unknown) => {
      if (!isApiError(error, 'store_unavailable')) throw error;
    });
    await ledger.record({ ...observation, needsFollowUp: !current }, { ownerId });
    return observation.locator;
  }

  return {
    /** Resolves to the purchase's id once it is safely stored under the user. */
    async submit(ownerId: string, proof: Proof): Promise<string> {
      if (proof.store === 'apple') {
        return purchaseIdOf(await submitToApple(proof.signedTransaction, ownerId));
      }
      const locator = stores.google().locate(proof);
      await refresh(locator, ownerId);
      return purchaseIdOf(locator);
    },

    /** Rejects until the store has been heard and, on Play, the purchase is acknowledged. */
    async followUp(locator: Locator) {
      const { observation } = await refresh(locator);
      if (observation.needsFollowUp) await stores.google().acknowledge(observation);
    },

    async readEntitlement(
      identity: Identity,
      remembered: RememberedPurchases,
    ): Promise<Omit<EntitlementResponse, 'nonce'>> {
      // One moment throughout: a period that runs out during the lookups is judged at the next read.
      const question = {
        purchases: await users.authenticate(identity),
        remembered,
        now: Date.now(),
      };
      const asked = new Set<string>();
      const confirmed = new Set<string>();

      for (const findDue of [findStale, findWitnesses]) {
        const due = new Set(findDue(question).filter(({ id }) => !asked.has(id)));
        if (due.size === 0) continue;
        await Promise.all(
          [...due].map(async (purchase) => {
            asked.add(purchase.id);
            if (await confirm(purchase)) confirmed.add(purchase.id);
          }),
        );
        question.purchases = await users.authenticate(identity);
      }

      const { entitlements, standing } = judge(question, confirmed);
      return { entitlements, standing, purchaseIds: question.purchases.map(({ id }) => id) };
    },
  };
}
export type PurchaseService = ReturnType<typeof createPurchaseService>;
