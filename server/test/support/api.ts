import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  authorizationOf,
  entitlementResponseSchema,
  paths,
  type ErrorCode,
  type Proof,
} from '../../../contract/api';
import type { RememberedPurchases } from '../../../contract/entitlement';
import type { World } from './world';

interface Sent {
  body?: object | string;
  authorization?: string;
}

export async function call(origin: string, method: string, path: string, sent: Sent = {}) {
  const { body, authorization } = sent;
  const response = await fetch(origin + path, {
    method,
    headers: {
      ...(authorization && { authorization }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}
type Answer = Awaited<ReturnType<typeof call>>;

export function assertRefused(answer: Answer, status: number, code: ErrorCode, message: RegExp) {
  assert.deepEqual([answer.status, answer.body.error?.code], [status, code]);
  assert.match(answer.body.error.message, message);
}

async function succeeded(request: Promise<Answer>) {
  const { status, body } = await request;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

export const postToApple = (world: World, body: object) =>
  call(world.origin, 'POST', '/v1/notifications/apple', { body });

export const postToGoogle = (
  world: World,
  body: object,
  authorization = world.play.pushAuthorization(),
) => call(world.origin, 'POST', '/v1/notifications/google', { body, authorization });

/** Delivers either store's notification, and expects it to be acknowledged. */
export const notify = (world: World, body: object) =>
  succeeded('signedPayload' in body ? postToApple(world, body) : postToGoogle(world, body));

/** A registered id that calls the API directly, without the app's client. */
export async function registerUser(world: Pick<World, 'origin'>) {
  const identity = { appUserId: randomUUID(), secret: randomUUID() };
  await succeeded(call(world.origin, 'POST', paths.users, { body: identity }));
  const authorization = authorizationOf(identity);
  const send = (method: string, path: string, body?: object | string) =>
    call(world.origin, method, path, { body, authorization });

  async function read(remembered: RememberedPurchases = {}) {
    const query = new URLSearchParams({ nonce: randomUUID(), ...remembered });
    const body = await succeeded(send('GET', `${paths.entitlement}?${query}`));
    const { entitlements, standing, purchaseIds } = entitlementResponseSchema.parse(body);
    return { active: entitlements.active, standing, purchaseIds };
  }

  return {
    id: identity.appUserId,
    identity,
    send,
    read,
    trySubmit: (proof: Proof) => send('POST', paths.purchases, proof),
    submit: async (proof: Proof): Promise<string> =>
      (await succeeded(send('POST', paths.purchases, proof))).purchaseId,
    /** The standing of Plus, for a device that remembers this purchase. */
    plusStatus: async (purchaseId?: string) =>
      (await read(purchaseId ? { plus: purchaseId } : {})).standing.plus.status,
  };
}
