import { normalizeSearchText } from '../../lib/text/normalizeSearchText';
import type { Product } from '../../services/StorefrontApi';

export const MAX_PRODUCT_COUNT = 500;
export const MAX_PHOTO_COUNT = 5;

/** What the editor sends to the server. The cost is not part of it. */
export type ProductFields = Omit<Product, 'id' | 'storeId'>;

/** A product without a price cannot be visible. */
export function hasPrice(pricePen: string): boolean {
  return Number(pricePen) > 0;
}

/** Returns the products whose name contains every word of `search`, in any order. */
export function searchProducts(products: Product[], search: string): Product[] {
  const words = normalizeSearchText(search).split(' ').filter(Boolean);
  if (words.length === 0) return products;
  return products.filter((product) => {
    const name = normalizeSearchText(product.name);
    return words.every((word) => name.includes(word));
  });
}
