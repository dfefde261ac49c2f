import { createHash } from 'node:crypto';
import type { StoreId } from '../../../contract/stores';

/** What a store needs to find a purchase again. A Play token is a credential: never send or log it. */
export interface Locator {
  store: StoreId;
  /** The App Store's original transaction id, or the Play purchase token. */
  key: string;
  isSubscription: boolean;
  /** The App Store's sandbox has its own host and its own ids. Play has one of each. */
  isAppleSandbox: boolean;
}

export type PurchaseName = Omit<Locator, 'isSubscription'>;

/** The same on any server at any time, so a device still knows it after the database is lost. */
export function purchaseIdOf({ store, key, isAppleSandbox }: PurchaseName): string {
  const name = `${store}:${isAppleSandbox ? 'sandbox' : 'production'}:${key}`;
  return createHash('sha256').update(name).digest().subarray(0, 16).toString('base64url');
}

/** One thing that a store said about a purchase. For each part, the latest observation is kept. */
export interface Snapshot<Body = unknown> {
  part: string;
  observedAt: number;
  body: Body;
}

/** Verified news of one purchase. */
export interface Observation {
  locator: Locator;
  snapshots: Snapshot[];
  /** The anonymous id that the app gave the store at checkout. */
  buyerId?: string;
  /** The purchase that this one takes the place of. */
  replaces?: PurchaseName;
  /** The store must be asked, or told, something more about it. */
  needsFollowUp?: boolean;
}

/** What a purchase gives of one product. Free of the clock, so it can be stored. */
export interface Grant {
  /** As the store spells it. The catalogue may not have it. */
  product: string;
  /** Null for life. */
  accessUntil: number | null;
  /** The standing once access has run out. A date alone leaves it `unknown`. */
  afterwards: 'unknown' | 'suspended' | 'ended';
  isTrial: boolean;
  willRenew: boolean;
}

export interface Terms {
  grants: Grant[];
  isSandbox: boolean;
  replacedBy?: string;
}

export interface HeldPurchase extends Terms {
  id: string;
  store: StoreId;
  checkedAt: number;
}
