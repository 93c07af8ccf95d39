import { createUniqueEmail } from '../browser/signIn';
import {
  createSignedInApi,
  createStoreInput,
  expect,
  expectApiError,
  requestCode,
  test,
} from './fixtures';

test('rejects a request without a token', async ({ backend }) => {
  await expectApiError(backend.createApi().getStore(), { code: 'unauthorized' });
});

test('rejects a wrong code', async ({ backend }) => {
  const email = createUniqueEmail();
  const wrongCode = (await requestCode(backend, email)) === '000000' ? '111111' : '000000';

  await expectApiError(backend.createApi().verifySignInCode(email, wrongCode), {
    code: 'invalid_sign_in_code',
  });
});

test('accepts a code once', async ({ backend }) => {
  const api = backend.createApi();
  const email = createUniqueEmail();
  const code = await requestCode(backend, email);
  await api.verifySignInCode(email, code);

  await expectApiError(api.verifySignInCode(email, code), { code: 'invalid_sign_in_code' });
});

test('opens the same account for an email with spaces and upper case', async ({ backend }) => {
  const email = createUniqueEmail();
  const firstSession = await createSignedInApi(backend, email);
  const store = await firstSession.saveStore(createStoreInput());
  const code = await requestCode(backend, email);

  const { token } = await backend.createApi().verifySignInCode(` ${email.toUpperCase()} `, code);

  expect(await backend.createApi(token).getStore()).toEqual(store);
});

test('revokes the token on sign-out', async ({ seller }) => {
  await seller.deleteSession();

  await expectApiError(seller.getStore(), { code: 'unauthorized' });
});

test('deletes the store with the account', async ({ backend }) => {
  const email = createUniqueEmail();
  const firstSession = await createSignedInApi(backend, email);
  await firstSession.saveStore(createStoreInput());

  await firstSession.deleteAccount();

  const secondSession = await createSignedInApi(backend, email);
  expect(await secondSession.getStore()).toBeNull();
});
