import { createUniqueName } from '../browser/signIn';
import { createStoreInput, expect, expectApiError, test } from './fixtures';

test('normalizes a free username', async ({ seller }) => {
  const username = createUniqueName();

  const actual = await seller.getUsernameAvailability(`@${username.toUpperCase()}`);

  expect(actual).toEqual({ username, available: true, suggestions: [] });
});

for (const [username, reason] of [
  ['ab', 'too_short'],
  ['a'.repeat(31), 'too_long'],
  ['mi_tienda', 'invalid'],
  ['---', 'invalid'],
  ['admin', 'reserved'],
]) {
  test(`reports ${username} as ${reason}`, async ({ seller }) => {
    const actual = await seller.getUsernameAvailability(username);

    expect(actual).toMatchObject({ available: false, reason });
  });
}

test('suggests alternatives to a taken username', async ({ seller, otherSeller }) => {
  const { username } = await otherSeller.saveStore(createStoreInput());

  const actual = await seller.getUsernameAvailability(username);

  expect(actual).toMatchObject({ available: false, reason: 'taken' });
  expect(actual.suggestions).toContain(`${username}-pe`);
});

test('suggests no alternative to a reserved username', async ({ seller }) => {
  const actual = await seller.getUsernameAvailability('sunat');

  expect(actual.suggestions).toEqual([]);
});

test('reports a username as available to its owner', async ({ seller }) => {
  const { username } = await seller.saveStore(createStoreInput());

  expect(await seller.getUsernameAvailability(username)).toMatchObject({ available: true });
});

test('refuses to save a taken username', async ({ seller, otherSeller }) => {
  const input = createStoreInput();
  await otherSeller.saveStore(input);

  await expectApiError(seller.saveStore(input), {
    code: 'username_taken',
    fields: [{ field: 'username', code: 'taken' }],
  });
});

test('changes the username of a store that was never published', async ({ seller }) => {
  const { id } = await seller.saveStore(createStoreInput());
  const username = createUniqueName();

  expect(await seller.saveStore(createStoreInput({ username }))).toMatchObject({ id, username });
});

test('keeps the username locked after the store is unpublished', async ({ seller }) => {
  const input = createStoreInput();
  await seller.saveStore({ ...input, published: true });
  await seller.saveStore({ ...input, published: false });

  await expectApiError(seller.saveStore(createStoreInput()), { code: 'username_locked' });
});

test("holds a deleted store's username for its owner", async ({ seller, otherSeller }) => {
  const { username } = await seller.saveStore(createStoreInput({ published: true }));

  await seller.deleteStore();

  expect(await seller.getUsernameAvailability(username)).toMatchObject({ available: true });
  expect(await otherSeller.getUsernameAvailability(username)).toMatchObject({ reason: 'taken' });
});

test("holds a deleted account's username", async ({ seller, otherSeller }) => {
  const { username } = await seller.saveStore(createStoreInput({ published: true }));

  await seller.deleteAccount();

  expect(await otherSeller.getUsernameAvailability(username)).toMatchObject({ reason: 'taken' });
});
