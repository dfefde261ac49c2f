import { randomUUID } from 'node:crypto';
import { products, type ProductId } from '../../../contract/catalogue';
import { storeProductId, type StoreId } from '../../../contract/stores';
import { applyAnswer, noEntitlement, tierAt } from '../../../src/domain/entitlement';
import type { Account, AccountRecord } from '../../../src/platform/billing/store/account';
import type {
  Checkout,
  StoreFront,
  StorePurchase,
} from '../../../src/platform/billing/store/storeFront';
import {
  createEntitlementService,
  type StoreServiceOptions,
} from '../../../src/platform/billing/store/storeService';
import type { EntitlementService } from '../../../src/platform/billing/types';
import { ApplePurchase } from './fakeAppStore';
import type { PlayPurchase } from './fakePlay';
import type { World } from './world';

type Purchase = ApplePurchase | PlayPurchase;

/** The store's side of a phone: one store account, which several devices may share. */
export class FakeStoreFront implements StoreFront {
  readonly managementUrl = null;
  purchases: Purchase[] = [];
  readonly finished = new Set<string>();
  /** Stands in for the payment sheet's next outcome. */
  nextCheckout?: Checkout;
  afterPayment?: () => void;
  isReachable = true;
  announce = () => {};

  constructor(
    private readonly world: World,
    readonly store: StoreId,
  ) {}

  private present(purchase: Purchase): StorePurchase {
    const isApple = purchase instanceof ApplePurchase;
    const transactionId = isApple ? purchase.newest.transactionId : purchase.key;
    return {
      transactionId,
      proof: purchase.proof(),
      isAwaitingPayment: !isApple && purchase.state === 'PENDING',
      isFinished: this.finished.has(transactionId),
      finish: async () => void this.finished.add(transactionId),
    };
  }

  async getOfferings(productIds: ProductId[]) {
    return productIds.map((productId) => ({ productId, price: '1,99 €', trialDays: 0 }));
  }

  async buy(productId: ProductId, buyerId: string) {
    if (this.nextCheckout) return this.nextCheckout;
    const seller = this.store === 'apple' ? this.world.apple : this.world.play;
    const isTrial = products[productId].trialDays > 0;
    const purchase = seller.sell(storeProductId(this.store, productId), { buyerId, isTrial });
    this.purchases.push(purchase);
    this.afterPayment?.();
    return this.present(purchase);
  }

  /** Like the real stores, it stops listing what has expired or is on hold. */
  async listPurchases() {
    if (!this.isReachable) throw new Error('The store cannot be reached.');
    const isListed = (purchase: Purchase) =>
      purchase instanceof ApplePurchase
        ? [1, 4].includes(purchase.status)
        : !['EXPIRED', 'ON_HOLD', 'PAUSED'].includes(purchase.state);
    return this.purchases.filter(isListed).map((purchase) => this.present(purchase));
  }

  async refreshPurchases() {}

  onPurchase(listener: () => void) {
    this.announce = listener;
  }
}

/** The app's real service and its real wipe rule, on storage held in memory. */
export class Device {
  service!: EntitlementService;
  entitlement = noEntitlement;
  account?: Account;
  clockErrorMs = 0;
  /** True once the rule has called for a wipe, even if a later answer took that back. */
  isHistoryWiped = false;
  retries: { run: () => void; delayMs: number }[] = [];

  constructor(
    private readonly world: World,
    readonly storeFront = new FakeStoreFront(world, 'apple'),
  ) {
    this.launch();
  }

  launch(change: Partial<StoreServiceOptions> = {}) {
    const record: AccountRecord = {
      read: () =>
        this.account ? { status: 'present', value: this.account } : { status: 'absent' },
      write: (account) => void (this.account = structuredClone(account)),
    };
    this.retries = [];
    this.service = createEntitlementService({
      backendUrl: this.world.origin,
      storeFront: this.storeFront,
      record,
      randomUuid: randomUUID,
      timeoutMs: 60_000,
      schedule: (run, delayMs) => void this.retries.push({ run, delayMs }),
      ...change,
    });
  }

  private get now() {
    return this.world.clock.now() + this.clockErrorMs;
  }

  get tier() {
    return tierAt(this.entitlement, this.now);
  }

  /** What the app does at launch and on returning to the foreground. Resolves to Plus's standing. */
  async check() {
    const answer = await this.service.getEntitlement(this.entitlement.remembered);
    const hasPendingPurchase = this.service.hasPendingPurchase();
    this.entitlement = applyAnswer(this.entitlement, answer, { now: this.now, hasPendingPurchase });
    this.isHistoryWiped ||= this.entitlement.isWipeDue;
    return answer.standing.plus.status;
  }
}

async function subscribe<Bought extends Purchase>(world: World, store: StoreId) {
  const device = new Device(world, new FakeStoreFront(world, store));
  await device.service.purchase('plus_monthly');
  if ((await device.check()) !== 'active') throw new Error('The purchase gave no Plus.');
  return { device, purchase: device.storeFront.purchases[0] as Bought };
}

export const appleSubscriber = (world: World) => subscribe<ApplePurchase>(world, 'apple');
export const playSubscriber = (world: World) => subscribe<PlayPurchase>(world, 'google');
