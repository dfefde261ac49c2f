import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
} from '@apple/app-store-server-library';
import type { AppleConfig } from '../../config';
import { MINUTE_MS } from '../../time';
import type { Network } from '../network';

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

/** Apple's client, with the timeout and the respect for `Retry-After` that it lacks. */
export class AppleApiClient extends AppStoreServerAPIClient {
  private readonly origin: string;
  private pausedUntil = 0;

  constructor(
    config: AppleConfig,
    environment: Environment.PRODUCTION | Environment.SANDBOX,
    private readonly network: Network,
  ) {
    const { APPLE_PRIVATE_KEY_FILE, APPLE_KEY_ID, APPLE_ISSUER_ID, APPLE_BUNDLE_ID } = config;
    super(APPLE_PRIVATE_KEY_FILE, APPLE_KEY_ID, APPLE_ISSUER_ID, APPLE_BUNDLE_ID, environment);
    this.origin =
      environment === Environment.SANDBOX
        ? 'https://api.storekit-sandbox.apple.com'
        : 'https://api.storekit.apple.com';
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<LibraryResponse> {
    if (Date.now() < this.pausedUntil) throw new APIException(429);
    const url = `${this.origin}${path}?${query.toString()}`;
    const response = await this.network.fetch(url, { method, body, headers });
    if (response.status === 429) {
      // Apple gives a time in milliseconds since 1970, not a number of seconds.
      const retryAt = Number(response.headers.get('retry-after')) || 0;
      this.pausedUntil = Math.min(retryAt, Date.now() + 10 * MINUTE_MS);
    }
    // The library reads only `ok`, `status` and `json()`, which both kinds of response have.
    return response as unknown as LibraryResponse;
  }
}
