import isEqual from 'fast-deep-equal';

import { hasErrorCode, type ApiErrorCode } from '../../api/ApiError';
import type { ApiSchemas } from '../../api/types';
import type { Product, StorefrontApi } from '../../services/StorefrontApi';
import type { AppContext } from '../../state/thunk';
import { deleteFormDrafts } from '../auth/accountRepository';
import type { ProductFields } from './product';
import { deleteProductCosts, saveProductCost } from './productCostRepository';

interface NewProductTarget {
  productId?: undefined;
  /** The same for every attempt of one draft. */
  idempotencyKey: string;
}

interface StoredProductTarget {
  productId: string;
  /** Values that the server is known to hold. An update omits them, to keep another phone's edits. */
  storedFields?: ProductFields;
}

export interface ProductSubmission {
  target: NewProductTarget | StoredProductTarget;
  fields: ProductFields;
  unitCostPen: string | null;
}

/** Returns the fields that differ from storedFields, or all of them without it. null clears one. */
function getChanges(
  fields: ProductFields,
  storedFields: ProductFields | undefined,
): ApiSchemas['ProductChanges'] {
  const names = Object.keys(fields) as (keyof ProductFields)[];
  return Object.fromEntries(
    names
      .filter((name) => !storedFields || !isEqual(fields[name], storedFields[name]))
      .map((name) => [name, fields[name] ?? null]),
  );
}

/** A repeated idempotencyKey returns the first attempt's product, which lacks later edits. */
async function createProduct(
  api: StorefrontApi,
  fields: ProductFields,
  idempotencyKey: string,
): Promise<Product> {
  const product = await api.createProduct(fields, idempotencyKey);
  const changes = getChanges(fields, product);
  return Object.keys(changes).length === 0 ? product : api.updateProduct(product.id, changes);
}

/** Sends `fields` to the server, and keeps unitCostPen on the device. */
export async function saveProduct(
  { services: { storefrontApi, clock }, db }: AppContext,
  { target, fields, unitCostPen }: ProductSubmission,
): Promise<Product> {
  const product =
    target.productId === undefined
      ? await createProduct(storefrontApi, fields, target.idempotencyKey)
      : await storefrontApi.updateProduct(
          target.productId,
          getChanges(fields, target.storedFields),
        );

  const { id } = product;
  if (unitCostPen === null) await deleteProductCosts(db, [id]);
  else await saveProductCost(db, { id, unitCostPen, updatedAt: clock.now().toISOString() });
  return product;
}

/** A deletion that timed out may have succeeded, in which case its retry fails with missingCode. */
async function awaitDeletion(request: Promise<void>, missingCode: ApiErrorCode): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, missingCode)) throw error;
  }
}

/** Returns productId. */
export async function deleteProduct(
  { services, db }: AppContext,
  productId: string,
): Promise<string> {
  await awaitDeletion(services.storefrontApi.deleteProduct(productId), 'not_found');
  await deleteProductCosts(db, [productId]);
  return productId;
}

export async function deleteStore({ services, db }: AppContext): Promise<void> {
  await awaitDeletion(services.storefrontApi.deleteStore(), 'store_not_found');
  await deleteFormDrafts(db);
}
