import { readSignInCode } from '../../dev/serverControls';
import { adaptPhotoTransport } from '../../dev/storefront/adaptPhotoTransport';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createStorefrontApi } from '../../src/api/createStorefrontApi';
import { FakeTextStorage } from '../fakes/FakeTextStorage';

/** Tests share one server, so each needs its own usernames and email addresses. */
export function createUniqueName(prefix = 'seller') {
  return `${prefix}-${crypto.randomUUID().slice(0, 8)}`;
}

export function createUniqueEmail() {
  return `${createUniqueName()}@example.com`;
}

/** Returns the app's own client of the store routes, for use in Node. */
export function createServerApi(serverUrl: string, token?: string) {
  const api = createStorefrontApi(createHttpClient(serverUrl), new FakeTextStorage(token));
  return adaptPhotoTransport(api);
}

/** Signs in through the API with the emailed code. */
export async function signIn(serverUrl: string, email = createUniqueEmail()) {
  const anonymousApi = createServerApi(serverUrl);
  await anonymousApi.requestSignInCode(email, 'es');
  const code = await readSignInCode(serverUrl, email);
  const { token } = await anonymousApi.verifySignInCode(email, code);
  return { api: createServerApi(serverUrl, token), email, token };
}
