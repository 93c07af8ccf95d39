import Big from 'big.js';

import type { ApiSchemas } from '../../src/api/types';
import type { Product } from '../../src/services/StorefrontApi';
import { createFieldError } from './createFieldError';
import type { Account } from './InMemoryAccounts';
import { getOwnedPhotoId } from './ownership';

export function createEmptyProduct(storeId: string): Product {
  return {
    id: crypto.randomUUID(),
    storeId,
    name: '',
    description: '',
    pricePen: '0',
    stock: 0,
    photos: [],
    visible: false,
  };
}

/** Returns product with changes applied, or throws the server's error for the result. */
export function applyProductChanges(
  product: Product,
  changes: ApiSchemas['ProductChanges'],
  owner: Account,
): Product {
  const {
    name = product.name,
    description = product.description,
    pricePen = product.pricePen,
    stock = product.stock,
    photos = product.photos,
    visible = product.visible,
    sourceQuoteId = product.sourceQuoteId,
  } = changes;

  if (name.trim() === '') throw createFieldError('name', 'required');
  if (stock < 0) throw createFieldError('stock', 'out_of_range');
  if (visible && Big(pricePen).eq(0)) throw createFieldError('pricePen', 'price_required');

  return {
    ...product,
    name: name.trim(),
    description: description.trim(),
    pricePen: Big(pricePen).toFixed(2),
    stock,
    photos: photos.map((id) => getOwnedPhotoId(owner, id)),
    visible,
    sourceQuoteId: sourceQuoteId ?? undefined,
  };
}
