import { screen } from '@testing-library/react-native';

import { buildOffer, buildQuote, buildScenario } from '../../../../../test/builders/quote';
import {
  EXEMPT_ORDER,
  fillFields,
  openCalculator,
  SIMPLIFIED_ORDER,
} from '../../../../../test/steps/calculator';
import { deleteRow, pressButton, typeInField } from '../../../../../test/steps/controls';
import { openQuote, renderWithQuotes } from '../../../../../test/steps/quotes';
import type { Quote } from '../../quote';
import { applyPreset } from '../../scenarios/presets';
import { MAX_SCENARIO_COUNT } from '../../scenarios/scenario';

const baseQuote = buildQuote();
const scenario = buildScenario(baseQuote, { scenarioName: 'Air freight' });

async function renderScenarios(...quotes: Quote[]) {
  const app = await renderWithQuotes(quotes);
  await openQuote(/^Reloj/);
  await pressButton(/^Scenarios/);
  await screen.findByText('What if…?');
  return app;
}

async function duplicateAsScenario() {
  await pressButton('Duplicate as scenario');
  await pressButton('Create scenario');
  await screen.findByText('Rename');
}

describe('Duplicate as scenario', () => {
  it.each([
    ['Exempt', EXEMPT_ORDER],
    ['Simplified', SIMPLIFIED_ORDER],
  ] as const)('saves the base quote first from the %s calculator', async (calculator, order) => {
    const { readQuotes } = await renderWithQuotes([]);
    await openCalculator(calculator);
    await fillFields(order);

    await duplicateAsScenario();

    const quotes = await readQuotes();
    const { id, input } = quotes.find((quote) => quote.parentQuoteId === null);
    expect(quotes.filter((quote) => quote.id !== id)).toMatchObject([
      { parentQuoteId: id, scenarioName: 'Scenario 1', input },
    ]);
  });

  it('moves the unsaved edits of a saved quote to the scenario', async () => {
    const { readQuotes } = await renderWithQuotes([baseQuote]);
    await openQuote(/^Reloj/);
    await fillFields({ Freight: '60' });

    await duplicateAsScenario();

    expect(screen.getByLabelText('Freight')).toHaveDisplayValue('60.00');
    expect(await readQuotes()).toContainEqual(baseQuote);
  });

  it('reports a failed write and keeps the name', async () => {
    const { services } = await renderWithQuotes([baseQuote]);
    await openQuote(/^Reloj/);
    await pressButton('Duplicate as scenario');
    await typeInField('Scenario name', 'By sea');
    services.database.failingStatement = /insert into "quotes"/;

    await pressButton('Create scenario');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be completed/);
    expect(screen.getByLabelText('Scenario name')).toHaveDisplayValue('By sea');
  });
});

describe('presets', () => {
  it('adds a column with the changed input marked', async () => {
    await renderScenarios(baseQuote);

    await pressButton('Dollar +5 %');

    expect(
      await screen.findByLabelText('Dollar at 3.675, Exchange rate: 3.675, changed'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Dollar at 3.675, Freight US$: 20.00')).toBeOnTheScreen();
  });

  it('applies the taxes to a scenario that crosses 200 USD', async () => {
    await renderScenarios(baseQuote);

    await pressButton('Double quantity');

    expect(
      await screen.findByLabelText('Double quantity, Taxes S/: 258.30, changed'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Base, Taxes S/: 0.00')).toBeOnTheScreen();
  });

  it('rejects a scenario that crosses 2,000 USD', async () => {
    const { readQuotes } = await renderScenarios(buildOffer('', { quantity: 100 }));

    await pressButton('Double quantity');

    expect(await screen.findByText(/^Exceeds simplified limit/)).toBeOnTheScreen();
    expect(await readQuotes()).toHaveLength(1);
  });

  it('adds one scenario when pressed twice', async () => {
    const { readQuotes } = await renderScenarios(baseQuote);

    await pressButton('Freight +20 %');
    await pressButton('Freight +20 %');

    await screen.findByText('Your scenarios');
    expect(await readQuotes()).toHaveLength(2);
  });

  it('numbers its name when a scenario of that name has another input', async () => {
    await renderScenarios(baseQuote, buildScenario(baseQuote, { scenarioName: 'Double quantity' }));

    await pressButton('Double quantity');

    expect(
      await screen.findByLabelText('Double quantity (2), Units: 20, changed'),
    ).toBeOnTheScreen();
  });

  it('adds nothing when a renamed scenario has the same input', async () => {
    const input = applyPreset(baseQuote.input, 'doubleQuantity');
    await renderScenarios(baseQuote, buildScenario(baseQuote, { input }));

    await pressButton('Double quantity');

    expect(await screen.findByText('You already added this scenario.')).toBeOnTheScreen();
  });

  it('states the limit when the quote has MAX_SCENARIO_COUNT scenarios', async () => {
    await renderScenarios(
      baseQuote,
      ...Array.from({ length: MAX_SCENARIO_COUNT }, () => buildScenario(baseQuote)),
    );

    await pressButton('Freight +20 %');

    expect(await screen.findByText(/holds up to \d+ scenarios/)).toBeOnTheScreen();
  });
});

it('charts a negative margin after an edit is saved', async () => {
  await renderScenarios(baseQuote, scenario);
  await openQuote(/^Air freight/);
  await fillFields({ 'Selling price per unit (optional)': '50' });

  await pressButton('Save');

  expect(
    await screen.findByLabelText('Air freight, Cost S/ 61.25, Loss −S/ 11.25'),
  ).toBeOnTheScreen();
});

it('charts only the cost of a quote without a selling price', async () => {
  await renderScenarios(buildOffer('', { salePricePen: undefined }));

  expect(screen.getByLabelText('Base, Cost S/ 61.25')).toBeOnTheScreen();
});

it('renames a scenario', async () => {
  const { readQuotes } = await renderScenarios(baseQuote, scenario);
  await openQuote(/^Air freight/);
  await pressButton('Rename');
  await typeInField('Scenario name', ' By sea ');

  await pressButton('Save name');

  expect(await readQuotes()).toContainEqual(
    expect.objectContaining({ id: scenario.id, scenarioName: 'By sea' }),
  );
});

it.each([
  [' ', /^Enter a name/],
  ['AIR  freight', /^You already have a scenario/],
])('rejects the name "%s"', async (name, expectedError) => {
  await renderScenarios(baseQuote, scenario);
  await pressButton('New scenario');
  await typeInField('Scenario name', name);

  await pressButton('Create scenario');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('deletes a scenario and keeps its base quote', async () => {
  const { readQuotes } = await renderScenarios(baseQuote, scenario);

  await deleteRow(/^Air freight/);

  expect(await screen.findByText('Scenario deleted')).toBeOnTheScreen();
  expect(await readQuotes()).toEqual([baseQuote]);
});
