import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { CalculatorScreen, THREE_PRODUCTS } from '../browser/CalculatorScreen';
import { expectAccessible } from '../browser/expectAccessible';
import { test } from '../browser/fixtures';

async function checkPage(page: Page, buttonName: string, expectedHeading: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await page.getByRole('heading', { name: expectedHeading }).waitFor();
  await expectAccessible(page);
}

async function checkSheet(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  const sheet = page.getByRole('dialog');
  await sheet.waitFor();
  // Text has less contrast while the sheet fades in.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await expectAccessible(page, '[role="dialog"]');
  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
}

for (const theme of ['light', 'dark'] as const) {
  test.describe(`in the ${theme} theme`, () => {
    test('Calculate home and the import guide pass axe', async ({ app, page }) => {
      await app.open({ theme });
      await page.getByText('S/ 3.500').waitFor();

      await expectAccessible(page);
      await checkPage(page, 'Before you buy', 'The basics');
      await checkPage(page, 'Phones', 'By courier');
    });

    test('a guide article passes axe', async ({ app, page }) => {
      await app.open({ theme });
      await page.getByRole('button', { name: 'Before you buy' }).click();

      await checkPage(page, 'Customs terms', 'CIF value');
    });

    test("the calculator's sheets pass axe", async ({ app, page }) => {
      const calculator = new CalculatorScreen(page);
      await app.open({ theme });
      await calculator.open('simplified');
      await calculator.fillProducts(THREE_PRODUCTS);

      for (const buttonName of [
        'FOB value',
        'Category',
        'Estimate freight',
        'What should I charge?',
        'Share summary',
      ]) {
        await checkSheet(page, buttonName);
      }
    });

    test('More, its sheets and About pass axe', async ({ app, page }) => {
      await app.open({ theme });
      await page.getByRole('tab', { name: 'More' }).click();

      await expectAccessible(page);
      await checkSheet(page, 'Insurance');
      await checkSheet(page, 'Tax regime');
      await checkPage(page, 'About Arribo', 'Your data is yours');
    });

    test('the fatal error page passes axe', async ({ app, page }) => {
      const databasePath = test.info().outputPath('corrupt.sqlite');
      await writeFile(databasePath, 'not a SQLite file');

      await app.open({ theme, databasePath });

      await expectAccessible(page);
    });
  });
}
