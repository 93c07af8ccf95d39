import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiError } from '../../fakes/createApiError';
import { pressButton, pressSwitch, typeInField } from '../../steps/controls';
import {
  createSellerServices,
  findDashboard,
  holdNextResponse,
  renderStore,
  renderStoreTab,
  WATCH,
} from '../../steps/store';
import { advanceTimers } from '../../steps/timers';

const STORE_URL = 'https://arribo.test/@tecno-sur';

async function decreaseStock(tapCount = 1) {
  for (let tap = 0; tap < tapCount; tap += 1)
    await pressButton('Subtract 1 from the stock of Reloj');
}

function buildProducts(length: number) {
  return Array.from({ length }, (_, index) => ({ ...WATCH, name: `Producto ${index}` }));
}

it('copies the address', async () => {
  const { services } = await renderStore();

  await pressButton('Copy link');

  expect(services.clipboard.text).toBe(STORE_URL);
});

it('shares the address', async () => {
  const { services } = await renderStore();

  await pressButton('Share');

  expect(services.share.sharedTexts).toEqual([expect.stringContaining(STORE_URL)]);
});

it('keeps the optional details when unpublishing', async () => {
  const details = {
    description: 'Envíos',
    paymentMethods: ['yape'],
    complaintsBookUrl: 'https://example.com',
  };
  const { api } = await renderStore({ store: details });

  await pressSwitch('Store published');

  expect(await screen.findByText('Your link shows “Store unavailable”')).toBeOnTheScreen();
  expect(await api.getStore()).toMatchObject({ ...details, published: false });
});

it('reverts the publish toggle when the request fails', async () => {
  const { api } = await renderStore();
  jest.spyOn(api, 'saveStore').mockRejectedValue(createApiError('network'));

  await pressSwitch('Store published');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Your store is still published/);
  expect(await findDashboard()).toBeChecked();
});

it('shows no error when the server applied a publish toggle that timed out', async () => {
  const { api } = await renderStore();
  const { failResponse } = holdNextResponse(api, 'saveStore');

  await pressSwitch('Store published');
  await failResponse(createApiError('timeout'));
  await advanceTimers(100);

  expect(await findDashboard()).not.toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('counts every tap on minus and merges those made during a request', async () => {
  const { api } = await renderStore();
  const { spy, releaseResponse } = holdNextResponse(api, 'updateProduct');

  await decreaseStock(4);
  await screen.findByText('6 in stock');
  await releaseResponse();

  expect(spy.mock.calls.map(([, changes]) => changes)).toEqual([{ stock: 9 }, { stock: 6 }]);
});

it('stops the stock at 0', async () => {
  const { api } = await renderStore({ products: [{ ...WATCH, stock: 1 }] });

  await decreaseStock(2);

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(await api.listProducts()).toMatchObject([{ stock: 0 }]);
});

it('shows the long message of a failed change for more than 5 seconds', async () => {
  const { api } = await renderStore();
  jest.spyOn(api, 'updateProduct').mockRejectedValue(createApiError('network'));
  await decreaseStock();

  await advanceTimers(5000);

  expect(screen.getByText(/^The change to Reloj wasn’t saved/)).toBeOnTheScreen();
});

it('reverts the stock when the request fails', async () => {
  const { api } = await renderStore();
  jest.spyOn(api, 'updateProduct').mockRejectedValue(createApiError('network'));

  await decreaseStock();

  expect(await screen.findByText(/^The change to Reloj wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText('10 in stock')).toBeOnTheScreen();
});

it('keeps a new stock when an earlier refresh responds after it', async () => {
  const { api, services } = await renderStore();
  const { spy, releaseResponse } = holdNextResponse(api, 'listProducts');
  await act(async () => services.appLifecycle.setForeground(false));
  await act(async () => services.appLifecycle.setForeground(true));

  await decreaseStock();
  await releaseResponse();
  await advanceTimers(100);

  expect(spy).toHaveBeenCalledTimes(1);
  expect(screen.getByText('9 in stock')).toBeOnTheScreen();
});

it('saves the last of several fast taps on a toggle', async () => {
  const { api } = await renderStore();
  const { releaseResponse } = holdNextResponse(api, 'updateProduct');

  for (let tap = 0; tap < 4; tap += 1) await pressSwitch('Show Reloj');
  await releaseResponse();

  expect(await screen.findByRole('switch', { name: 'Show Reloj' })).toBeChecked();
  expect(await api.listProducts()).toMatchObject([{ visible: true }]);
});

it('disables the toggle of a product without a price', async () => {
  await renderStore({ products: [{ ...WATCH, pricePen: '0' }] });

  expect(await screen.findByRole('switch', { name: 'Show Reloj' })).toBeDisabled();
});

it('renders only the first rows of 500 products', async () => {
  await renderStore({ products: buildProducts(500) });

  expect((await screen.findAllByText(/^Producto \d+$/)).length).toBeLessThan(30);
});

it('says that a store is full before anything is typed', async () => {
  await renderStore({ products: buildProducts(500) });

  await pressButton('Add');

  expect(await screen.findByText('Your store is full')).toBeOnTheScreen();
});

it('searches names ignoring case, accents and word order', async () => {
  await renderStore({ products: [{ ...WATCH, name: 'Lámpara LED' }, ...buildProducts(5)] });

  await typeInField('Search your products', 'led LAMPARA');

  expect(await screen.findByText('Lámpara LED')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^Producto \d+$/)).toEqual([]);
});

it('hides the cards above the search field when it is focused', async () => {
  await renderStore({ products: buildProducts(6) });

  await fireEvent(screen.getByLabelText('Search your products'), 'focus');

  expect(screen.queryByRole('switch', { name: 'Store published' })).toBeNull();
});

it('ends the search on Cancel', async () => {
  await renderStore({ products: buildProducts(6) });
  await typeInField('Search your products', 'bicicleta');

  await pressButton('Cancel');

  await findDashboard();
  expect(screen.getByLabelText('Search your products')).toHaveDisplayValue('');
});

it('shows the initials of a name in a non-Latin script', async () => {
  await renderStore({ store: { name: 'Мир Техники' } });

  expect(screen.getByText('МТ', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('loads the store again after a failure', async () => {
  const services = await createSellerServices();
  jest.spyOn(services.storefrontApi, 'getStore').mockRejectedValueOnce(createApiError('timeout'));
  await renderStoreTab(services);

  await pressButton('Try again');

  expect(await findDashboard()).toBeChecked();
});
