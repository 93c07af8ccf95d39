import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildOffer, buildQuote } from '../../../../../test/builders/quote';
import { EXEMPT_ORDER, fillFields, openCalculator } from '../../../../../test/steps/calculator';
import { pressButton, typeInField } from '../../../../../test/steps/controls';
import { goBack } from '../../../../../test/steps/navigation';
import {
  openHistory,
  openQuote,
  renderWithQuotes,
  saveQuote,
} from '../../../../../test/steps/quotes';

const quoteAtOldRate = buildOffer('Yiwu Time', {}, { rateUsed: '3.2' });

async function renderTypedOrder(quotes = []) {
  const app = await renderWithQuotes(quotes);
  await openCalculator('Exempt');
  await fillFields(EXEMPT_ORDER);
  return app;
}

describe('saving', () => {
  it('makes one quote when Save is pressed again during the write', async () => {
    const { services, readQuotes } = await renderTypedOrder();
    const releaseStatements = services.database.holdStatements();

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await act(async () => releaseStatements());

    await screen.findByText('Saved');
    expect(await readQuotes()).toHaveLength(1);
  });

  it('stays on the page to which the user went back during the write', async () => {
    const { services } = await renderTypedOrder();
    const releaseStatements = services.database.holdStatements();
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    await goBack();
    await act(async () => releaseStatements());

    await screen.findByText('Quote saved');
    expect(screen.getByRole('heading', { name: 'Calculate' })).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the input', async () => {
    const { services, readQuotes } = await renderTypedOrder();
    services.database.failingStatement = /"quoteProducts"/;

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be completed/);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('10');
    expect(await readQuotes()).toEqual([]);
  });

  it('overwrites a reopened quote and keeps its rate and creation time', async () => {
    const { readQuotes } = await renderWithQuotes([quoteAtOldRate]);
    await openQuote(/^Reloj/);
    await fillFields({ Freight: '30' });

    await saveQuote();

    const { id, createdAt } = quoteAtOldRate;
    expect(await readQuotes()).toMatchObject([
      { id, createdAt, input: { freightUsd: '30', rateUsed: '3.2' } },
    ]);
  });
});

describe('reopening', () => {
  it('shows the figures of the saved rate', async () => {
    await renderWithQuotes([quoteAtOldRate]);

    await openQuote(/^Reloj/);

    expect(screen.getByLabelText('Unit cost: S/ 56.00')).toBeOnTheScreen();
  });

  it('keeps the unsaved draft of a new quote', async () => {
    await renderTypedOrder([buildOffer('', { quantity: 3 })]);
    await goBack();

    await openQuote(/^Reloj/);
    await goBack();

    await openCalculator('Exempt');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('10');
  });

  it('restores the unsaved edits of a quote whose deletion is undone', async () => {
    await renderWithQuotes([buildQuote()]);
    await openQuote(/^Reloj/);
    await fillFields({ Quantity: '7' });
    await pressButton('Delete quote');

    await pressButton('Undo');

    await openQuote(/^Reloj/);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('7');
  });
});

it('stays on the page to which the user went back during a deletion', async () => {
  const { services } = await renderWithQuotes([buildQuote()]);
  await openHistory();
  await openQuote(/^Reloj/);
  const releaseStatements = services.database.holdStatements();
  await userEvent.press(screen.getByRole('button', { name: 'Delete quote' }));

  await goBack();
  await act(async () => releaseStatements());

  expect(await screen.findByText('No saved quotes yet')).toBeOnTheScreen();
});

it.each([
  ['Repeat order', 'Yiwu Time'],
  ['Quote another supplier', ''],
])('"%s" saves a copy at the current rate with the supplier "%s"', async (action, supplier) => {
  const { readQuotes } = await renderWithQuotes([quoteAtOldRate]);
  await openQuote(/^Reloj/);

  await pressButton(action);
  await saveQuote();

  const quotes = await readQuotes();
  expect(quotes).toContainEqual(quoteAtOldRate);
  expect(quotes.filter(({ id }) => id !== quoteAtOldRate.id)).toMatchObject([
    { supplier, input: { ...quoteAtOldRate.input, rateUsed: '3.5' } },
  ]);
});

it.each([
  ['Product name', 'DEPOR', 'Reloj deportivo'],
  ['Supplier (optional)', 'yi', 'Yiwu Time'],
])('completes the field "%s" from an earlier quote', async (label, text, expectedName) => {
  await renderWithQuotes([buildQuote()]);
  await openCalculator('Exempt');
  await fireEvent(screen.getByLabelText(label), 'focus');
  await typeInField(label, text);

  await pressButton(expectedName);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedName);
});
