import { SCREEN_SIZES } from '../../dev/preview/frame/screenSizes';
import { CalculatorScreen, THREE_PRODUCTS } from '../browser/CalculatorScreen';
import { expectAccessible } from '../browser/expectAccessible';
import { expect, test } from '../browser/fixtures';
import { createQuoteDatabase, QuoteScreens } from '../browser/QuoteScreens';
import { buildOffer, buildQuote, buildScenario } from '../builders/quote';

const PRODUCT_NAME = 'Reloj deportivo';
const ORDER = { productName: PRODUCT_NAME, quantity: '10', unitPrice: '15' };

test('a three-product order is typed and saved as one taxed quote', async ({ app, page }) => {
  const calculator = new CalculatorScreen(page);
  const screens = new QuoteScreens(page);
  await app.open();
  await calculator.open('simplified');
  await calculator.fillProducts(THREE_PRODUCTS);
  await calculator.fill({ freightUsd: '80' });

  await calculator.press('Save');

  await expect(page.getByText('Quote saved')).toBeVisible();
  await expect(page.getByLabel('Total taxes: US$ 106.08')).toBeVisible();
  await screens.goBack();
  await expect(screens.getButton(`${PRODUCT_NAME} and 2 more`)).toContainText('Simplified');
});

test('a double click on Save makes one quote', async ({ app, page }) => {
  const calculator = new CalculatorScreen(page);
  await app.open();
  await calculator.open('exempt');
  await calculator.fill(ORDER);

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();

  await expect(page.getByText('Quote saved')).toBeVisible();
  await app.restart();
  await expect(page.getByRole('button', { name: PRODUCT_NAME })).toHaveCount(1);
});

test('a saved quote and the unsaved draft survive a restart', async ({ app, page }) => {
  const calculator = new CalculatorScreen(page);
  const screens = new QuoteScreens(page);
  await app.open();
  await calculator.open('exempt');
  await calculator.fill(ORDER);
  await calculator.press('Save');
  await expect(page.getByText('Quote saved')).toBeVisible();
  await screens.goBack();
  await calculator.open('exempt');
  await calculator.fill({ productName: 'Mochila urbana' });
  // Nothing on the screen shows that the draft was written.
  await page.waitForTimeout(2000);

  await app.restart();

  await expect(screens.getButton(PRODUCT_NAME)).toContainText('S/ 525.00');
  await calculator.open('exempt');
  await expect(calculator.getField('productName')).toHaveValue('Mochila urbana');
});

test('a swipe deletes a quote, and Undo restores it', async ({ app, page }) => {
  const screens = new QuoteScreens(page);
  await app.open({ databasePath: await createQuoteDatabase([buildQuote()]) });
  await screens.press('Quote history');

  await screens.swipeLeft(PRODUCT_NAME);
  await screens.pressRevealedDelete(PRODUCT_NAME);

  await expect(page.getByText('No saved quotes yet')).toBeVisible();
  await screens.press('Undo');
  await expect(screens.getButton(PRODUCT_NAME)).toBeVisible();
});

for (const { width, height } of SCREEN_SIZES.filter((size) => size.width < 390)) {
  for (const { action, quotes } of [
    { action: 'Start a calculation', quotes: [buildQuote()] },
    { action: 'Clear filters', quotes: [buildQuote(), buildOffer('', { productName: 'Mochila' })] },
  ]) {
    test(`the Undo toast does not cover "${action}" at ${width} pt`, async ({ app, page }) => {
      const screens = new QuoteScreens(page);
      await page.setViewportSize({ width, height });
      await app.open({ databasePath: await createQuoteDatabase(quotes) });
      await screens.press('Quote history');
      await screens.getSearchField().fill(PRODUCT_NAME);
      await screens.getButton('Mochila').waitFor({ state: 'hidden' });

      await screens.swipeLeft(PRODUCT_NAME);
      await screens.pressRevealedDelete(PRODUCT_NAME);

      const actionBox = await screens.getButton(action).boundingBox();
      const toastBox = await page.getByRole('status').boundingBox();
      expect(actionBox.y + actionBox.height).toBeLessThan(toastBox.y);
    });
  }
}

test('a swipe closes the row that was open', async ({ app, page }) => {
  const screens = new QuoteScreens(page);
  const quotes = [buildQuote(), buildOffer('', { productName: 'Mochila' })];
  await app.open({ databasePath: await createQuoteDatabase(quotes) });
  await screens.press('Quote history');
  await screens.swipeLeft(PRODUCT_NAME);
  await expect(screens.getButton(PRODUCT_NAME)).not.toBeInViewport({ ratio: 0.9 });

  await screens.swipeLeft('Mochila');

  await expect(screens.getButton(PRODUCT_NAME)).toBeInViewport({ ratio: 0.99 });
});

test('scrolling the history loads every page', async ({ app, page }) => {
  const screens = new QuoteScreens(page);
  const quotes = Array.from({ length: 100 }, () => buildQuote());
  const oldestQuote = buildQuote({ supplier: 'Oldest', createdAt: '2020-01-01T12:00:00.000Z' });
  await app.open({ databasePath: await createQuoteDatabase([...quotes, oldestQuote]) });
  await screens.press('Quote history');
  await screens.getButton(PRODUCT_NAME).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Exempt · Oldest')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a scenario is duplicated from a new calculation, edited and shown beside its base', async ({
  app,
  page,
}) => {
  const calculator = new CalculatorScreen(page);
  const screens = new QuoteScreens(page);
  await app.open();
  await calculator.open('exempt');
  await calculator.fill(ORDER);

  await screens.press('Duplicate as scenario', 'Create scenario');
  await screens.getButton('Rename').waitFor();
  await calculator.fill({ freightUsd: '40' });
  await calculator.press('Save');

  await expect(page.getByLabel('Scenario 1, Freight US$: 40.00, changed')).toBeVisible();
  await screens.goBack();
  await expect(screens.getButton('Scenarios (1)')).toBeVisible();
});

for (const { width, visibleCount } of [
  { width: 390, visibleCount: 3 },
  { width: 320, visibleCount: 2 },
]) {
  test(`the scenario chart and table show ${visibleCount} whole columns at ${width} pt`, async ({
    app,
    page,
  }) => {
    const quote = buildOffer('', { quantity: 8, unitPrice: '240', salePricePen: '2999' });
    const { input } = buildOffer('', { quantity: 8, unitPrice: '240', salePricePen: '800' });
    const scenarios = Array.from({ length: 6 }, () => buildScenario(quote, { input }));
    await page.setViewportSize({ width, height: 1400 });
    await app.open({ databasePath: await createQuoteDatabase([quote, ...scenarios]) });

    await new QuoteScreens(page).press(PRODUCT_NAME, 'Scenarios');

    for (const columns of [page.getByLabel(', Cost S/'), page.getByLabel(', Total S/')]) {
      await expect(columns.nth(visibleCount - 1)).toBeInViewport({ ratio: 0.99 });
      await expect(columns.nth(visibleCount)).not.toBeInViewport({ ratio: 0.01 });
    }
  });
}

for (const theme of ['light', 'dark'] as const) {
  test(`the quote screens pass axe in the ${theme} theme`, async ({ app, page }) => {
    const screens = new QuoteScreens(page);
    const quote = buildOffer('Yiwu Time', {}, { rateUsed: '3.4' });
    const loss = buildOffer('Canton Tech', { unitPrice: '14', salePricePen: '40' });
    const quotes = [
      { ...quote, createdAt: new Date().toISOString() },
      buildScenario(quote, { input: loss.input }),
      loss,
    ];
    await app.open({ theme, databasePath: await createQuoteDatabase(quotes) });

    async function checkScreen(buttonName: string, expectedText: string) {
      await screens.press(buttonName);
      await page.getByText(expectedText).filter({ visible: true }).first().hover();
      await expectAccessible(page);
    }

    await checkScreen('Quote history', 'Scenario 1');
    await checkScreen(PRODUCT_NAME, 'Repeat order');
    await checkScreen('Scenarios', 'Your scenarios');
    await screens.goBack();
    await checkScreen('Compare', 'Choose 2 to 5 quotes');
    await checkScreen('Compare 2 quotes', 'Lowest cost');
  });
}
