import type { Db } from '../../database/schema';
import type { ProductCostRow } from '../../database/tables/productCosts';

/** Returns the unit costs in soles by product id. */
export async function listProductCosts(db: Db): Promise<Record<string, string>> {
  const rows = await db.selectFrom('productCosts').select(['id', 'unitCostPen']).execute();
  return Object.fromEntries(rows.map(({ id, unitCostPen }) => [id, unitCostPen]));
}

export async function saveProductCost(db: Db, row: ProductCostRow): Promise<void> {
  await db.replaceInto('productCosts').values(row).execute();
}

export async function deleteProductCosts(db: Db, productIds: string[]): Promise<void> {
  await db.deleteFrom('productCosts').where('id', 'in', productIds).execute();
}
