import { readSignInCode } from '../../dev/serverControls';
import { InMemoryAccounts } from '../../dev/storefront/InMemoryAccounts';
import { InMemoryStorefrontApi } from '../../dev/storefront/InMemoryStorefrontApi';
import { TEST_SIGN_IN_CODE } from '../../dev/storefront/testLogin';
import type { StorefrontApi } from '../../src/services/StorefrontApi';
import { test as base, expect } from '../browser/fixtures';
import { createServerApi, createUniqueEmail, createUniqueName } from '../browser/signIn';
import { FakeTextStorage } from '../fakes/FakeTextStorage';

interface Backend {
  createApi(token?: string): StorefrontApi;
  readSignInCode(email: string): Promise<string>;
}

interface Fixtures {
  /** Set by the project in playwright.config.ts. */
  implementation: 'in-memory' | 'server';
  backend: Backend;
  /** Two signed-in accounts that have no store. */
  seller: StorefrontApi;
  otherSeller: StorefrontApi;
}

export const ONE_PIXEL_IMAGE = {
  uri: 'data:image/gif;base64,R0lGODlhAQABAIAAAP///wAAACwAAAAAAQABAAACAkQBADs=',
  name: 'photo.gif',
  type: 'image/gif',
};

export function createStoreInput(overrides = {}) {
  return {
    username: createUniqueName(),
    name: 'Importa Lima',
    contactNumber: '+51987654321',
    ...overrides,
  };
}

export async function expectApiError(request: Promise<unknown>, expectedBody: object) {
  const actualBody = await request.then(
    () => 'no error',
    (error) => error.body ?? error,
  );
  expect(actualBody).toEqual(expect.objectContaining(expectedBody));
}

function createInMemoryBackend(): Backend {
  const accounts = new InMemoryAccounts();
  return {
    createApi: (token) => new InMemoryStorefrontApi(new FakeTextStorage(token), accounts),
    readSignInCode: async () => TEST_SIGN_IN_CODE,
  };
}

function createServerBackend(serverUrl: string): Backend {
  return {
    createApi: (token) => createServerApi(serverUrl, token),
    readSignInCode: (email) => readSignInCode(serverUrl, email),
  };
}

export async function requestCode(backend: Backend, email: string) {
  await backend.createApi().requestSignInCode(email, 'es');
  return backend.readSignInCode(email);
}

export async function createSignedInApi(backend: Backend, email = createUniqueEmail()) {
  const code = await requestCode(backend, email);
  const { token } = await backend.createApi().verifySignInCode(email, code);
  return backend.createApi(token);
}

export const test = base.extend<Fixtures>({
  implementation: ['server', { option: true }],
  backend: ({ implementation, serverUrl }, use) =>
    use(implementation === 'server' ? createServerBackend(serverUrl) : createInMemoryBackend()),
  seller: async ({ backend }, use) => use(await createSignedInApi(backend)),
  otherSeller: async ({ backend }, use) => use(await createSignedInApi(backend)),
});

export { expect };
