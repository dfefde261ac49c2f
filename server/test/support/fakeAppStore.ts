import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import type { Proof } from '../../../contract/api';
import { DAY_MS } from '../../src/time';
import type { Clock } from './clock';
import type { Asked, Fault, Reply } from './loopback';
import { readJwt, type Chain } from './signing';

export const APP = { bundleId: 'com.example.handover', appAppleId: 1234 };
export const PERIOD_MS = 30 * DAY_MS;

export interface AppleOptions {
  isSandbox?: boolean;
  isTrial?: boolean;
  buyerId?: string;
}

interface Period {
  transactionId: string;
  productId: string;
  purchaseDate: number;
  expiresDate?: number;
  revocationDate?: number;
  isUpgraded?: boolean;
  offerDiscountType?: string;
}

const newId = () => String(randomInt(1e14, 2e14));

/** One purchase as the App Store keeps it. Its status follows the clock. */
export class ApplePurchase {
  readonly key = newId();
  readonly periods: Period[] = [];
  readonly environment: string;
  fault?: Fault;
  lookups = 0;
  willRenew = true;
  nextProductId: string;
  /** Apple has yet to bill a renewal that is due, and still calls the subscription active. */
  isRenewalLate = false;
  private retry?: { gracePeriodExpiresDate?: number };

  constructor(
    private readonly store: FakeAppStore,
    productId: string,
    private readonly options: AppleOptions,
  ) {
    this.environment = options.isSandbox ? 'Sandbox' : 'Production';
    this.nextProductId = productId;
    const purchaseDate = store.clock.now();
    const length = options.isTrial ? 7 * DAY_MS : PERIOD_MS;
    this.periods.push({
      transactionId: this.key,
      productId,
      purchaseDate,
      expiresDate: productId === 'plus_lifetime' ? undefined : purchaseDate + length,
      offerDiscountType: options.isTrial ? 'FREE_TRIAL' : undefined,
    });
  }

  get newest() {
    return this.periods.at(-1) as Period;
  }

  get status() {
    const now = this.store.clock.now();
    if (this.newest.revocationDate) return 5;
    if (now < (this.newest.expiresDate ?? Infinity) || this.isRenewalLate) return 1;
    if (!this.retry) return 2;
    return now < (this.retry.gracePeriodExpiresDate ?? 0) ? 4 : 3;
  }

  private startPeriod(purchaseDate: number) {
    const expiresDate = purchaseDate + PERIOD_MS;
    this.periods.push({
      transactionId: newId(),
      productId: this.nextProductId,
      purchaseDate,
      expiresDate,
    });
    this.retry = undefined;
    this.isRenewalLate = false;
  }

  /** Billed early, the new period starts when the old one ends. */
  renew() {
    this.startPeriod(Math.max(this.newest.expiresDate ?? 0, this.store.clock.now()));
  }

  upgrade(productId: string) {
    this.newest.isUpgraded = true;
    this.nextProductId = productId;
    this.startPeriod(Math.max(this.store.clock.now(), this.newest.purchaseDate + 1));
  }

  failToRenew(graceDays = 0) {
    const gracePeriodExpiresDate = (this.newest.expiresDate ?? 0) + graceDays * DAY_MS;
    this.retry = graceDays ? { gracePeriodExpiresDate } : {};
  }

  refund(period = this.newest) {
    period.revocationDate = this.store.clock.now();
  }

  reverseRefund(period = this.newest) {
    period.revocationDate = undefined;
  }

  private sign(payload: object, chain = this.store.chain) {
    const { key: originalTransactionId, environment } = this;
    const signedDate = this.store.clock.stamp();
    return chain.sign({ originalTransactionId, environment, signedDate, ...payload });
  }

  signTransaction(change: object = {}, period = this.newest, chain?: Chain) {
    const appAccountToken = this.options.buyerId;
    return this.sign({ ...period, bundleId: APP.bundleId, appAccountToken, ...change }, chain);
  }

  proof(change: object = {}, period = this.newest, chain?: Chain): Proof {
    return { store: 'apple', signedTransaction: this.signTransaction(change, period, chain) };
  }

  describe(period = this.newest) {
    const signedTransactionInfo = this.signTransaction({}, period);
    if (period.expiresDate === undefined) return { signedTransactionInfo };
    const signedRenewalInfo = this.sign({
      autoRenewStatus: Number(this.willRenew),
      autoRenewProductId: this.nextProductId,
      isInBillingRetryPeriod: this.retry !== undefined,
      ...this.retry,
    });
    return { signedTransactionInfo, signedRenewalInfo, status: this.status };
  }

  notification(notificationType: string, period = this.newest, change: object = {}) {
    const data = { ...APP, environment: this.environment, ...this.describe(period), ...change };
    const notificationUUID = randomUUID();
    const signedDate = this.store.clock.stamp();
    const payload = { notificationType, notificationUUID, version: '2.0', signedDate, data };
    return { signedPayload: this.store.chain.sign(payload) };
  }
}

const environmentByHost: Record<string, string> = {
  'api.storekit.apple.com': 'Production',
  'api.storekit-sandbox.apple.com': 'Sandbox',
};

export class FakeAppStore {
  readonly apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly purchases = new Map<string, ApplePurchase>();

  constructor(
    readonly clock: Clock,
    readonly chain: Chain,
  ) {}

  sell(productId: string, options: AppleOptions = {}) {
    const purchase = new ApplePurchase(this, productId, options);
    this.purchases.set(purchase.key, purchase);
    return purchase;
  }

  answer({ url, headers }: Asked): Reply | Promise<Reply> {
    const claims = readJwt(headers.authorization?.slice(7) ?? '', this.apiKey.publicKey);
    if (claims?.bid !== APP.bundleId) return { status: 401 };

    const [, host = '', kind, key = ''] =
      /^\/([^/]+)\/inApps\/v1\/(subscriptions|transactions)\/(\d+)$/.exec(url.pathname) ?? [];
    const purchase = this.purchases.get(key);
    if (!purchase || purchase.environment !== environmentByHost[host]) {
      return { status: 404, body: { errorCode: 4040010 } };
    }
    purchase.lookups += 1;
    const proceed = () => {
      const item = { originalTransactionId: key, ...purchase.describe() };
      const statuses = { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [item] }] };
      return { status: 200, body: kind === 'transactions' ? item : statuses };
    };
    return purchase.fault ? purchase.fault(proceed) : proceed();
  }
}
