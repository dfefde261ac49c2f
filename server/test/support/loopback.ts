import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Asked {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Reply {
  status: number;
  body?: object | string;
  headers?: Record<string, string>;
}

/** Replaces or delays the reply that would have been given. */
export type Fault = (proceed: () => Reply | Promise<Reply>) => Reply | Promise<Reply>;

export const failWith =
  (status: number, body: Reply['body'] = {}, headers?: Reply['headers']): Fault =>
  () => ({ status, body, headers });

export const neverAnswer: Fault = () => new Promise(() => undefined);

/** A fault that works out the first reply at once, and hands it over only on `release`. */
export function holdOneReply() {
  let arrive = () => {};
  let release = () => {};
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  let isFirst = true;
  const fault: Fault = async (proceed) => {
    if (!isFirst) return proceed();
    isFirst = false;
    const reply = await proceed();
    arrive();
    await released;
    return reply;
  };
  return { fault, arrived, release };
}

export async function serve(answer: (asked: Asked) => Reply | Promise<Reply>) {
  const server = createServer(async (request, response) => {
    const { method = 'GET', url = '/', headers } = request;
    const body = await text(request).catch(() => '');
    const reply = await answer({ method, url: new URL(url, 'http://127.0.0.1'), headers, body });
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(typeof reply.body === 'object' ? JSON.stringify(reply.body) : reply.body);
  });
  // A connection that closes just as a client reuses it would fail a test for no fault.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Waits for work that runs in the background. The limit only keeps a failure from hanging. */
export async function eventually(what: string, isDone: () => unknown) {
  for (let attempt = 0; attempt < 1200; attempt += 1) {
    if (await isDone()) return;
    await sleep(25);
  }
  throw new Error(`This never happened: ${what}`);
}
