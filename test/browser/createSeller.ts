import type { ApiSchemas } from '../../src/api/types';
import { saveAccountEmail } from '../../src/features/auth/accountRepository';
import { writeFormDraft, type FormDraft } from '../../src/features/storefront/formDraftRepository';
import { saveProductCost } from '../../src/features/storefront/productCostRepository';
import { createDatabaseFile } from './createDatabaseFile';
import { toPickedImage } from './renderIllustration';
import { publishStore } from './store-page/publishStore';

type SellerProduct = ApiSchemas['ProductInput'] & {
  jpegs?: Buffer[];
  unitCostPen?: string;
  draft?: FormDraft;
};

/** Publishes a store that lists products in order. `app.open(session)` signs in as its owner. */
export async function createSeller(
  serverUrl: string,
  products: SellerProduct[] = [],
  storeOverrides: Partial<ApiSchemas['StoreInput']> = {},
) {
  const { api, email, token, ...store } = await publishStore(serverUrl, storeOverrides);
  const databasePath = await createDatabaseFile(async (db) => {
    await saveAccountEmail(db, email);
    for (const { jpegs = [], unitCostPen, draft, ...fields } of products.toReversed()) {
      const uploads = jpegs.map((jpeg) => api.uploadPhoto(toPickedImage(jpeg), () => {}));
      const photos = (await Promise.all(uploads)).map(({ id }) => id);
      const { id } = await api.createProduct({ ...fields, photos }, crypto.randomUUID());
      const updatedAt = new Date().toISOString();
      if (unitCostPen) await saveProductCost(db, { id, unitCostPen, updatedAt });
      if (draft) await writeFormDraft(db, { email, key: `product:${id}` }, draft);
    }
  });
  return { api, email, store, session: { token, databasePath } };
}
