import { screen } from '@testing-library/react-native';

import { saveQuotes } from '../../../src/features/quotes/quoteRepository';
import { buildQuote } from '../../builders/quote';
import { buildItem, buildQuoteInput } from '../../builders/quoteInput';
import { createFakeServices } from '../../createFakeServices';
import { createTestDatabase } from '../../createTestDatabase';
import { createApiError } from '../../fakes/createApiError';
import { renderApp } from '../../renderApp';
import { EXEMPT_ORDER, fillFields } from '../../steps/calculator';
import { openTab, pressButton, typeInField } from '../../steps/controls';
import {
  createSellerServices,
  findDashboard,
  renderStore,
  signIn,
  submitSetup,
  WATCH,
} from '../../steps/store';

async function renderWithQuote(services, quote = buildQuote()) {
  await saveQuotes(await createTestDatabase(services.database), [quote]);
  const { restartApp } = await renderApp(services);
  return { api: services.storefrontApi, quote, restartApp };
}

async function sellQuoteItem() {
  await pressButton(/^Reloj deportivo/);
  await pressButton('Reloj deportivo, Sell in my store');
}

async function renderNewProductWithSourceQuote() {
  const items = [buildItem(), buildItem({ productName: 'Mochila', quantity: 4, unitPrice: '10' })];
  const quote = buildQuote({ input: buildQuoteInput({ items }) });
  await renderWithQuote(await createSellerServices({ products: [] }), quote);
  await openTab('Store');
  await pressButton('Add product');
  await pressButton('Take it from a quote');
  await pressButton(/^Reloj deportivo/);
}

it('continues through sign-in and setup to the prefilled editor', async () => {
  await renderWithQuote(createFakeServices());

  await sellQuoteItem();
  await signIn();
  await submitSetup();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Reloj deportivo');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('120.00');
  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Cost per unit')).toHaveDisplayValue('61.25');
  expect(screen.getByLabelText('Margin: 48.96 %')).toBeOnTheScreen();
});

it('returns to the quote and marks the item as listed', async () => {
  const { api, quote } = await renderWithQuote(await createSellerServices({ products: [] }));
  await sellQuoteItem();

  await pressButton('Add to my store');

  expect(await screen.findByText('Already in your store')).toBeOnTheScreen();
  expect(await api.listProducts()).toMatchObject([{ sourceQuoteId: quote.id }]);
});

it('repeats the idempotency key of an unedited item after a restart', async () => {
  const { api, restartApp } = await renderWithQuote(await createSellerServices({ products: [] }));
  const createProduct = jest
    .spyOn(api, 'createProduct')
    .mockRejectedValue(createApiError('timeout'));
  await sellQuoteItem();
  await pressButton('Add to my store');
  await screen.findByText(/^The server took too long/);
  await restartApp();
  await sellQuoteItem();

  await pressButton('Add to my store');

  await screen.findByText(/^The server took too long/);
  const [[, firstKey], [, secondKey]] = createProduct.mock.calls;
  expect(secondKey).toBe(firstKey);
});

it('takes only the cost from the source quote of an existing product', async () => {
  await renderWithQuote(await createSellerServices({ products: [{ ...WATCH, stock: 1 }] }));
  await openTab('Store');
  await pressButton(/^Reloj/);

  await pressButton('Take it from a quote');
  await pressButton(/^Reloj deportivo/);

  expect(await screen.findByDisplayValue('61.25')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('1');
});

it('fills a new product from the chosen item of a source quote', async () => {
  await renderNewProductWithSourceQuote();

  await pressButton('S/ 35.00 · Mochila');

  expect(await screen.findByDisplayValue('35.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mochila');
  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('4');
});

it('replaces the values of an item that was chosen earlier', async () => {
  await renderNewProductWithSourceQuote();
  await pressButton(/· Reloj deportivo$/);

  await pressButton('S/ 35.00 · Mochila');

  await screen.findByDisplayValue('35.00');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mochila');
});

it('keeps the typed name while a quote is calculated from the empty picker', async () => {
  await renderStore({ products: [] });
  await pressButton('Add product');
  await typeInField('Name', 'Mochila');
  await pressButton('Take it from a quote');

  await pressButton('Start a calculation');
  await fillFields(EXEMPT_ORDER);
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Add to my store' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mochila');
});

it('removes a source quote that is no longer on the device', async () => {
  const { api } = await renderStore({
    products: [{ ...WATCH, sourceQuoteId: crypto.randomUUID() }],
  });
  await pressButton(/^Reloj/);
  await screen.findByText('It’s no longer on this phone');

  await pressButton('Remove the source quote');
  await pressButton('Save changes');

  await findDashboard();
  const [product] = await api.listProducts();
  expect(product.sourceQuoteId).toBeUndefined();
});
