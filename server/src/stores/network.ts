import type { Config } from '../config';
import { ApiError } from '../errors';

/** The one way out to the stores. */
export function createNetwork({ STORE_TIMEOUT_MS, STORE_FAKE_ORIGIN }: Config) {
  return {
    fetch: (input: string | URL | Request, init?: RequestInit) => {
      const url = input instanceof Request ? input.url : input.toString();
      const target = STORE_FAKE_ORIGIN ? url.replace('https://', `${STORE_FAKE_ORIGIN}/`) : url;
      return fetch(target, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
    },

    /** Bounds a library call as a whole, with its token exchange, OCSP checks and retries. */
    withDeadline<T>(storeName: string, call: Promise<T>): Promise<T> {
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          reject(new ApiError('store_unavailable', `${storeName} did not answer in time.`));
        }, STORE_TIMEOUT_MS);
        call.finally(() => clearTimeout(timer)).then(resolve, reject);
      });
    },
  };
}
export type Network = ReturnType<typeof createNetwork>;
