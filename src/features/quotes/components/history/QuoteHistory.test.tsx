import { screen, waitFor } from '@testing-library/react-native';

import { buildOffer, buildScenario } from '../../../../../test/builders/quote';
import { fillFields } from '../../../../../test/steps/calculator';
import {
  deleteRow,
  pressButton,
  toggleCheckbox,
  typeInField,
} from '../../../../../test/steps/controls';
import { goBack } from '../../../../../test/steps/navigation';
import {
  openHistory,
  openQuote,
  renderWithQuotes,
  saveQuote,
} from '../../../../../test/steps/quotes';
import { advanceTimers } from '../../../../../test/steps/timers';

const SEARCH_LABEL = 'Search product or supplier';
const exemptQuote = buildOffer('Yiwu Time', { productName: 'Reloj' });
const quotes = [
  exemptQuote,
  buildScenario(exemptQuote, { scenarioName: 'Air freight' }),
  {
    ...buildOffer('Ningbo', { productName: 'Lámpara', quantity: 50 }),
    createdAt: '2025-03-10T12:00:00.000Z',
  },
];
const ALL_NAMES = ['Lámpara', 'Reloj', 'Air freight'];

function expectRowNames(expectedNames: string[]) {
  return waitFor(() => {
    const rows = screen.queryAllByLabelText(/ margin/);
    expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual(expectedNames);
  });
}

async function renderHistory() {
  const app = await renderWithQuotes(quotes);
  await openHistory();
  await screen.findByText('Air freight');
  return app;
}

it('lists quotes newest first under their months, with scenarios after their quote', async () => {
  await renderHistory();

  await expectRowNames(ALL_NAMES);
  expect(screen.getByRole('heading', { name: 'March 2025' })).toBeOnTheScreen();
});

// The "Open history" benchmark depends on this to time SQL instead of the cache.
it('reads its first page from SQL each time it opens', async () => {
  const { services } = await renderHistory();
  await goBack();
  await advanceTimers(1);
  const execute = jest.spyOn(services.database, 'execute');

  await openHistory();

  await expectRowNames(ALL_NAMES);
  expect(execute).toHaveBeenCalledWith(expect.stringMatching(/from "quotes".* limit \?$/), [30]);
});

it('filters by route', async () => {
  await renderHistory();

  await toggleCheckbox('Simplified');

  await expectRowNames(['Lámpara']);
});

it('filters by supplier', async () => {
  await renderHistory();

  await pressButton('Supplier');
  await pressButton('Yiwu Time, 1 quote');

  await expectRowNames(['Reloj', 'Air freight']);
});

it('offers no supplier search when no quote has a supplier', async () => {
  await renderWithQuotes([buildOffer('')]);
  await openHistory();

  await pressButton('Supplier');

  await screen.findByText('No suppliers yet');
  expect(screen.queryByLabelText('Search supplier')).toBeNull();
});

it('searches without regard to case and accents', async () => {
  await renderHistory();

  await typeInField(SEARCH_LABEL, 'LAMPARA');

  await expectRowNames(['Lámpara']);
});

it('offers to clear the filters when no quote matches', async () => {
  await renderHistory();
  await typeInField(SEARCH_LABEL, 'mochila');

  await pressButton('Clear filters');

  await expectRowNames(ALL_NAMES);
});

it('shows the new total after a quote is edited', async () => {
  await renderHistory();
  await openQuote(/^Reloj/);
  await fillFields({ Freight: '45' });

  await saveQuote();
  await goBack();

  expect(await screen.findByText('S/ 700.00')).toBeOnTheScreen();
});

it('deletes a quote with its scenarios', async () => {
  await renderHistory();

  await deleteRow(/^Reloj/);

  await expectRowNames(['Lámpara']);
});

it('restores a deleted quote with its scenarios on Undo', async () => {
  const { readQuotes } = await renderHistory();
  await deleteRow(/^Reloj/);

  await pressButton('Undo');

  await expectRowNames(ALL_NAMES);
  expect(await readQuotes()).toEqual(expect.arrayContaining(quotes));
});

it('offers a failed Undo again', async () => {
  const { services } = await renderHistory();
  await deleteRow(/^Reloj/);
  services.database.failingStatement = /insert into "quotes"/;
  await pressButton('Undo');
  await screen.findByText(/couldn’t be completed/);
  services.database.failingStatement = null;

  await pressButton('Try again');

  await expectRowNames(ALL_NAMES);
});

it('reports a failed deletion and keeps the row', async () => {
  const { services } = await renderHistory();
  services.database.failingStatement = /delete from "quotes"/;

  await deleteRow(/^Reloj/);

  expect(await screen.findByText(/couldn’t be completed/)).toBeOnTheScreen();
  await expectRowNames(ALL_NAMES);
});

it('loads on retry after a failed read', async () => {
  const { services } = await renderWithQuotes(quotes);
  await screen.findByText('Reloj');
  services.database.failingStatement = /from "quotes"/;
  await openHistory();
  await screen.findByText(/couldn’t be completed/);
  services.database.failingStatement = null;

  await pressButton('Try again');

  await expectRowNames(ALL_NAMES);
});
