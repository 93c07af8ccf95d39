import { createStoreInput, expect, expectApiError, ONE_PIXEL_IMAGE, test } from './fixtures';

test('has no store for a new account', async ({ seller }) => {
  expect(await seller.getStore()).toBeNull();
  await expectApiError(seller.listProducts(), { code: 'store_not_found' });
});

test('creates an unpublished store at its username', async ({ seller }) => {
  const input = createStoreInput();

  await seller.saveStore(input);

  expect(await seller.getStore()).toEqual({
    ...input,
    id: expect.any(String),
    ownerId: expect.any(String),
    initials: 'IL',
    description: '',
    paymentMethods: [],
    published: false,
    usernameLocked: false,
    suspended: false,
    url: expect.stringMatching(`/@${input.username}$`),
  });
});

test('normalizes the name, the contact number and the payment methods', async ({ seller }) => {
  const store = await seller.saveStore(
    createStoreInput({
      name: ' Mi Tienda ',
      contactNumber: '987 654 321',
      paymentMethods: ['cash', 'yape'],
    }),
  );

  expect(store).toMatchObject({
    name: 'Mi Tienda',
    contactNumber: '+51987654321',
    paymentMethods: ['yape', 'cash'],
  });
});

test('returns the initials of a name in a non-Latin script', async ({ seller }) => {
  const store = await seller.saveStore(createStoreInput({ name: 'мир техники' }));

  expect(store.initials).toBe('МТ');
});

for (const [field, value, code] of [
  ['username', 'admin', 'reserved'],
  ['name', '  ', 'required'],
  ['contactNumber', '123', 'invalid'],
  ['complaintsBookUrl', 'http://example.com/libro', 'invalid'],
]) {
  test(`rejects ${field} "${value}" as ${code}`, async ({ seller }) => {
    const request = seller.saveStore(createStoreInput({ [field]: value }));

    await expectApiError(request, { code: 'invalid_request', fields: [{ field, code }] });
  });
}

test('clears absent fields on save, except published', async ({ seller }) => {
  const input = createStoreInput();
  await seller.saveStore({ ...input, description: 'Envíos a todo el Perú', published: true });

  expect(await seller.saveStore(input)).toMatchObject({ description: '', published: true });
});

test('takes an uploaded photo as the logo', async ({ seller }) => {
  const photo = await seller.uploadPhoto(ONE_PIXEL_IMAGE, () => {});

  const store = await seller.saveStore(createStoreInput({ logoPhotoId: photo.id }));

  expect(store.logoUri).toContain(`/photos/${photo.id}/thumbnail`);
});

test('deletes the products with the store', async ({ seller }) => {
  await seller.saveStore(createStoreInput());
  await seller.createProduct({ name: 'Audífonos', pricePen: '120' }, 'key');

  await seller.deleteStore();

  await seller.saveStore(createStoreInput());
  expect(await seller.listProducts()).toEqual([]);
});
