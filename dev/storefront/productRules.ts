import Big from 'big.js';

import { ApiError } from '../../src/api/ApiError';
import type { ApiSchemas } from '../../src/api/types';
import type { Product } from '../../src/services/StorefrontApi';
import { createFieldError } from './createFieldError';
import type { Account } from './InMemoryAccounts';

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

export function getOwnedProduct(owner: Account, id: string): Product {
  const product = owner.products.find((candidate) => candidate.id === id);
  if (!product) throw new ApiError({ code: 'not_found', message: `product ${id} not found` });
  return product;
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
  if (visible && Big(pricePen).eq(0)) throw createFieldError('visible', 'price_required');
  const unknownPhotoId = photos.find((id) => !owner.photoUriById.has(id));
  if (unknownPhotoId) {
    throw new ApiError({ code: 'not_found', message: `photo ${unknownPhotoId} not found` });
  }

  return {
    ...product,
    name: name.trim(),
    description,
    pricePen: Big(pricePen).toFixed(2),
    stock,
    photos,
    visible,
    sourceQuoteId: sourceQuoteId ?? undefined,
  };
}
