import type { Proof } from '../../../../contract/api';
import type { ProductId } from '../../../../contract/catalogue';
import type { StoreId } from '../../../../contract/stores';
import type { Offering, PurchaseOutcome } from '../types';

export interface StorePurchase {
  /** Changes with each App Store renewal. */
  transactionId: string;
  proof: Proof;
  /** Ordered but not paid for, such as cash at a counter. */
  isAwaitingPayment: boolean;
  isFinished: boolean;
  /** Tells the store that the purchase was delivered, so that it stops replaying it. */
  finish(): Promise<void>;
}

/** `pending` means that somebody must approve first, and no purchase exists yet. */
export type Checkout = StorePurchase | Exclude<PurchaseOutcome, 'purchased'> | 'alreadyOwned';

/** What the entitlement service needs from the App Store or Google Play on the device. */
export interface StoreFront {
  /** Null where nothing can be bought. */
  readonly store: StoreId | null;
  readonly managementUrl: string | null;
  getOfferings(productIds: ProductId[]): Promise<Offering[]>;
  buy(productId: ProductId, appUserId: string): Promise<Checkout>;
  /** Everything that the store account owns or has left unfinished. Never prompts. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Fetches the store account's purchases afresh. May ask the buyer to sign in. */
  refreshPurchases(): Promise<void>;
  /** Calls back on renewals, approvals and purchases made outside the app. */
  onPurchase(listener: () => void): void;
}
