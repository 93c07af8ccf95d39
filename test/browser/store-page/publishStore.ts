import type { ApiSchemas } from '../../../src/api/types';
import { createUniqueName, signIn } from '../signIn';

/** Publishes a new seller's store through the API. Its WhatsApp number is 51987654321. */
export async function publishStore(
  serverUrl: string,
  overrides: Partial<ApiSchemas['StoreInput']> = {},
) {
  const { api, email, token } = await signIn(serverUrl);
  const settings = {
    username: createUniqueName('tecno'),
    name: 'Tecno Sur',
    contactNumber: '987654321',
    published: true,
    ...overrides,
  };
  const store = await api.saveStore(settings);

  return {
    ...store,
    api,
    email,
    token,
    updateSettings: (changes: Partial<ApiSchemas['StoreInput']>) =>
      api.saveStore(Object.assign(settings, changes)),
    /** Creates a product at S/ 89.00 with 10 in stock, unless fields says otherwise. */
    async addProduct(name: string, fields: Partial<ApiSchemas['ProductInput']> = {}) {
      const input = { name, pricePen: '89', stock: 10, ...fields };
      const { id } = await api.createProduct(input, crypto.randomUUID());
      return { id, url: `${store.url}/products/${id}` };
    },
  };
}

export type PublishedStore = Awaited<ReturnType<typeof publishStore>>;
