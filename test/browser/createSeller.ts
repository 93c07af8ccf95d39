import type { ApiSchemas } from '../../src/api/types';
import { saveAccountEmail } from '../../src/features/auth/accountRepository';
import { saveProductCost } from '../../src/features/storefront/productCostRepository';
import { createDatabaseFile } from './createDatabaseFile';
import { toPickedImage } from './renderIllustration';
import { publishStore } from './store-page/publishStore';

type SellerProduct = ApiSchemas['ProductInput'] & {
  jpegs?: Buffer[];
  unitCostPen?: string;
};

/** Publishes a store that lists products in order. `app.open(session)` signs in as its owner. */
export async function createSeller(serverUrl: string, products: SellerProduct[] = []) {
  const { api, email, token, ...store } = await publishStore(serverUrl);
  const databasePath = await createDatabaseFile(async (db) => {
    await saveAccountEmail(db, email);
    for (const { jpegs = [], unitCostPen, ...fields } of products.toReversed()) {
      const uploads = jpegs.map((jpeg) => api.uploadPhoto(toPickedImage(jpeg), () => {}));
      const photos = (await Promise.all(uploads)).map(({ id }) => id);
      const { id } = await api.createProduct({ ...fields, photos }, crypto.randomUUID());
      const updatedAt = new Date().toISOString();
      if (unitCostPen) await saveProductCost(db, { id, unitCostPen, updatedAt });
    }
  });
  return { api, email, store, session: { token, databasePath } };
}
