import { createStoreInput, expect, expectApiError, ONE_PIXEL_IMAGE, test } from './fixtures';

function createProduct(api, overrides = {}, idempotencyKey = crypto.randomUUID()) {
  return api.createProduct({ name: 'Audífonos', pricePen: '120', ...overrides }, idempotencyKey);
}

test.beforeEach(async ({ seller }) => {
  await seller.saveStore(createStoreInput());
});

test('creates a visible product with defaults and a price of two decimals', async ({ seller }) => {
  expect(await createProduct(seller)).toEqual({
    id: expect.any(String),
    storeId: expect.any(String),
    name: 'Audífonos',
    description: '',
    pricePen: '120.00',
    stock: 0,
    photos: [],
    visible: true,
  });
});

test('hides a new product whose price is 0', async ({ seller }) => {
  expect(await createProduct(seller, { pricePen: '0' })).toMatchObject({ visible: false });
});

test('lists the newest product first', async ({ seller }) => {
  const first = await createProduct(seller);
  const second = await createProduct(seller);

  expect(await seller.listProducts()).toEqual([second, first]);
});

test('creates one product for a repeated idempotency key', async ({ seller }) => {
  const product = await createProduct(seller, {}, 'key');

  expect(await createProduct(seller, { name: 'Parlante' }, 'key')).toEqual(product);
  expect(await seller.listProducts()).toEqual([product]);
});

test('stores false and 0, and keeps the fields that an update omits', async ({ seller }) => {
  const product = await createProduct(seller, { description: 'Con estuche', stock: 5 });

  await seller.updateProduct(product.id, { stock: 0, visible: false });

  expect(await seller.listProducts()).toEqual([{ ...product, stock: 0, visible: false }]);
});

test('returns the product for an update without changes', async ({ seller }) => {
  const product = await createProduct(seller);

  expect(await seller.updateProduct(product.id, {})).toEqual(product);
});

test('clears sourceQuoteId with null', async ({ seller }) => {
  const { id } = await createProduct(seller, { sourceQuoteId: crypto.randomUUID() });

  const product = await seller.updateProduct(id, { sourceQuoteId: null });

  expect(product.sourceQuoteId).toBeUndefined();
});

for (const [field, value, code] of [
  ['name', '  ', 'required'],
  ['stock', -1, 'out_of_range'],
  ['pricePen', '0', 'price_required'],
]) {
  test(`rejects ${field} "${value}" on a visible product as ${code}`, async ({ seller }) => {
    const { id } = await createProduct(seller);

    const request = seller.updateProduct(id, { [field]: value });

    await expectApiError(request, { code: 'invalid_request', fields: [{ field, code }] });
  });
}

test('keeps photos in the given order', async ({ seller }) => {
  const first = await seller.uploadPhoto(ONE_PIXEL_IMAGE, () => {});
  const second = await seller.uploadPhoto(ONE_PIXEL_IMAGE, () => {});

  await createProduct(seller, { photos: [second.id, first.id] });

  expect(await seller.listProducts()).toMatchObject([{ photos: [second.id, first.id] }]);
});

test("refuses another account's photo", async ({ seller, otherSeller }) => {
  const photo = await otherSeller.uploadPhoto(ONE_PIXEL_IMAGE, () => {});

  await expectApiError(createProduct(seller, { photos: [photo.id] }), { code: 'not_found' });
});

test("refuses to change or delete another account's product", async ({ seller, otherSeller }) => {
  const { id } = await createProduct(seller);
  await otherSeller.saveStore(createStoreInput());

  await expectApiError(otherSeller.updateProduct(id, { stock: 1 }), { code: 'not_found' });
  await expectApiError(otherSeller.deleteProduct(id), { code: 'not_found' });
});

test('deletes a product', async ({ seller }) => {
  const { id } = await createProduct(seller);

  await seller.deleteProduct(id);

  expect(await seller.listProducts()).toEqual([]);
});
