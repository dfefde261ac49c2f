import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { Proof } from '../../../contract/api';
import type { Clock } from './clock';
import { PERIOD_MS } from './fakeAppStore';
import type { Asked, Fault, Reply } from './loopback';
import { readJwt, signJwt } from './signing';

export const PLAY = {
  packageName: 'com.example.handover',
  audience: 'https://backend.example/v1/notifications/google',
  pushEmail: 'push@project.example',
};
export const ACCESS_TOKEN = 'play-access-token';

const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const serviceAccountKeys = rsaKeys();
const googleKeys = rsaKeys();

export interface PlayOptions {
  isTest?: boolean;
  isTrial?: boolean;
  isPending?: boolean;
  buyerId?: string;
  replaces?: PlayPurchase;
  /** The replaced plan runs to the end of its period first. */
  isDeferred?: boolean;
}

/** One purchase as Google Play keeps it. */
export class PlayPurchase {
  readonly key = `token.${randomBytes(24).toString('base64url')}`;
  state: 'PENDING' | 'ACTIVE' | 'CANCELED' | 'IN_GRACE_PERIOD' | 'ON_HOLD' | 'PAUSED' | 'EXPIRED';
  expiresAt: number;
  orderId = `GPA.${randomUUID()}`;
  isAcknowledged = false;
  acknowledgements = 0;
  fault?: Fault;
  acknowledgeFault?: Fault;
  private isReplaced = false;
  private hasRenewed = false;

  constructor(
    private readonly clock: Clock,
    readonly productId: string,
    private readonly options: PlayOptions,
  ) {
    this.state = options.isPending ? 'PENDING' : 'ACTIVE';
    this.expiresAt = clock.now() + PERIOD_MS;
    if (options.replaces && !options.isPending) {
      options.replaces.state = 'EXPIRED';
      options.replaces.isReplaced = true;
    }
  }

  get isSubscription() {
    return this.productId !== 'plus_lifetime';
  }

  renew() {
    this.expiresAt = Math.max(this.expiresAt, this.clock.now()) + PERIOD_MS;
    this.orderId = `GPA.${randomUUID()}`;
    this.state = 'ACTIVE';
    this.hasRenewed = true;
  }

  proof(): Proof {
    return { store: 'google', productId: this.productId, purchaseToken: this.key };
  }

  private get acknowledgementState() {
    return `ACKNOWLEDGEMENT_STATE_${this.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`;
  }

  private lineItems(): androidpublisher_v3.Schema$SubscriptionPurchaseLineItem[] {
    const { productId, options, hasRenewed } = this;
    const item = {
      productId,
      expiryTime: this.state === 'PENDING' ? undefined : new Date(this.expiresAt).toISOString(),
      latestSuccessfulOrderId: this.orderId,
      autoRenewingPlan: ['CANCELED', 'EXPIRED'].includes(this.state)
        ? {}
        : { autoRenewEnabled: true },
      offerPhase: options.isTrial && !hasRenewed ? { freeTrial: {} } : { basePrice: {} },
    };
    if (!options.isDeferred || !options.replaces) return [item];
    const running = {
      productId: options.replaces.productId,
      expiryTime: new Date(options.replaces.expiresAt).toISOString(),
      autoRenewingPlan: {},
    };
    return hasRenewed
      ? [running, item]
      : [{ ...running, deferredItemReplacement: { productId } }, { productId }];
  }

  asSubscription(): androidpublisher_v3.Schema$SubscriptionPurchaseV2 {
    return {
      subscriptionState: `SUBSCRIPTION_STATE_${this.state}`,
      acknowledgementState: this.acknowledgementState,
      linkedPurchaseToken: this.options.replaces?.key,
      testPurchase: this.options.isTest ? {} : undefined,
      canceledStateContext: this.isReplaced ? { replacementCancellation: {} } : undefined,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: this.options.buyerId },
      lineItems: this.lineItems(),
    };
  }

  asOneTime(): androidpublisher_v3.Schema$ProductPurchaseV2 {
    const states: Record<string, string> = { ACTIVE: 'PURCHASED', PENDING: 'PENDING' };
    return {
      orderId: this.orderId,
      purchaseStateContext: { purchaseState: states[this.state] ?? 'CANCELLED' },
      acknowledgementState: this.acknowledgementState,
      obfuscatedExternalAccountId: this.options.buyerId,
      productLineItem: [{ productId: this.productId }],
    };
  }

  notification() {
    const kind = this.isSubscription ? 'subscriptionNotification' : 'oneTimeProductNotification';
    return pushOf({ [kind]: { version: '1.0', notificationType: 2, purchaseToken: this.key } });
  }

  voidedNotification(orderId = this.orderId) {
    const productType = this.isSubscription ? 1 : 2;
    return pushOf({
      voidedPurchaseNotification: { purchaseToken: this.key, orderId, productType },
    });
  }
}

export function pushOf(event: object) {
  const data = JSON.stringify({ version: '1.0', packageName: PLAY.packageName, ...event });
  return { message: { messageId: randomUUID(), data: Buffer.from(data).toString('base64') } };
}

export class FakePlay {
  readonly serviceAccount = {
    client_email: 'backend@project.example',
    private_key: serviceAccountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  readonly voided: PlayPurchase[] = [];
  private readonly purchases = new Map<string, PlayPurchase>();

  constructor(private readonly clock: Clock) {}

  sell(productId: string, options: PlayOptions = {}) {
    const purchase = new PlayPurchase(this.clock, productId, options);
    this.purchases.set(purchase.key, purchase);
    return purchase;
  }

  /** The header that Pub/Sub sends. Google's library checks its times against the real clock. */
  pushAuthorization(change: object = {}, key = googleKeys.privateKey) {
    const iat = Math.floor(Date.now() / 1000);
    const claims = { iss: 'https://accounts.google.com', aud: PLAY.audience, iat, exp: iat + 3600 };
    const sender = { email: PLAY.pushEmail, email_verified: true };
    return `Bearer ${signJwt({ alg: 'RS256', kid: 'k1' }, { ...claims, ...sender, ...change }, key)}`;
  }

  answer({ url, headers, body }: Asked): Reply | Promise<Reply> {
    if (url.pathname === '/www.googleapis.com/oauth2/v1/certs') {
      const k1 = googleKeys.publicKey.export({ type: 'spki', format: 'pem' });
      return { status: 200, body: { k1 }, headers: { 'cache-control': 'max-age=3600' } };
    }
    if (url.pathname === '/oauth2.googleapis.com/token') {
      const assertion = new URLSearchParams(body).get('assertion') ?? '';
      const scope = readJwt(assertion, serviceAccountKeys.publicKey)?.scope;
      return scope === 'https://www.googleapis.com/auth/androidpublisher'
        ? { status: 200, body: { access_token: ACCESS_TOKEN, expires_in: 3600 } }
        : { status: 400, body: { error: 'invalid_grant' } };
    }
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return { status: 401, body: {} };

    const base = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${PLAY.packageName}/purchases/`;
    const route = url.pathname.replace(base, '');
    return route === 'voidedpurchases' ? this.listVoided(url.searchParams) : this.describe(route);
  }

  /** One to a page, to exercise paging. */
  private listVoided(query: URLSearchParams): Reply {
    const listed = this.voided.filter((it) => !it.isSubscription || query.get('type') === '1');
    const next = Number(query.get('token') ?? 0) + 1;
    const voidedPurchases = listed
      .slice(next - 1, next)
      .map(({ key, orderId }) => ({ purchaseToken: key, orderId }));
    const tokenPagination = next < listed.length ? { nextPageToken: String(next) } : undefined;
    return { status: 200, body: { voidedPurchases, tokenPagination } };
  }

  private describe(route: string): Reply | Promise<Reply> {
    const purchase = this.purchases.get(/tokens\/([^:]+)/.exec(route)?.[1] ?? '');
    const invalid = { status: 400, body: { error: { code: 400, message: 'Invalid Value' } } };
    if (!purchase) return invalid;
    const { key, productId, isSubscription } = purchase;
    const kind = isSubscription ? 'subscriptions' : 'products';

    if (route === `${kind}/${productId}/tokens/${key}:acknowledge`) {
      purchase.acknowledgements += 1;
      const proceed = () => {
        purchase.isAcknowledged = true;
        return { status: 204 };
      };
      return purchase.acknowledgeFault ? purchase.acknowledgeFault(proceed) : proceed();
    }
    if (route !== `${kind}v2/tokens/${key}`) return invalid;
    const proceed = () => ({
      status: 200,
      body: isSubscription ? purchase.asSubscription() : purchase.asOneTime(),
    });
    return purchase.fault ? purchase.fault(proceed) : proceed();
  }
}
