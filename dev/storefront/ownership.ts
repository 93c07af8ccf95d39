import { ApiError } from '../../src/api/ApiError';
import type { Product, Store } from '../../src/services/StorefrontApi';
import type { Account } from './InMemoryAccounts';

export function getOwnedStore({ id, store }: Account): Store {
  if (store) return store;
  throw new ApiError({ code: 'store_not_found', message: `account ${id} has no store` });
}

export function getOwnedProduct({ products }: Account, id: string): Product {
  const product = products.find((candidate) => candidate.id === id);
  if (product) return product;
  throw new ApiError({ code: 'not_found', message: `product ${id} not found` });
}

export function getOwnedPhotoId({ photoIds }: Account, id: string): string {
  if (photoIds.has(id)) return id;
  throw new ApiError({ code: 'not_found', message: `photo ${id} not found` });
}
