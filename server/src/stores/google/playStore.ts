import { androidpublisher, auth } from '@googleapis/androidpublisher';
import * as z from 'zod/mini';
import { products } from '../../../../contract/catalogue';
import { catalogueProductId } from '../../../../contract/stores';
import type { GoogleConfig } from '../../config';
import { ApiError } from '../../errors';
import type { Locator, Observation, Snapshot } from '../../purchases/model';
import type { Network } from '../network';
import { playLocator, playName } from './push';
import { meaningOf, oneTimeSchema, subscriptionSchema, type GoogleSnapshot } from './terms';

const NAME = 'Google Play';
const UNACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_PENDING';
const WITH_SUBSCRIPTIONS = 1;

export class PurchaseGoneError extends ApiError {
  constructor() {
    super('invalid_proof', 'Google Play no longer describes this purchase: it is long expired.');
  }
}

const failureSchema = z.object({
  status: z.number(),
  config: z.object({ url: z.instanceof(URL) }),
});

/** Google's own errors quote the URL, and with it the token, so none is passed on. */
function explain(error: unknown): never {
  if (error instanceof ApiError) throw error;
  const failure = failureSchema.safeParse(error).data;
  // The token exchange answers 400 too, when our own key is bad.
  if (failure?.config.url.pathname.includes('/tokens/')) {
    if (failure.status === 410) throw new PurchaseGoneError();
    if (failure.status === 400) {
      throw new ApiError('invalid_proof', 'Google Play does not know this purchase for this app.');
    }
  }
  const reason = failure ? `HTTP ${failure.status}` : 'no usable reply';
  throw new ApiError('store_unavailable', `The Google Play call failed: ${reason}`);
}

export function createPlayStore(config: GoogleConfig, network: Network) {
  const packageName = config.GOOGLE_PACKAGE_NAME;
  const transporterOptions = { fetchImplementation: network.fetch };
  // An explicit key, so that the library never searches the machine or the network for one.
  const credentials = new auth.JWT({
    ...config.GOOGLE_SERVICE_ACCOUNT_FILE,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions,
  });
  const { purchases } = androidpublisher({ version: 'v3', auth: credentials, retry: false });
  const tokenChecker = new auth.OAuth2({ transporterOptions });

  const call = <T>(request: Promise<T>) => network.withDeadline(NAME, request).catch(explain);

  // Play does not date its replies, so each counts from the moment it was asked for.
  const stateAt = (observedAt: number, body: GoogleSnapshot): Snapshot<GoogleSnapshot>[] => [
    { part: 'state', observedAt, body },
  ];

  async function lookUpSubscription(locator: Locator): Promise<Observation> {
    const askedAt = Date.now();
    const { data } = await purchases.subscriptionsv2.get({ packageName, token: locator.key });
    const subscription = subscriptionSchema.parse(data);
    // An unpaid change of plan leaves the old plan running.
    const hasBegun = !subscription.subscriptionState.includes('PENDING');
    return {
      locator,
      snapshots: stateAt(askedAt, { kind: 'subscription', ...subscription }),
      buyerId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      replaces:
        hasBegun && data.linkedPurchaseToken ? playName(data.linkedPurchaseToken) : undefined,
      needsFollowUp:
        data.acknowledgementState === UNACKNOWLEDGED &&
        meaningOf(subscription.subscriptionState).isPaid,
    };
  }

  async function lookUpOneTime(locator: Locator): Promise<Observation> {
    const askedAt = Date.now();
    const token = locator.key;
    const { data } = await purchases.productsv2.getproductpurchasev2({ packageName, token });
    const purchase = oneTimeSchema.parse(data);
    return {
      locator,
      snapshots: stateAt(askedAt, { kind: 'oneTime', ...purchase }),
      buyerId: data.obfuscatedExternalAccountId ?? undefined,
      needsFollowUp:
        data.acknowledgementState === UNACKNOWLEDGED &&
        meaningOf(purchase.purchaseStateContext.purchaseState).isPaid,
    };
  }

  return {
    packageName,

    /** The product that the device names only picks the endpoint. Play says what was bought. */
    locate({ productId, purchaseToken }: { productId: string; purchaseToken: string }): Locator {
      const known = catalogueProductId('google', productId);
      return playLocator(purchaseToken, !known || products[known].period !== 'lifetime');
    },

    lookUp: (locator: Locator) =>
      call(locator.isSubscription ? lookUpSubscription(locator) : lookUpOneTime(locator)),

    async acknowledge({ locator, snapshots }: Observation) {
      const purchase = { packageName, token: locator.key, requestBody: {} };
      for (const { body } of snapshots as Snapshot<GoogleSnapshot>[]) {
        if (body.kind === 'subscription') {
          const subscriptionId = body.lineItems[0]?.productId;
          await call(purchases.subscriptions.acknowledge({ ...purchase, subscriptionId }));
        } else if (body.kind === 'oneTime') {
          const productId = body.productLineItem[0]?.productId;
          await call(purchases.products.acknowledge({ ...purchase, productId }));
        }
      }
    },

    /** Everything voided in the last 30 days. */
    async *listVoided() {
      let token: string | undefined;
      do {
        const page = { packageName, type: WITH_SUBSCRIPTIONS, token };
        const { data } = await call(purchases.voidedpurchases.list(page));
        for (const { purchaseToken, orderId } of data.voidedPurchases ?? []) {
          if (purchaseToken) yield { name: playName(purchaseToken), orderId: orderId ?? 'none' };
        }
        token = data.tokenPagination?.nextPageToken ?? undefined;
      } while (token);
    },

    /** Google signs tokens for anyone's service account, so the signature alone proves little. */
    async authenticatePush(authorization = '') {
      const refusal = new ApiError(
        'untrusted_sender',
        'This push is not from our Pub/Sub account.',
      );
      const idToken = /^Bearer (.+)$/.exec(authorization)?.[1];
      if (!idToken) throw refusal;
      // Fetched apart from the check, so that an outage is not mistaken for a forgery.
      const { certs } = await call(tokenChecker.getFederatedSignonCertsAsync());
      const issuers = ['accounts.google.com', 'https://accounts.google.com'];
      const claims = await tokenChecker
        .verifySignedJwtWithCertsAsync(idToken, certs, config.GOOGLE_PUSH_AUDIENCE, issuers)
        .then((ticket) => ticket.getPayload())
        .catch(() => undefined);
      if (claims?.email !== config.GOOGLE_PUSH_EMAIL || claims.email_verified !== true) {
        throw refusal;
      }
    },
  };
}
