import { screen } from '@testing-library/react-native';

import { buildOffer, buildQuote, buildScenario } from '../../../../../test/builders/quote';
import { fillFields } from '../../../../../test/steps/calculator';
import { pressButton } from '../../../../../test/steps/controls';
import { openQuote, renderWithQuotes } from '../../../../../test/steps/quotes';
import type { Quote } from '../../quote';

const RECALCULATE = "Recalculate at today's rate";
const CONFIRM = "Save at today's rate";
const quoteAtOldRate = buildOffer('', {}, { rateUsed: '3.2' });

/** At the current rate of 3.50 its FOB in USD is higher than when it was saved. */
function buildPenQuote(unitPrice: string) {
  return buildOffer('', { unitPrice }, { inputCurrency: 'PEN', rateUsed: '3.6' });
}

async function openRecalculation(...quotes: Quote[]) {
  const app = await renderWithQuotes(quotes);
  await openQuote(/^Reloj/);
  await pressButton(RECALCULATE);
  return app;
}

async function confirmRecalculation() {
  await pressButton(CONFIRM);
  await screen.findByText('Quote saved');
}

it('is not offered for a quote at the current rate', async () => {
  await renderWithQuotes([buildQuote()]);

  await openQuote(/^Reloj/);

  expect(screen.queryByText(RECALCULATE)).not.toBeOnTheScreen();
});

it('shows what changes before it writes anything', async () => {
  const { readQuotes } = await openRecalculation(quoteAtOldRate);

  expect(screen.getByText('Today it costs you S/ 52.50 more.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Before, Total S/: 560.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today, Total S/: 612.50')).toBeOnTheScreen();
  expect(await readQuotes()).toEqual([quoteAtOldRate]);
});

it('saves the current rate together with the unsaved edits', async () => {
  const { readQuotes } = await renderWithQuotes([quoteAtOldRate]);
  await openQuote(/^Reloj/);
  await fillFields({ Freight: '30' });
  await pressButton(RECALCULATE);

  await confirmRecalculation();

  expect(await readQuotes()).toMatchObject([{ input: { rateUsed: '3.5', freightUsd: '30' } }]);
});

it('warns when the rate moves a PEN-priced order over 200 USD', async () => {
  await openRecalculation(buildPenQuote('71'));

  expect(screen.getByText(/so it now pays taxes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Today, Route: Simplified, changed')).toBeOnTheScreen();
});

it('opens the simplified calculator once that order is saved', async () => {
  await openRecalculation(buildPenQuote('71'));

  await confirmRecalculation();

  expect(await screen.findByText('Customs taxes')).toBeOnTheScreen();
});

it('blocks saving when the rate moves a PEN-priced order over 2,000 USD', async () => {
  await openRecalculation(buildPenQuote('710'));

  expect(screen.getByRole('alert')).toHaveTextContent(/^Exceeds simplified limit/);
  expect(screen.queryByText(CONFIRM)).not.toBeOnTheScreen();
});

it.each([
  ['at the base rate', quoteAtOldRate.input, '3.5'],
  ['with its own rate', { ...quoteAtOldRate.input, rateUsed: '3.9' }, '3.9'],
])('leaves a scenario %s at the expected rate', async (_description, input, rateUsed) => {
  const scenario = buildScenario(quoteAtOldRate, { input });
  const { readQuotes } = await openRecalculation(quoteAtOldRate, scenario);

  await confirmRecalculation();

  expect((await readQuotes()).find(({ id }) => id === scenario.id)).toMatchObject({
    input: { rateUsed },
  });
});

it('reports a failed write and keeps the saved rate', async () => {
  const { services, readQuotes } = await openRecalculation(quoteAtOldRate);
  services.database.failingStatement = /insert into "quotes"/;

  await pressButton(CONFIRM);

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be completed/);
  expect(await readQuotes()).toEqual([quoteAtOldRate]);
});
