import * as z from 'zod/mini';
import {
  authorizationOf,
  entitlementResponseSchema,
  errorSchema,
  offeringsSchema,
  paths,
  recordedPurchaseSchema,
  restoreResponseSchema,
  userSchema,
  type ErrorCode,
  type Identity,
  type Proof,
} from '../../../../contract/api';
import type { RememberedPurchases } from '../../../../contract/entitlement';
import type { RandomUuid } from '../../random/types';
import type { AccountKeeper } from './account';

/** Longer than the two rounds of store lookups that the backend may make for one answer. */
const TIMEOUT_MS = 15_000;

/** A pattern, since React Native's URL class does not parse as a browser's does. */
const SAFE_URL =
  /^(https:\/\/[^\s/?#@]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(\/[^\s?#]*)?$/;

/** The backend's own refusal, as opposed to a network failure or a stranger's reply. */
export class BackendError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const hasCode = (error: unknown, code: ErrorCode) =>
  error instanceof BackendError && error.code === code;

interface Call<T> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  reply: z.ZodMiniType<T>;
}

export interface BackendOptions {
  backendUrl: string;
  account: AccountKeeper;
  randomUuid: RandomUuid;
  timeoutMs?: number;
}

export function createBackendClient(options: BackendOptions) {
  const { backendUrl, account, randomUuid, timeoutMs = TIMEOUT_MS } = options;

  async function send<T>({ method, path, body, reply }: Call<T>, identity?: Identity): Promise<T> {
    if (!SAFE_URL.test(backendUrl)) {
      throw new Error(`The backend address must use https://, except on loopback: ${backendUrl}`);
    }
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(backendUrl.replace(/\/$/, '') + path, {
        method,
        headers: {
          ...(identity && { authorization: authorizationOf(identity) }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: abort.signal,
      });
      const json: unknown = await response.json().catch(() => undefined);
      const answer = reply.safeParse(json);
      if (response.ok && answer.success) return answer.data;
      const refusal = errorSchema.safeParse(json).data?.error;
      throw refusal
        ? new BackendError(refusal.code, refusal.message)
        : new Error(`The reply (HTTP ${response.status}) did not come from the backend.`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function register(): Promise<Identity> {
    const { identity } = account.get();
    await send({ method: 'POST', path: paths.users, body: identity, reply: userSchema });
    account.update({ isRegistered: true });
    return identity;
  }

  /** Registers first if need be, and once more if the backend no longer knows this device. */
  async function sendAsUser<T>(call: Call<T>): Promise<T> {
    const { identity, isRegistered } = account.get();
    try {
      return await send(call, isRegistered ? identity : await register());
    } catch (error) {
      if (hasCode(error, 'wrong_secret')) account.replaceIdentity();
      else if (!hasCode(error, 'unknown_user')) throw error;
      return send(call, await register());
    }
  }

  return {
    getOfferings: () => send({ method: 'GET', path: paths.offerings, reply: offeringsSchema }),

    submitPurchase: (proof: Proof) =>
      sendAsUser({
        method: 'POST',
        path: paths.purchases,
        body: proof,
        reply: recordedPurchaseSchema,
      }),

    restore: (proofs: Proof[]) =>
      sendAsUser({
        method: 'POST',
        path: paths.restore,
        body: { proofs },
        reply: restoreResponseSchema,
      }),

    async getEntitlement(remembered: RememberedPurchases) {
      const nonce = randomUuid();
      const query = Object.entries({ nonce, ...remembered })
        .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
        .join('&');
      const path = `${paths.entitlement}?${query}`;
      const answer = await sendAsUser({ method: 'GET', path, reply: entitlementResponseSchema });
      if (answer.nonce !== nonce) throw new Error('The reply answers another request.');
      return answer;
    },

    deleteUser: () => sendAsUser({ method: 'DELETE', path: paths.me, reply: userSchema }),
  };
}
export type BackendClient = ReturnType<typeof createBackendClient>;
