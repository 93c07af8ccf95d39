import { hasErrorCode, type ApiErrorCode } from '../../api/ApiError';
import type { Product, StorefrontApi } from '../../services/StorefrontApi';
import type { AppContext } from '../../state/thunk';
import type { ProductFields } from './product';
import { deleteProductCosts, saveProductCost } from './productCostRepository';

export interface ProductSubmission {
  /** Absent for a new product. */
  productId?: string;
  /** The same for every attempt of one editor. */
  idempotencyKey: string;
  fields: ProductFields;
  unitCostPen: string | null;
}

function replaceFields(api: StorefrontApi, id: string, fields: ProductFields): Promise<Product> {
  return api.updateProduct(id, { ...fields, sourceQuoteId: fields.sourceQuoteId ?? null });
}

function hasFields(product: Product, fields: ProductFields): boolean {
  return JSON.stringify({ ...product, ...fields }) === JSON.stringify(product);
}

/** A repeated idempotencyKey returns the first attempt's product, which lacks later edits. */
async function createProduct(
  api: StorefrontApi,
  fields: ProductFields,
  idempotencyKey: string,
): Promise<Product> {
  const product = await api.createProduct(fields, idempotencyKey);
  return hasFields(product, fields) ? product : replaceFields(api, product.id, fields);
}

/** Sends `fields` to the server, and keeps unitCostPen on the device. */
export async function saveProduct(
  { services: { storefrontApi, clock }, db }: AppContext,
  { productId, idempotencyKey, fields, unitCostPen }: ProductSubmission,
): Promise<Product> {
  const product = productId
    ? await replaceFields(storefrontApi, productId, fields)
    : await createProduct(storefrontApi, fields, idempotencyKey);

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

export function deleteStore({ services }: AppContext): Promise<void> {
  return awaitDeletion(services.storefrontApi.deleteStore(), 'store_not_found');
}
