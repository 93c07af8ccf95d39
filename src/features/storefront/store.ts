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

const CONNECTING_WORDS = ['y', 'e', 'de', 'del', 'el', 'la', 'los', 'las'];
const LETTER_OR_DIGIT = /[0-9A-ZÀ-ÖØ-Þ]/;

/** "TS" for "Tecno del Sur", as on the public page. Empty if name has no Latin letter or digit. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .filter((word) => !CONNECTING_WORDS.includes(word))
    .map((word) => LETTER_OR_DIGIT.exec(word.toUpperCase())?.[0] ?? '')
    .join('')
    .slice(0, 2);
}
