import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { CalculatorScreen, THREE_PRODUCTS } from '../browser/CalculatorScreen';
import { test as base, expect } from './fixtures';

const VIEWPORT_ONLY = { fullPage: false };

const EXEMPT_ORDER = {
  productName: 'Reloj deportivo',
  supplier: 'Yiwu Time',
  quantity: '10',
  unitPrice: '15',
  freightUsd: '20',
  commissionValue: '5',
};

const test = base.extend<{ calculator: CalculatorScreen }>({
  calculator: ({ page, language }, use) => use(new CalculatorScreen(page, language)),
});

test('exempt calculator', async ({ app, calculator, takeScreenshot }) => {
  await app.open();
  await calculator.open('exempt');
  await takeScreenshot('exempt-first-time');
  await calculator.fill(EXEMPT_ORDER);
  await takeScreenshot('exempt-no-selling-price');
  await calculator.fill({ salePricePen: '50' });
  await takeScreenshot('exempt-loss');
  await calculator.fill({ quantity: '20' });
  await takeScreenshot('exempt-over-limit', VIEWPORT_ONLY);
});

test('simplified calculator', async ({ app, page, calculator, takeScreenshot }) => {
  const { text } = calculator;
  await app.open();
  await calculator.open('simplified');
  await takeScreenshot('simplified-first-time');
  await calculator.select('6 %');
  await calculator.select(text.commissionMode.percent);
  await calculator.fill({
    productName: 'Audífonos Bluetooth',
    supplier: 'Shenzhen Audio',
    quantity: '50',
    unitPrice: '10',
    freightUsd: '50',
    commissionValue: '5',
    salePricePen: '89',
  });
  await calculator.press(/^IGV 16/);
  await takeScreenshot('simplified-results');
  await calculator.press(new RegExp(`${text.figures.margin}:`));
  await expect(page.getByText(text.hero.income, { exact: true })).toBeInViewport();
  await expect(page.getByText(text.options.heading)).not.toBeInViewport();
  await takeScreenshot('simplified-breakdown', VIEWPORT_ONLY);
  await calculator.press(text.summary.title);
  await takeScreenshot('share-summary', VIEWPORT_ONLY);
  await page.keyboard.press('Escape');
  await calculator.fill({ quantity: '10' });
  await takeScreenshot('simplified-under-limit');
  await calculator.fill({ quantity: '25,000' });
  await takeScreenshot('simplified-over-limit');
});

test('several products', async ({ app, calculator, takeScreenshot }) => {
  await app.open();
  await calculator.open('simplified');
  await calculator.fillProducts(THREE_PRODUCTS);
  await calculator.fill({
    supplier: 'Yiwu International Trading Company Limited',
    freightUsd: '80',
  });
  await takeScreenshot('three-products');
  await calculator.press(calculator.text.solver.title);
  await takeScreenshot('three-products-solver', VIEWPORT_ONLY);
});

test('IGV filer', async ({ app, page, language, calculator, takeScreenshot }) => {
  const { common, settings } = { es, en }[language];
  await app.open();
  await page.getByRole('tab', { name: common.tabs.more }).click();
  await page.getByRole('button', { name: settings.taxRegime.title }).click();
  await calculator.select(settings.taxRegime.igvFiler.label);
  await page.getByRole('tab', { name: common.tabs.calculate }).click();
  await calculator.open('simplified');
  await calculator.fill({ ...EXEMPT_ORDER, quantity: '40', salePricePen: '120' });
  await takeScreenshot('igv-filer');
  await calculator.press(calculator.text.summary.title);
  await takeScreenshot('igv-filer-summary', VIEWPORT_ONLY);
});

test('sheets', async ({ app, page, calculator, takeScreenshot }) => {
  const { solver, freight, figures } = calculator.text;
  await app.open();
  await calculator.open('exempt');
  await calculator.fill({ ...EXEMPT_ORDER, salePricePen: '120' });
  await calculator.press(solver.title);
  await takeScreenshot('price-solver', VIEWPORT_ONLY);
  await page.keyboard.press('Escape');
  await calculator.press(new RegExp(figures.fob));
  await takeScreenshot('term', VIEWPORT_ONLY);
  await page.keyboard.press('Escape');
  await calculator.press(freight.title);
  const parcel = {
    pricePerKgUsd: '8',
    actualWeightKg: '3',
    lengthCm: '40',
    widthCm: '30',
    heightCm: '20',
  };
  for (const [name, text] of Object.entries(parcel)) {
    await page.getByRole('textbox', { name: freight[name] }).fill(text);
  }
  await takeScreenshot('freight-estimator', VIEWPORT_ONLY);
});

test('options, permits and errors', async ({ app, calculator, takeScreenshot }) => {
  await app.open();
  await calculator.open('simplified');
  await calculator.fill({
    productName: 'Celular Redmi 13',
    quantity: '1.000',
    freightUsd: 'S/ 70',
  });
  await calculator.press(calculator.text.bar.incomplete);
  await takeScreenshot('errors');
  await calculator.press(/^¿Celulares|^Phones\?/);
  await takeScreenshot('permit-warning');
  await calculator.press(calculator.text.options.heading);
  await calculator.fill({
    quantity: '1',
    unitPrice: '189',
    freightUsd: '18',
    originChargesUsd: '13.23',
    localCostsPen: '35',
  });
  await takeScreenshot('more-options');
  await calculator.press(/^Categor/);
  await takeScreenshot('category-picker', VIEWPORT_ONLY);
});

test('resumed draft without an exchange rate', async ({
  app,
  page,
  calculator,
  takeScreenshot,
}) => {
  await app.open({ isOnline: false });
  await calculator.open('exempt');
  await calculator.fill(EXEMPT_ORDER);
  await page.getByLabel(/back/i).click();
  await calculator.open('exempt');
  await takeScreenshot('resumed-without-rate');
});

test('sheets without a result', async ({ app, page, calculator, takeScreenshot }) => {
  const { solver, freight, options } = calculator.text;
  await app.open();
  await calculator.open('exempt');
  await calculator.press(solver.title);
  await takeScreenshot('price-solver-no-order', VIEWPORT_ONLY);
  await page.keyboard.press('Escape');
  await calculator.fill(EXEMPT_ORDER);
  await calculator.press(solver.title);
  await page.getByRole('textbox', { name: solver.target }).fill('100');
  await takeScreenshot('price-solver-unreachable', VIEWPORT_ONLY);
  await page.keyboard.press('Escape');
  await calculator.press(freight.title);
  await page.getByRole('textbox', { name: freight.lengthCm }).fill('5000');
  await page.keyboard.press('Tab');
  await takeScreenshot('freight-estimator-invalid', VIEWPORT_ONLY);
  await page.keyboard.press('Escape');
  await calculator.press(options.heading);
  await calculator.press(/^Categor/);
  await page.getByRole('dialog').getByRole('textbox').fill('bicicleta');
  await takeScreenshot('category-picker-no-match', VIEWPORT_ONLY);
});

test('formulas of an uninsured order at a custom rate', async ({
  app,
  page,
  calculator,
  takeScreenshot,
}) => {
  const { adValorem, options, taxes, figures } = calculator.text;
  await app.open();
  await calculator.open('simplified');
  await calculator.select(adValorem.custom);
  await calculator.fill({
    quantity: '1',
    unitPrice: '1173.93',
    freightUsd: '35',
    adValoremPct: '9.5',
  });
  await calculator.press(options.heading);
  await page.getByRole('switch', { name: options.uninsured }).click();
  await calculator.press(options.heading);
  for (const label of [
    taxes.cif,
    'Ad valorem',
    'IPM',
    'IGV',
    taxes.total,
    figures.customsPayment,
  ]) {
    await calculator.press(new RegExp(`^${label}.*:`));
  }
  await takeScreenshot('formulas');
});

test('prohibited and incomplete products', async ({ app, calculator, takeScreenshot }) => {
  await app.open();
  await calculator.open('exempt');
  await calculator.fill({ productName: 'Ropa usada', quantity: '10' });
  await calculator.press(/restric/);
  await calculator.press(calculator.text.items.add);
  await takeScreenshot('prohibited-and-incomplete');
});
