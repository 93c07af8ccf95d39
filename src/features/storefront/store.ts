import type { ApiSchemas } from '../../api/types';
import type { Product, Store } from '../../services/StorefrontApi';

export type StoreInput = ApiSchemas['StoreInput'];

/** A seller's store with its products, newest first. */
export interface Storefront {
  store: Store;
  products: Product[];
}

/** Returns the input that leaves store as it is, since the server clears an omitted setting. */
export function toStoreInput(store: Store): StoreInput {
  return {
    username: store.username,
    name: store.name,
    contactNumber: store.contactNumber,
    description: store.description,
    paymentMethods: store.paymentMethods,
    complaintsBookUrl: store.complaintsBookUrl,
    logoPhotoId: store.logoPhotoId,
  };
}

/** "arribo.example/@tecno-sur" */
export function formatStoreAddress({ url }: Store): string {
  return url.replace(/^https?:\/\//, '');
}
