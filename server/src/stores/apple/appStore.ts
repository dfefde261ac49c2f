import {
  APIException,
  Environment,
  type LastTransactionsItem,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import * as z from 'zod/mini';
import type { AppleConfig } from '../../config';
import { ApiError } from '../../errors';
import type { Locator, Observation, Snapshot } from '../../purchases/model';
import type { Network } from '../network';
import { AppleApiClient } from './apiClient';
import { renewalSchema, transactionSchema, type AppleSnapshot } from './terms';
import { createVerifier } from './verifier';

const NAME = 'The App Store';

const signedSchema = z.object({ originalTransactionId: z.string(), signedDate: z.number() });
const notificationSchema = z.object({ notificationUUID: z.string(), notificationType: z.string() });

/** Apple's library treats every field as optional. */
function requireFields<T>(schema: z.ZodMiniType<T>, payload: unknown): T {
  const { data, error } = schema.safeParse(payload);
  if (!error) return data;
  const fields = error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new ApiError('invalid_proof', `The signed data lacks ${fields}.`);
}

/** Verifies the nested tokens too, which checking their envelope does not. */
async function observe(
  verifier: SignedDataVerifier,
  { signedTransactionInfo = '', signedRenewalInfo, status }: LastTransactionsItem,
): Promise<Observation> {
  const payload = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const { originalTransactionId, signedDate } = requireFields(signedSchema, payload);
  const transaction = requireFields(transactionSchema, payload);
  const { transactionId } = transaction;
  const snapshots: Snapshot<AppleSnapshot>[] = [
    {
      part: `transaction:${transactionId}`,
      observedAt: signedDate,
      body: { kind: 'transaction', ...transaction },
    },
  ];

  if (signedRenewalInfo) {
    const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    // Renewal info names no app, so this is all that ties it to ours.
    if (renewal.originalTransactionId !== originalTransactionId) {
      throw new ApiError('invalid_proof', 'The renewal info belongs to another purchase.');
    }
    snapshots.push({
      part: 'renewal',
      observedAt: requireFields(signedSchema, renewal).signedDate,
      body: { kind: 'renewal', ...requireFields(renewalSchema, renewal), status, transactionId },
    });
  }

  return {
    locator: {
      store: 'apple',
      key: originalTransactionId,
      isSubscription: transaction.expiresDate !== undefined,
      isAppleSandbox: transaction.environment === 'Sandbox',
    },
    snapshots,
    buyerId: payload.appAccountToken?.toLowerCase(),
  };
}

export function createAppStore(config: AppleConfig, network: Network) {
  const verify = createVerifier(config);
  const production = new AppleApiClient(config, Environment.PRODUCTION, network);
  const sandbox = new AppleApiClient(config, Environment.SANDBOX, network);

  async function lookUp({ key, isSubscription, isAppleSandbox }: Locator) {
    const api = isAppleSandbox ? sandbox : production;
    const item = isSubscription
      ? (await api.getAllSubscriptionStatuses(key)).data
          ?.flatMap((group) => group.lastTransactions ?? [])
          .find(({ originalTransactionId }) => originalTransactionId === key)
      : await api.getTransactionInfo(key);
    const observation = item && (await verify((verifier) => observe(verifier, item)));
    const { locator } = observation ?? {};
    if (!observation || locator?.key !== key || locator.isAppleSandbox !== isAppleSandbox) {
      throw new ApiError('store_unavailable', 'the reply does not describe the purchase');
    }
    return observation;
  }

  async function readNotification(verifier: SignedDataVerifier, signedPayload: string) {
    const payload = await verifier.verifyAndDecodeNotification(signedPayload);
    const { notificationUUID, notificationType } = requireFields(notificationSchema, payload);
    const type = [notificationType, payload.subtype].filter(Boolean).join('/');
    return {
      notification: { id: `apple:${notificationUUID}`, type },
      // Whatever the type, known or not, access follows only from the signed state inside.
      observation: payload.data?.signedTransactionInfo
        ? await observe(verifier, payload.data)
        : undefined,
    };
  }

  return {
    readTransaction: (signedTransactionInfo: string) =>
      network.withDeadline(
        NAME,
        verify((verifier) => observe(verifier, { signedTransactionInfo })),
      ),

    readNotification: (signedPayload: string) =>
      network.withDeadline(
        NAME,
        verify((verifier) => readNotification(verifier, signedPayload)),
      ),

    /** No failure is a verdict: Apple answers 404 even for some valid ids. */
    lookUp: (locator: Locator) =>
      network.withDeadline(NAME, lookUp(locator)).catch((error: unknown) => {
        throw new ApiError('store_unavailable', `The App Store lookup failed: ${reasonOf(error)}`);
      }),
  };
}

function reasonOf(error: unknown): string {
  if (error instanceof APIException) return `HTTP ${error.httpStatusCode}`;
  return error instanceof ApiError ? error.message : 'no usable reply';
}
