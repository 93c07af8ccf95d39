import { screen, userEvent } from '@testing-library/react-native';

import { createApiError } from '../../fakes/createApiError';
import { openTab, pressButton, pressSwitch, typeInField } from '../../steps/controls';
import {
  createSellerServices,
  findDashboard,
  holdNextResponse,
  renderNewProduct,
  renderStore,
  renderStoreTab,
  WATCH,
} from '../../steps/store';

it('lists a new product', async () => {
  await renderNewProduct();

  await pressButton('Add to my store');

  expect(await screen.findByRole('button', { name: /^Mochila/ })).toHaveTextContent(/S\/ 80\.00/);
});

it('saves nothing while a field is invalid', async () => {
  const { api } = await renderNewProduct();

  await typeInField('Price', '1.2.3');
  await pressButton('Add to my store');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an amount like 89.90.');
  expect(await api.listProducts()).toEqual([]);
});

it('makes one product with the latest edits when a create is retried after a timeout', async () => {
  const { api } = await renderNewProduct();
  const { failResponse } = holdNextResponse(api, 'createProduct');
  await pressButton('Add to my store');
  await failResponse(createApiError('timeout'));
  await screen.findByText(/^The server took too long/);

  await typeInField('Price', '95');
  await pressButton('Add to my store');

  await findDashboard();
  expect(await api.listProducts()).toMatchObject([{ name: 'Mochila', pricePen: '95.00' }]);
  expect(screen.getAllByText('Mochila')).toHaveLength(1);
});

it('sends one request for repeated taps on the save button', async () => {
  const { api } = await renderNewProduct();
  const { spy, releaseResponse } = holdNextResponse(api, 'createProduct');
  const updateProduct = jest.spyOn(api, 'updateProduct');
  const saveButton = screen.getByRole('button', { name: 'Add to my store' });

  await userEvent.press(saveButton);
  await userEvent.press(saveButton);
  await releaseResponse();

  await findDashboard();
  expect(spy).toHaveBeenCalledTimes(1);
  expect(updateProduct).not.toHaveBeenCalled();
});

it('never sends the cost', async () => {
  const { api } = await renderNewProduct();
  const spies = [jest.spyOn(api, 'createProduct'), jest.spyOn(api, 'updateProduct')];

  await typeInField('Cost per unit', '43.21');
  await pressButton('Add to my store');
  await pressButton(/^Mochila/);
  await pressButton('Save changes');

  await findDashboard();
  const requests = spies.flatMap((spy) => spy.mock.calls);
  expect(requests).toHaveLength(2);
  expect(JSON.stringify(requests)).not.toMatch(/43\.21|cost/i);
});

it('shows the margin in the list after a restart', async () => {
  const { restartApp } = await renderNewProduct();
  await typeInField('Cost per unit', '60');
  await pressButton('Add to my store');
  await findDashboard();

  await restartApp();
  await openTab('Store');

  expect(await screen.findByText('Margin 25 %')).toBeOnTheScreen();
});

it('leaves IGV out of the margin of an IGV filer', async () => {
  const services = await createSellerServices({ products: [{ name: 'Reloj', pricePen: '118' }] });
  services.settingsStorage.value = JSON.stringify({ taxRegime: 'igvFiler' });
  await renderStoreTab(services);
  await pressButton(/^Reloj/);

  await typeInField('Cost per unit', '60');

  expect(await screen.findByLabelText('Profit per unit: S/ 40.00')).toBeOnTheScreen();
});

it('shows a loss when the cost exceeds the price', async () => {
  await renderNewProduct();

  await typeInField('Cost per unit', '100');

  expect(await screen.findByLabelText('Loss per unit: −S/ 20.00')).toBeOnTheScreen();
});

it('keeps the form when the cost cannot be stored', async () => {
  const { services } = await renderNewProduct();
  services.database.failingStatement = /into "productCosts"/;

  await typeInField('Cost per unit', '60');
  await pressButton('Add to my store');

  expect(await screen.findByRole('alert')).toHaveTextContent(/on your phone/);
  expect(screen.getByLabelText('Cost per unit')).toHaveDisplayValue('60');
});

it('saves a stock of 0 and a hidden state', async () => {
  const { api } = await renderStore();
  await pressButton(/^Reloj/);

  await typeInField('Stock', '0');
  await pressSwitch('Visible in your store');
  await pressButton('Save changes');

  await findDashboard();
  expect(await api.listProducts()).toMatchObject([{ stock: 0, visible: false }]);
});

it('says that a product without a price was saved hidden', async () => {
  await renderNewProduct();

  await typeInField('Price', '');
  await pressButton('Add to my store');

  expect(await screen.findByText(/^Saved as hidden/)).toBeOnTheScreen();
});

it('makes a product visible when it gets its first price', async () => {
  const { api } = await renderStore({ products: [{ ...WATCH, pricePen: '0' }] });
  await pressButton(/^Reloj/);

  await typeInField('Price', '120');
  await pressButton('Save changes');

  await findDashboard();
  expect(await api.listProducts()).toMatchObject([{ visible: true }]);
});

it('keeps the stock that another phone changed while the editor was open', async () => {
  const { api } = await renderStore();
  await pressButton(/^Reloj/);
  await typeInField('Description', 'Sumergible');
  const [{ id }] = await api.listProducts();
  await api.updateProduct(id, { stock: 8 });

  await pressButton('Save changes');

  await findDashboard();
  expect(await api.listProducts()).toMatchObject([{ description: 'Sumergible', stock: 8 }]);
});

it('restores a price that is typed back after an update timed out', async () => {
  const { api } = await renderStore();
  const { failResponse } = holdNextResponse(api, 'updateProduct');
  await pressButton(/^Reloj/);
  await typeInField('Price', '130');
  await pressButton('Save changes');
  await failResponse(createApiError('timeout'));
  await screen.findByText(/^The server took too long/);

  await typeInField('Price', '120');
  await pressButton('Save changes');

  await findDashboard();
  expect(await api.listProducts()).toMatchObject([{ pricePen: '120.00' }]);
});

it('completes a deletion that is retried after a timeout', async () => {
  const { api } = await renderStore();
  const { failResponse } = holdNextResponse(api, 'deleteProduct');
  await pressButton(/^Reloj/);
  await pressButton('Delete product');
  await pressButton('Yes, delete');
  await failResponse(createApiError('timeout'));
  await screen.findByText(/^The server took too long/);

  await pressButton('Yes, delete');

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
});

it('adds a product again, without its photo, after another phone deleted it', async () => {
  const services = await createSellerServices({ products: [] });
  const photo = await services.storefrontApi.uploadPhoto(
    services.imagePicker.result.images[0],
    () => {},
  );
  const { id } = await services.storefrontApi.createProduct(
    { ...WATCH, photos: [photo.id] },
    'key',
  );
  const { api } = await renderStoreTab(services);
  await pressButton(/^Reloj/);
  await api.deleteProduct(id);
  await pressButton('Save changes');
  await screen.findByText(/^This product was deleted on another phone/);

  await pressButton('Add to my store');

  await findDashboard();
  expect(await api.listProducts()).toMatchObject([{ name: 'Reloj', photos: [] }]);
});
