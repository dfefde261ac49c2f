import type { ProductId } from '../../../contract/catalogue';
import type { EntitlementAnswer, RememberedPurchases } from '../../../contract/entitlement';

export interface Offering {
  productId: ProductId;
  /** Localized by the store. */
  price: string;
  /** 0 unless this buyer is eligible for a trial. */
  trialDays: number;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** Every promise rejects when the service cannot be reached. */
export interface EntitlementService {
  /** `standIn` charges nothing; `phoneOnly` cannot sell, because plans are bought in the phone apps. */
  readonly seller: 'store' | 'standIn' | 'phoneOnly';
  /** Where the buyer changes or cancels a subscription. */
  readonly managementUrl: string | null;
  appUserId(): string;
  getOfferings(): Promise<Offering[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<void>;
  getEntitlement(remembered: RememberedPurchases): Promise<EntitlementAnswer>;
  /** Calls back when `getEntitlement` may have a new answer. Returns the unsubscribe function. */
  onChange(listener: () => void): () => void;
  /** True while a purchase awaits approval, payment or the backend. History is never wiped then. */
  hasPendingPurchase(): boolean;
  /** Erases what the service holds under the anonymous id. Restore brings purchases back. */
  deleteMyData(): Promise<void>;
  /** The stand-in alone has this. */
  simulateExpiry?(): void;
}
