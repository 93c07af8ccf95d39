import { act, screen } from '@testing-library/react-native';

import { InMemoryStorefrontApi } from '../../dev/storefront/InMemoryStorefrontApi';
import { TEST_SIGN_IN_CODE } from '../../dev/storefront/testLogin';
import { saveAccountEmail } from '../../src/features/auth/accountRepository';
import { createFakeServices } from '../createFakeServices';
import { createTestDatabase } from '../createTestDatabase';
import { FakeTextStorage } from '../fakes/FakeTextStorage';
import { renderApp } from '../renderApp';
import { openTab, pressButton, typeInField } from './controls';

export const SELLER_EMAIL = 'ventas@example.com';
export const STORE_INPUT = {
  username: 'tecno-sur',
  name: 'Tecno Sur',
  contactNumber: '987654321',
  published: true,
};
export const WATCH = { name: 'Reloj', pricePen: '120', stock: 10 };

export async function createSignedInServices() {
  const services = createFakeServices();
  services.tokenStorage.value = services.storefrontApi.accounts.createSession(SELLER_EMAIL);
  await saveAccountEmail(await createTestDatabase(services.database), SELLER_EMAIL);
  return services;
}

export async function createSellerServices({ store = {}, products = [WATCH] } = {}) {
  const services = await createSignedInServices();
  await services.storefrontApi.saveStore({ ...STORE_INPUT, ...store });
  for (const product of products) await services.storefrontApi.createProduct(product, product.name);
  return services;
}

/** Returns the API of another account on the same server. */
export function createOtherSeller({ storefrontApi: { accounts } }, email = 'otra@example.com') {
  return new InMemoryStorefrontApi(new FakeTextStorage(accounts.createSession(email)), accounts);
}

export async function renderStoreTab(services = createFakeServices()) {
  const app = await renderApp(services);
  await openTab('Store');
  return { ...app, api: services.storefrontApi };
}

/** Opens the Store tab of a seller, who by default has one product: WATCH. */
export async function renderStore(options = {}) {
  const app = await renderStoreTab(await createSellerServices(options));
  await findDashboard();
  return app;
}

export async function renderNewProduct() {
  const app = await renderStore({ products: [] });
  await pressButton('Add product');
  await typeInField('Name', 'Mochila');
  await typeInField('Price', '80');
  return app;
}

export function findDashboard() {
  return screen.findByRole('switch', { name: 'Store published' });
}

export async function requestCode(email = SELLER_EMAIL) {
  await typeInField('Email', email);
  await pressButton('Send code');
}

export async function signIn(email = SELLER_EMAIL) {
  await requestCode(email);
  await typeInField('6-digit code', TEST_SIGN_IN_CODE);
}

export async function signOut() {
  await pressButton('Store settings');
  await pressButton('Sign out');
  await screen.findByText('Sell what you import');
}

export async function submitSetup(username = STORE_INPUT.username) {
  await typeInField('Store name', STORE_INPUT.name);
  await typeInField('Username', username);
  await typeInField('WhatsApp', '987 654 321');
  await pressButton('Create store');
}

/** Lets the next call of api[method] reach the server, and holds its response until released. */
export function holdNextResponse(api, method: string) {
  const sendRequest = api[method].bind(api);
  const { promise, resolve, reject } = Promise.withResolvers();
  const spy = jest.spyOn(api, method).mockImplementationOnce(async (...args) => {
    const response = await sendRequest(...args);
    await promise;
    return response;
  });
  return {
    spy,
    releaseResponse: () => act(async () => resolve(undefined)),
    failResponse: (error) => act(async () => reject(error)),
  };
}
