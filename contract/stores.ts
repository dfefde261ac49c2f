import * as z from 'zod/mini';
import { productIds, type ProductId } from './catalogue';

export const storeIds = ['apple', 'google'] as const;
export const storeIdSchema = z.enum(storeIds);
export type StoreId = z.infer<typeof storeIdSchema>;

/** Google Play allows only lower case in product ids. */
export function storeProductId(store: StoreId, productId: ProductId): string {
  return store === 'google' ? productId.toLowerCase() : productId;
}

/** The catalogue's name for a store's product, if the catalogue has it. */
export function catalogueProductId(store: StoreId, idInStore: string): ProductId | undefined {
  return productIds.find((productId) => storeProductId(store, productId) === idInStore);
}
