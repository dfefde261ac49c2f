import { storeIds, type StoreId } from '../../../contract/stores';
import type { Config } from '../config';
import { ApiError } from '../errors';
import { createAppStore } from './apple/appStore';
import { createPlayStore } from './google/playStore';
import { createNetwork } from './network';

export const storeNames: Record<StoreId, string> = { apple: 'App Store', google: 'Google Play' };

function requireOn<Store>(id: StoreId, store: Store | undefined): Store {
  if (store) return store;
  throw new ApiError('store_off', `This server has no ${storeNames[id]} credentials.`);
}

export function createStores(config: Config) {
  const network = createNetwork(config);
  const apple = config.apple && createAppStore(config.apple, network);
  const google = config.google && createPlayStore(config.google, network);
  return {
    on: storeIds.filter((id) => config[id]),
    apple: () => requireOn('apple', apple),
    google: () => requireOn('google', google),
  };
}
export type Stores = ReturnType<typeof createStores>;
