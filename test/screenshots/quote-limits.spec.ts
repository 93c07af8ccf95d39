import { MAX_ITEM_COUNT } from '../../src/features/calculator/quoteInput';
import { MAX_COMPARED_COUNT } from '../../src/features/quotes/comparison/compareSuppliers';
import { MAX_SCENARIO_COUNT } from '../../src/features/quotes/scenarios/scenario';
import { CalculatorScreen } from '../browser/CalculatorScreen';
import { buildOffer, buildScenario } from '../builders/quote';
import { buildItem } from '../builders/quoteInput';
import { test } from './quoteFixtures';

const VIEWPORT_ONLY = { fullPage: false };
const LONG_PRODUCT_NAME =
  'Audífonos inalámbricos Bluetooth 5.4 con cancelación activa de ruido, estuche de carga y pantalla LED, edición 2027';
const LONG_SUPPLIER_NAME = 'Shenzhen Huaqiang Electronics Technology Import and Export Co., Ltd.';

test('most products', async ({ page, language, openQuotes, takeScreenshot }) => {
  const items = Array.from({ length: MAX_ITEM_COUNT }, (_, index) =>
    index % 2 === 0
      ? buildItem({ productName: `Funda ${index + 1}`, unitPrice: '4.5' })
      : buildItem({ productName: LONG_PRODUCT_NAME, unitPrice: '12', salePricePen: '89' }),
  );
  const screens = await openQuotes([buildOffer(LONG_SUPPLIER_NAME, {}, { items })]);
  const { solver } = new CalculatorScreen(page, language).text;
  await screens.press('Funda 1');
  await takeScreenshot('item-limit');

  await screens.press(solver.title);
  await takeScreenshot('item-limit-solver', VIEWPORT_ONLY);
});

test('most scenarios', async ({ openQuotes, takeScreenshot }) => {
  const quote = buildOffer('Yiwu Time');
  const scenarios = Array.from({ length: MAX_SCENARIO_COUNT }, (_, index) =>
    buildScenario(quote, {
      scenarioName: `Flete a US$ ${30 + index}`,
      input: { ...quote.input, freightUsd: `${30 + index}` },
      createdAt: new Date(Date.now() + index).toISOString(),
    }),
  );
  const screens = await openQuotes([quote, ...scenarios]);
  const { text } = screens;
  await screens.press('Reloj', text.savedQuote.scenarios, text.scenarios.presets.dollarUp);
  await takeScreenshot('scenario-limit-preset', VIEWPORT_ONLY);

  await screens.press(text.scenarios.new);
  await takeScreenshot('scenario-limit', VIEWPORT_ONLY);
});

test('more quotes than a comparison holds', async ({ openQuotes, takeScreenshot }) => {
  const screens = await openQuotes(
    Array.from({ length: MAX_COMPARED_COUNT + 1 }, (_, index) => buildOffer(`Yiwu ${index + 1}`)),
  );
  await screens.press('Reloj', screens.text.savedQuote.compare);
  await takeScreenshot('comparison-limit');
});

test("over the FOB limit at today's rate", async ({ page, openQuotes, takeScreenshot }) => {
  const item = { unitPrice: '720', salePricePen: '1200' };
  const screens = await openQuotes(
    ['Mesa Redonda', 'Polvos Azules'].map((supplier) =>
      buildOffer(supplier, item, { inputCurrency: 'PEN', rateUsed: '3.62' }),
    ),
  );
  await screens.press('Reloj', screens.text.recalculation.title);
  await takeScreenshot('recalculation-over-limit', VIEWPORT_ONLY);

  await page.keyboard.press('Escape');
  await screens.press(screens.text.savedQuote.compare);
  await screens.getCompareButton(2).click();
  await takeScreenshot('comparison-over-limit');
});

test('long names and large amounts', async ({ openQuotes, takeScreenshot }) => {
  const item = {
    productName: LONG_PRODUCT_NAME,
    quantity: 2,
    unitPrice: '999',
    salePricePen: '9999999',
  };
  const quote = {
    ...buildOffer(LONG_SUPPLIER_NAME, item, { freightUsd: '9999999' }),
    createdAt: new Date().toISOString(),
  };
  const otherQuote = buildOffer('Canton Tech', item, { freightUsd: '999999' });
  const scenario = buildScenario(quote, {
    scenarioName: 'Flete marítimo consolidado desde Ningbo',
    input: otherQuote.input,
  });
  const screens = await openQuotes([quote, otherQuote, scenario]);
  await screens.press(screens.text.history.open);
  await takeScreenshot('large-history');

  await screens.press(LONG_PRODUCT_NAME);
  await takeScreenshot('large-quote');

  await screens.press(screens.text.savedQuote.scenarios);
  await takeScreenshot('large-scenarios');

  await screens.goBack();
  await screens.press(screens.text.savedQuote.compare);
  await takeScreenshot('large-comparison-quotes');

  await screens.getCompareButton(2).click();
  await takeScreenshot('large-comparison');
});
