import { screen } from '@testing-library/react-native';

import { pressButton } from '../../steps/controls';
import {
  createSellerServices,
  findDashboard,
  renderStoreTab,
  STORE_INPUT,
} from '../../steps/store';

const SUPPORT_EMAIL = 'soporte@example.com';

async function renderSuspendedStore(supportEmail?: string) {
  const services = await createSellerServices();
  const { store } = services.storefrontApi.accounts.findByUsername(STORE_INPUT.username);
  Object.assign(store, { suspended: true, supportEmail });
  await renderStoreTab(services);
  await findDashboard();
  return services;
}

it('tells the owner of a suspended store', async () => {
  await renderSuspendedStore();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Your store is suspended/);
  expect(screen.queryByText('Anyone with the link can see it')).toBeNull();
});

it('offers no contact without a support address', async () => {
  await renderSuspendedStore();

  expect(screen.queryByRole('button', { name: 'Email support' })).toBeNull();
});

it('shows the support address', async () => {
  await renderSuspendedStore(SUPPORT_EMAIL);

  expect(screen.getByRole('alert')).toHaveTextContent(/Write to soporte@example\.com/);
});

it('opens an email to support that names the store', async () => {
  const { device } = await renderSuspendedStore(SUPPORT_EMAIL);

  await pressButton('Email support');

  expect(device.openedUrls).toEqual([
    'mailto:soporte@example.com?subject=Suspended%20store%3A%20%40tecno-sur',
  ]);
});

it('copies the support address when no mail app opens', async () => {
  const { clipboard, device } = await renderSuspendedStore(SUPPORT_EMAIL);
  jest.spyOn(device, 'openUrl').mockRejectedValue(new Error('No Activity found to handle Intent'));

  await pressButton('Email support');

  expect(await screen.findByText(/we copied the address/)).toBeOnTheScreen();
  expect(clipboard.text).toBe(SUPPORT_EMAIL);
});
