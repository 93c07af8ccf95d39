import { act, screen } from '@testing-library/react-native';

import { createApiError } from '../../fakes/createApiError';
import { openTab, pressButton, typeInField } from '../../steps/controls';
import {
  createOtherSeller,
  createSellerServices,
  findDashboard,
  holdNextResponse,
  renderStore,
  renderStoreTab,
  SELLER_EMAIL,
  signIn,
  signOut,
  STORE_INPUT,
} from '../../steps/store';

const OTHER_EMAIL = 'otra@example.com';

function createOtherStore(services) {
  return createOtherSeller(services, OTHER_EMAIL).saveStore({
    ...STORE_INPUT,
    username: 'andes',
    name: 'Andes',
  });
}

it('starts the app when the keychain cannot be read', async () => {
  const { services, restartApp } = await renderStore();
  jest.spyOn(services.tokenStorage, 'read').mockRejectedValue(new Error('keystore is locked'));

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Calculate' })).toBeOnTheScreen();
});

it('keeps the session across a restart', async () => {
  const { restartApp } = await renderStore();

  await restartApp();
  await openTab('Store');

  expect(await findDashboard()).toBeChecked();
});

it('revokes the session at sign-out', async () => {
  const { api, services } = await renderStore();
  const token = services.tokenStorage.value;

  await signOut();

  expect(api.accounts.findByToken(token)).toBeUndefined();
});

it('deletes the token and the email at a sign-out while offline', async () => {
  const { api, services } = await renderStore();
  jest.spyOn(api, 'deleteSession').mockRejectedValue(createApiError('network'));

  await signOut();

  expect(services.tokenStorage.value).toBeNull();
  expect(await services.database.countRows('account')).toBe(0);
});

it('shows nothing of the former account while the next one loads', async () => {
  const { api, services } = await renderStore();
  await createOtherStore(services);
  await signOut();
  const { releaseResponse } = holdNextResponse(api, 'getStore');

  await pressButton('I already have a store');
  await signIn(OTHER_EMAIL);

  await screen.findByRole('progressbar');
  expect(screen.queryByText(/Tecno Sur|Reloj/, { includeHiddenElements: true })).toBeNull();
  await releaseResponse();
  expect(await screen.findByText('arribo.test/@andes')).toBeOnTheScreen();
});

it('offers the stored email when the session expired between two launches', async () => {
  const services = await createSellerServices();
  await services.storefrontApi.deleteSession();
  await renderStoreTab(services);

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(SELLER_EMAIL);
});

it('returns to the form with its text after signing in again', async () => {
  const { api } = await renderStore({ products: [] });
  await pressButton('Add product');
  await typeInField('Name', 'Mochila');
  await api.deleteSession();

  await pressButton('Add to my store');
  await signIn();
  await screen.findByText(/^You’re signed in again/);
  await pressButton('Add to my store');

  await findDashboard();
  expect(await api.listProducts()).toMatchObject([{ name: 'Mochila' }]);
});

it('replaces an open form with the details of another account that signs in', async () => {
  const { api, services } = await renderStore();
  await createOtherStore(services);
  await pressButton('Store settings');
  await pressButton(/^Store details/);
  await typeInField('Store name', 'Tecno Norte');
  await api.deleteSession();

  await pressButton('Save changes');
  await signIn(OTHER_EMAIL);

  expect(await screen.findByLabelText('Store name')).toHaveDisplayValue('Andes');
});

it('deletes the account after a confirmation', async () => {
  const { api, services } = await renderStore();
  await pressButton('Store settings');

  await pressButton('Delete account');
  await pressButton('Yes, delete');

  await screen.findByText('Sell what you import');
  expect(api.accounts.findByUsername(STORE_INPUT.username)).toBeUndefined();
  expect(services.tokenStorage.value).toBeNull();
});

it('stays signed in when the account could not be deleted', async () => {
  const { api, services } = await renderStore();
  jest.spyOn(api, 'deleteAccount').mockRejectedValue(createApiError('network'));
  await pressButton('Store settings');

  await pressButton('Delete account');
  await pressButton('Yes, delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^We couldn’t connect/);
  expect(services.tokenStorage.value).not.toBeNull();
});

describe('after a failed request to delete the account', () => {
  async function submitFailingDeletion() {
    await pressButton('Store settings');
    await pressButton('Delete account');
    await pressButton('Yes, delete');
    await screen.findByRole('alert');
  }

  async function renderLostResponse() {
    const app = await renderStore();
    const deleteAccount = app.api.deleteAccount.bind(app.api);
    jest.spyOn(app.api, 'deleteAccount').mockImplementationOnce(async () => {
      await deleteAccount();
      throw createApiError('timeout');
    });
    await submitFailingDeletion();
    return app;
  }

  async function returnToApp({ appLifecycle }) {
    await act(async () => appLifecycle.setForeground(false));
    await act(async () => appLifecycle.setForeground(true));
  }

  it('completes the deletion on a retry when only the response was lost', async () => {
    const { services } = await renderLostResponse();

    await pressButton('Yes, delete');

    await screen.findByText('Sell what you import');
    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(services.tokenStorage.value).toBeNull();
  });

  it('completes the deletion on a refresh when only the response was lost', async () => {
    const { services } = await renderLostResponse();

    await returnToApp(services);

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  });

  it('reports a later expiry of an account that was not deleted', async () => {
    const { api, services } = await renderStore();
    jest.spyOn(api, 'deleteAccount').mockRejectedValue(createApiError('timeout'));
    await submitFailingDeletion();
    await returnToApp(services);
    await api.deleteSession();

    await returnToApp(services);

    expect(await screen.findByText('Your session has expired')).toBeOnTheScreen();
  });

  it('reports an expiry that came before an offline attempt', async () => {
    const { api } = await renderStore();
    await api.deleteSession();
    jest.spyOn(api, 'getStore').mockRejectedValueOnce(createApiError('network'));
    jest.spyOn(api, 'deleteAccount').mockRejectedValueOnce(createApiError('network'));
    await submitFailingDeletion();

    await pressButton('Yes, delete');

    expect(await screen.findByText('Your session has expired')).toBeOnTheScreen();
  });
});
