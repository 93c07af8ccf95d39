import { writeFile } from 'node:fs/promises';

import { subDays } from 'date-fns/subDays';

import type { Quote } from '../../src/features/quotes/quote';
import { CalculatorScreen } from '../browser/CalculatorScreen';
import { createDatabaseFile } from '../browser/createDatabaseFile';
import { createQuoteDatabase, QuoteScreens } from '../browser/QuoteScreens';
import { buildOffer, buildScenario } from '../builders/quote';
import { buildItem } from '../builders/quoteInput';
import { test } from './quoteFixtures';

const PRODUCT_NAME = 'Audífonos Bluetooth';
const LONG_SUPPLIER_NAMES = [
  'Shenzhen Huaqiang Electronics Technology Co., Ltd.',
  'Guangzhou Panyu International Trading Company',
  'Importaciones y Distribuciones del Pacífico S.A.C.',
  'Yiwu Shuangtong Daily Necessities Factory',
  'Miami Wholesale Electronics & Accessories LLC',
];

function buildEarphonesQuote(supplier: string, item = {}, input = {}) {
  return buildOffer(
    supplier,
    { productName: PRODUCT_NAME, quantity: 50, unitPrice: '10', salePricePen: '89', ...item },
    { freightUsd: '50', adValoremPct: '6', commissionMode: 'percent', ...input },
  );
}

function setAge(quote: Quote, dayCount: number) {
  return { ...quote, createdAt: subDays(new Date(), dayCount).toISOString() };
}

const baseQuote = setAge(buildEarphonesQuote('Shenzhen Audio'), 0);
const scenarios = Object.entries({
  'Dólar a 3.700': [{}, { rateUsed: '3.7' }],
  'Remate a S/ 39': [{ salePricePen: '39' }],
  'Flete aéreo urgente por Navidad': [{}, { freightUsd: '240' }],
  'Doble cantidad': [{ quantity: 100 }],
  'Muestra de 15': [{ quantity: 15 }],
  'Con Mercado Libre': [{}, { sellingFeePct: '14' }],
}).map(([scenarioName, changes], index) =>
  buildScenario(baseQuote, {
    scenarioName,
    input: buildEarphonesQuote('', ...changes).input,
    createdAt: new Date(Date.now() + index).toISOString(),
  }),
);
const history = [
  baseQuote,
  ...scenarios.slice(0, 2),
  setAge(buildOffer('Yiwu Time'), 1),
  setAge(
    buildOffer('Ningbo Light', { productName: 'Lámpara LED', quantity: 30, salePricePen: '65' }),
    1,
  ),
  setAge(
    buildOffer(
      '',
      {},
      { items: [buildItem({ productName: 'Mochila', salePricePen: '690' }), buildItem()] },
    ),
    3,
  ),
  setAge(buildEarphonesQuote('Canton Tech', { unitPrice: '10.75' }), 40),
  setAge(buildEarphonesQuote('Miami Deals', { unitPrice: '12' }), 41),
];

test('first quote', async ({ page, language, openQuotes, takeScreenshot }) => {
  const screens = await openQuotes([]);
  const calculator = new CalculatorScreen(page, language);
  await takeScreenshot('home-empty');

  await screens.press(screens.text.history.open);
  await takeScreenshot('history-empty');

  await screens.press(screens.text.startCalculation);
  await calculator.fill({ productName: 'Reloj deportivo', quantity: '10', unitPrice: '15' });
  await calculator.press(/^(Guardar|Save)$/);
  await takeScreenshot('saved', { fullPage: false });

  await screens.press(screens.text.savedQuote.scenarios);
  await takeScreenshot('scenarios-empty');

  await screens.goBack();
  await screens.press(screens.text.savedQuote.compare);
  await takeScreenshot('comparison-one-quote');

  await screens.goBack();
  await screens.goBack();
  await screens.press(screens.text.savedQuote.compare);
  await takeScreenshot('comparison-empty');
});

test('failing database', async ({ app, page, language, takeScreenshot }) => {
  const screens = new QuoteScreens(page, language);
  const calculator = new CalculatorScreen(page, language);
  const databasePath = await createDatabaseFile((db) => db.schema.dropTable('quotes').execute());
  await app.open({ databasePath });
  await takeScreenshot('home-error');

  await screens.press(screens.text.history.open);
  await takeScreenshot('history-error');

  await screens.goBack();
  await calculator.open('exempt');
  await calculator.fill({ quantity: '10', unitPrice: '15' });
  await calculator.press(/^(Guardar|Save)$/);
  await takeScreenshot('save-error', { fullPage: false });
});

test('unreadable database', async ({ app, takeScreenshot }) => {
  const databasePath = test.info().outputPath('corrupt.sqlite');
  await writeFile(databasePath, 'not a SQLite file');
  await app.open({ databasePath });
  await takeScreenshot('database-error');
});

test('history', async ({ page, openQuotes, takeScreenshot }) => {
  const screens = await openQuotes(history);
  await takeScreenshot('home');

  await screens.press(screens.text.history.open);
  await screens.swipeLeft('Reloj deportivo');
  await takeScreenshot('history');

  await screens.pressRevealedDelete('Reloj deportivo');
  await page.getByText(screens.text.deleted.quote).waitFor();
  await takeScreenshot('history-undo', { fullPage: false });

  await screens.press(screens.text.history.supplier);
  await takeScreenshot('history-suppliers', { fullPage: false });

  await page.getByRole('dialog').getByText('Canton Tech').click();
  await screens.getSearchField().fill('reloj');
  await takeScreenshot('history-no-match');
});

test('saved quote', async ({ page, language, openQuotes, takeScreenshot }) => {
  const quote = {
    ...buildOffer(
      'Mesa Redonda',
      { productName: 'Mochila', unitPrice: '71' },
      { inputCurrency: 'PEN', rateUsed: '3.62' },
    ),
    notes: 'Pide 30 % de adelanto. Entrega en 12 días.',
  };
  const screens = await openQuotes([baseQuote, quote]);
  await screens.press('Mochila');
  await takeScreenshot('quote');

  await screens.press(screens.text.recalculation.title);
  await takeScreenshot('recalculation', { fullPage: false });

  await screens.press(screens.text.recalculation.confirm, screens.text.copy.anotherSupplier);
  await new CalculatorScreen(page, language).getField('supplier').focus();
  await takeScreenshot('another-supplier', { fullPage: false });
});

test('scenarios', async ({ openQuotes, takeScreenshot }) => {
  const screens = await openQuotes(history);
  await screens.press(PRODUCT_NAME, screens.text.savedQuote.scenarios);
  await takeScreenshot('scenarios');

  await screens.press(screens.text.scenarios.new);
  await takeScreenshot('scenario-name', { fullPage: false });

  await screens.press(screens.text.scenarios.create);
  await takeScreenshot('scenario', { fullPage: false });
});

test('six scenarios at 320 pt', async ({ openQuotes, takeScreenshot }) => {
  const screens = await openQuotes([baseQuote, ...scenarios], 320);
  await screens.press(screens.text.history.open);
  await takeScreenshot('narrow-history');

  await screens.press(PRODUCT_NAME);
  await takeScreenshot('narrow-quote', { fullPage: false });

  await screens.press(screens.text.savedQuote.scenarios);
  await takeScreenshot('narrow-scenarios');
});

test('comparison', async ({ openQuotes, takeScreenshot }) => {
  const screens = await openQuotes(history);
  await screens.press(screens.text.history.open, screens.text.savedQuote.compare);
  await takeScreenshot('comparison-products');

  await screens.press(PRODUCT_NAME);
  await takeScreenshot('comparison-quotes');

  await screens.getCompareButton(3).click();
  await takeScreenshot('comparison');
});

test('comparison from a quote of two products', async ({ openQuotes, takeScreenshot }) => {
  const screens = await openQuotes(history);
  await screens.press('Mochila', screens.text.savedQuote.compare);
  await takeScreenshot('comparison-own-products', { fullPage: false });
});

test('comparison without a rate', async ({ app, page, language, takeScreenshot }) => {
  const screens = new QuoteScreens(page, language);
  await app.open({ databasePath: await createQuoteDatabase(history), isOnline: false });
  await screens.press(PRODUCT_NAME, screens.text.savedQuote.compare);
  await screens.getCompareButton(3).click();
  await takeScreenshot('comparison-no-rate');
});

test('tied comparison', async ({ openQuotes, takeScreenshot }) => {
  const screens = await openQuotes([baseQuote, buildEarphonesQuote('Canton Tech')]);
  await screens.press(PRODUCT_NAME, screens.text.savedQuote.compare);
  await screens.getCompareButton(2).click();
  await takeScreenshot('comparison-tie');
});

test('five long supplier names at 320 pt', async ({ openQuotes, takeScreenshot }) => {
  const quotes = LONG_SUPPLIER_NAMES.map((supplier, index) =>
    buildEarphonesQuote(supplier, { unitPrice: `${10 + index * 2.5}` }),
  );
  const screens = await openQuotes(quotes, 320);
  await screens.press(screens.text.history.open, screens.text.savedQuote.compare, PRODUCT_NAME);
  await takeScreenshot('narrow-comparison-quotes');

  await screens.getCompareButton(5).click();
  await takeScreenshot('narrow-comparison');
});

test('home without a rate', async ({ app, page, takeScreenshot }) => {
  await page.route('**/rates/latest', () => undefined);
  await page.routeWebSocket(/./, () => undefined);
  await app.open();
  await takeScreenshot('home-loading');

  await app.setOnline(false);
  await app.restart();
  await takeScreenshot('home-no-rate');
});

test('loading', async ({ app, openQuotes, takeScreenshot }) => {
  const screens = await openQuotes(history);
  await screens.getButton(PRODUCT_NAME).waitFor();
  await app.blockDatabase();
  await screens.press(PRODUCT_NAME);
  await takeScreenshot('quote-loading');

  await screens.goBack();
  await screens.press(screens.text.history.open);
  await takeScreenshot('history-loading');

  await screens.press(screens.text.savedQuote.compare);
  await takeScreenshot('comparison-loading');
});

test('deleted scenario that is still open', async ({ openQuotes, takeScreenshot }) => {
  const screens = await openQuotes([baseQuote, scenarios[0]]);
  const { text } = screens;
  const { scenarioName } = scenarios[0];
  await screens.press(text.history.open, scenarioName);
  await screens.press(text.scenarios.duplicate, text.scenarios.create);
  await screens.page.getByRole('dialog').waitFor({ state: 'detached' });
  await screens.press(text.savedQuote.scenarios);
  await screens.swipeLeft(scenarioName);
  await screens.pressRevealedDelete(scenarioName);
  await screens.goBack();
  await takeScreenshot('quote-deleted');
});

test('unnamed quote', async ({ page, language, openQuotes, takeScreenshot }) => {
  const screens = await openQuotes([buildOffer('', { productName: '' })]);
  const { text } = screens;
  await screens.press(text.untitled);
  await new CalculatorScreen(page, language).fill({ quantity: '12' });
  await screens.goBack();
  await screens.press(text.untitled);
  await takeScreenshot('quote-unsaved-changes', { fullPage: false });

  await screens.press(text.copy.repeatOrder);
  await takeScreenshot('repeat-order', { fullPage: false });

  await screens.goBack();
  await screens.goBack();
  await screens.press(text.history.open, text.history.supplier);
  await takeScreenshot('history-no-suppliers', { fullPage: false });
});

test('scenario name in use', async ({ page, openQuotes, takeScreenshot }) => {
  const screens = await openQuotes(history);
  const { text } = screens;
  await screens.press(text.history.open, scenarios[0].scenarioName, text.scenarios.rename);
  await page.getByRole('dialog').getByRole('textbox').fill(scenarios[1].scenarioName);
  await screens.press(text.scenarios.saveName);
  await takeScreenshot('scenario-name-taken', { fullPage: false });
});
