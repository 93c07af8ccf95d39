import { screen } from '@testing-library/react-native';

import { buildOffer } from '../../../../../test/builders/quote';
import { buildItem } from '../../../../../test/builders/quoteInput';
import { createFakeServices } from '../../../../../test/createFakeServices';
import { pressButton, toggleCheckbox } from '../../../../../test/steps/controls';
import { openHistory, openQuote, renderWithQuotes } from '../../../../../test/steps/quotes';

const twoOffers = [
  buildOffer('Yiwu Time', {}, { rateUsed: '3.9' }),
  buildOffer('Canton Tech', { unitPrice: '17' }, { rateUsed: '3.2' }),
];

async function chooseProduct() {
  await openHistory();
  await pressButton('Compare');
  await pressButton(/^Reloj deportivo, \d+ quotes/);
}

async function renderComparison(quotes = twoOffers, services = createFakeServices()) {
  await renderWithQuotes(quotes, services);
  await chooseProduct();
  await pressButton('Compare 2 quotes');
  return services;
}

it('limits the font scale of the buttons under the list of quotes', async () => {
  await renderWithQuotes(twoOffers);

  await chooseProduct();

  expect(await screen.findByText('Compare 2 quotes')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

it('states the rate and the tax regime of the comparison', async () => {
  await renderComparison();

  expect(
    await screen.findByText(/today’s rate, S\/ 3\.500, and under one tax regime: Private buyer/),
  ).toBeOnTheScreen();
});

it('shares the costs and the winner, without the margins', async () => {
  const { share } = await renderComparison();

  await pressButton('Share comparison');

  expect(share.sharedTexts[0].split('\n')).toEqual([
    '*Supplier comparison: Reloj deportivo*',
    '',
    '• Yiwu Time: S/ 61.25 per unit · 10 for S/ 612.50',
    '• Canton Tech: S/ 68.25 per unit · 10 for S/ 682.50',
    '',
    '*Lowest cost: Yiwu Time*',
    'You save S/ 7.00 per unit against Canton Tech',
    '',
    'All at today’s rate, S/ 3.500, and under one tax regime: Private buyer or Nuevo RUS.',
    'Estimated with Arribo.',
  ]);
});

it('warns about an order that the current rate moves over 2,000 USD', async () => {
  const penQuote = buildOffer(
    'Lima',
    { unitPrice: '710' },
    { inputCurrency: 'PEN', rateUsed: '3.6' },
  );

  await renderComparison([twoOffers[0], penQuote]);

  expect(await screen.findByText(/the order from Lima is over/)).toBeOnTheScreen();
});

it('names no winner while there is no exchange rate', async () => {
  const services = createFakeServices();
  services.networkStatus.setOnline(false);

  await renderComparison(twoOffers, services);

  expect(await screen.findByRole('button', { name: /^Enter/ })).toBeOnTheScreen();
  expect(screen.queryByText('Lowest cost')).not.toBeOnTheScreen();
});

it('disables the other quotes once five are selected', async () => {
  await renderWithQuotes([...'ABCDEF'].map((supplier) => buildOffer(supplier)));

  await chooseProduct();

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(5);
  expect(screen.getByRole('checkbox', { checked: false })).toBeDisabled();
});

it('requires two selected quotes', async () => {
  await renderWithQuotes(twoOffers);
  await chooseProduct();

  await toggleCheckbox(/^Yiwu Time/);

  expect(screen.getByRole('button', { name: 'Choose at least 2' })).toBeDisabled();
});

it('asks for a second quote of a product that has one', async () => {
  await renderWithQuotes([twoOffers[0]]);
  await openQuote(/^Reloj/);

  await pressButton('Compare');

  expect(await screen.findByText(/only one quote for this product/)).toBeOnTheScreen();
});

it('asks which of its own products to compare from a quote of several', async () => {
  const items = ['Mochila', 'Lámpara'].map((productName) => buildItem({ productName }));
  await renderWithQuotes([buildOffer('Ningbo', {}, { items })]);
  await openQuote(/^Mochila/);

  await pressButton('Compare');
  await pressButton('Lámpara');

  expect(await screen.findByRole('heading', { name: 'Lámpara' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Ningbo/ })).toBeChecked();
});

it('lists no product when each is in only one quote', async () => {
  await renderWithQuotes([twoOffers[0], buildOffer('Canton Bags', { productName: 'Mochila' })]);
  await openHistory();

  await pressButton('Compare');

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});
