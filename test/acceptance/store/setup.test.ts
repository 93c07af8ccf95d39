import { screen } from '@testing-library/react-native';

import { createApiError } from '../../fakes/createApiError';
import { pressButton, pressSwitch, toggleCheckbox, typeInField } from '../../steps/controls';
import {
  createOtherSeller,
  createSignedInServices,
  findDashboard,
  renderStore,
  renderStoreTab,
  STORE_INPUT,
  submitSetup,
} from '../../steps/store';

/** Opens the setup on a server where the username tecno is taken. */
async function renderSetup() {
  const services = await createSignedInServices();
  await createOtherSeller(services).saveStore({ ...STORE_INPUT, username: 'tecno' });
  const app = await renderStoreTab(services);
  await pressButton('Create my store');
  return app;
}

async function openDetails() {
  await pressButton('Store settings');
  await pressButton(/^Store details/);
}

it('acceptance check 11: shows an inline error for a taken username', async () => {
  const { api } = await renderSetup();

  await submitSetup('tecno');

  expect(await screen.findByRole('alert')).toHaveTextContent('That username is taken.');
  expect(await api.getStore()).toBeNull();
});

it('acceptance check 11: shows the public address for a free username', async () => {
  await renderSetup();

  await submitSetup('tecno-sur');

  expect(await screen.findByText('arribo.test/@tecno-sur')).toBeOnTheScreen();
});

it('acceptance check 11: publishes the new store with its visible product', async () => {
  const { api } = await renderSetup();
  await submitSetup();

  await pressButton('Add product');
  await typeInField('Name', 'Reloj');
  await typeInField('Price', '120');
  await pressButton('Add to my store');

  await findDashboard();
  expect(await api.getStore()).toMatchObject({ published: true, contactNumber: '+51987654321' });
  expect(await api.listProducts()).toMatchObject([{ name: 'Reloj', visible: true }]);
});

it('suggests free usernames while a taken one is typed', async () => {
  await renderSetup();
  await typeInField('Username', '@Tecno');

  await pressButton('@tecno-pe');

  expect(await screen.findByText('That username is free.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('tecno-pe');
});

it('checks only the username at which typing pauses', async () => {
  const { api } = await renderSetup();
  const getAvailability = jest.spyOn(api, 'getUsernameAvailability');

  for (const text of ['and', 'ande', 'andes']) await typeInField('Username', text);

  await screen.findByText('That username is free.');
  expect(getAvailability.mock.calls).toEqual([['andes']]);
});

it('keeps the form after a timeout', async () => {
  const { api } = await renderSetup();
  jest.spyOn(api, 'saveStore').mockRejectedValue(createApiError('timeout'));

  await submitSetup();

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The server took too long/);
  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Tecno Sur');
});

it('leaves the username unlocked when publishing is switched off', async () => {
  const { api } = await renderSetup();

  await pressSwitch('Publish it now');
  await submitSetup();

  expect(await findDashboard()).not.toBeChecked();
  expect(await api.getStore()).toMatchObject({ usernameLocked: false });
});

it('saves the logo', async () => {
  const { api } = await renderSetup();

  await pressButton(/^Add your logo/);
  await submitSetup();

  await findDashboard();
  expect(await api.getStore()).toMatchObject({ logoPhotoId: expect.any(String) });
});

it('saves the optional details of the page', async () => {
  const { api } = await renderStore();
  await openDetails();

  await typeInField('Short description', 'Envíos a todo el Perú');
  await typeInField('Libro de Reclamaciones', 'example.com/libro');
  await toggleCheckbox('Yape');
  await pressButton('Save changes');

  await screen.findByRole('button', { name: 'Sign out' });
  expect(await api.getStore()).toMatchObject({
    description: 'Envíos a todo el Perú',
    complaintsBookUrl: 'https://example.com/libro',
    paymentMethods: ['yape'],
    published: true,
  });
});

it('makes the username of a published store read-only', async () => {
  await renderStore();

  await openDetails();

  expect(await screen.findByLabelText('Username')).toHaveProp('readOnly', true);
});

it('deletes the store and its costs after a confirmation', async () => {
  const { api, services } = await renderStore();
  await pressButton(/^Reloj/);
  await typeInField('Cost per unit', '60');
  await pressButton('Save changes');
  await pressButton('Store settings');

  await pressButton('Delete store');
  await pressButton('Yes, delete');

  await screen.findByRole('button', { name: 'Create my store' });
  expect(await api.getStore()).toBeNull();
  expect(await services.database.countRows('productCosts')).toBe(0);
});
