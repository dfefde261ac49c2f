import type { StoreFront } from './storeFront';

/** A browser has no App Store or Google Play: plans are bought in the phone apps. */
export const closedStoreFront: StoreFront = {
  store: null,
  managementUrl: null,
  getOfferings: () => Promise.resolve([]),
  buy: () => Promise.resolve('refused'),
  listPurchases: () => Promise.resolve([]),
  refreshPurchases: () => Promise.resolve(),
  onPurchase: () => undefined,
};
