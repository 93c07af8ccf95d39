import { MAX_ALERT_COUNT } from '../../src/features/rate-alerts/rateAlert';
import { createAlert } from '../../src/features/rate-alerts/rateAlertRepository';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { createDatabaseFile } from '../browser/createDatabaseFile';
import { expect, test } from './fixtures';

test('rate and alerts', async ({ app, page, language, setRate, takeScreenshot }) => {
  const { common, rateAlerts } = { es, en }[language];
  await app.open();
  await page.getByRole('tab', { name: common.tabs.rate }).click();
  await expect(page.getByLabel(rateAlerts.threshold)).toBeVisible();
  await takeScreenshot('first-use');

  await page.getByLabel(rateAlerts.threshold).fill('3.48');
  await page.getByRole('button', { name: rateAlerts.create }).click();
  await page.getByRole('slider').click();
  await takeScreenshot('alert-and-touched-day');

  await page.getByRole('button', { name: rateAlerts.edit }).click();
  await takeScreenshot('edit-alert', { fullPage: false });

  await page.getByRole('button', { name: common.close }).click();
  await setRate(3.475);
  await app.getNotifications().waitFor();
  await takeScreenshot('alert-fired');
});

test('limits', async ({ app, page, language, takeScreenshot }) => {
  const { common, exchangeRate, rateAlerts } = { es, en }[language];
  const databasePath = await createDatabaseFile(async (db) => {
    for (let index = 0; index < MAX_ALERT_COUNT; index += 1) {
      const threshold = (3.49 - index * 0.01).toFixed(2);
      await createAlert(db, { direction: 'below', threshold }, new Date(index));
    }
  });
  await app.open({ databasePath, notificationPermission: 'undetermined' });
  await page.getByRole('tab', { name: common.tabs.rate }).click();
  await page.getByRole('textbox', { name: exchangeRate.converter.USD }).fill('9999999.99');
  await page.getByRole('textbox', { name: exchangeRate.converter.USD }).blur();
  await takeScreenshot('alert-limit-and-large-amount');

  await page.getByRole('textbox', { name: exchangeRate.converter.PEN }).fill('US$ 30');
  await page.getByRole('textbox', { name: exchangeRate.converter.PEN }).blur();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await takeScreenshot('converter-invalid', { fullPage: false });

  await page.getByRole('button', { name: rateAlerts.edit }).first().click();
  await page.getByLabel(rateAlerts.threshold).fill('3.48');
  await page.getByRole('button', { name: common.save }).click();
  await takeScreenshot('alert-duplicate', { fullPage: false });
});

test('offline with notifications denied', async ({ app, page, language, takeScreenshot }) => {
  await app.open({ notificationPermission: 'denied' });
  await expect(page.getByText('S/ 3.500')).toBeVisible();
  await page.getByRole('tab', { name: { es, en }[language].common.tabs.rate }).click();
  await app.setOnline(false);
  await takeScreenshot('offline-and-denied');
});

test('failed refresh', async ({ app, page, language, takeScreenshot }) => {
  const { common } = { es, en }[language];
  await app.open();
  await expect(page.getByText('S/ 3.500')).toBeVisible();
  await page.route('**/rates/latest', (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable', message: 'unavailable' } }),
  );
  await app.restart();
  await page.getByRole('tab', { name: common.tabs.rate }).click();
  await page.getByRole('button', { name: common.retry }).waitFor();
  await takeScreenshot('stale', { fullPage: false });
});

test('first fetch', async ({ app, page, language, takeScreenshot }) => {
  await page.route('**/rates/latest', () => {});
  await app.open();
  await takeScreenshot('loading');
  await page.getByRole('tab', { name: { es, en }[language].common.tabs.rate }).click();
  await takeScreenshot('tab-loading');
  await app.setOnline(false);
  await takeScreenshot('tab-missing');
});

test('few days of history', async ({ app, page, language, takeScreenshot }) => {
  await page.route('**/rates/history', (route) =>
    route.continue({ url: `${route.request().url()}?days=4` }),
  );
  await app.open();
  await expect(page.getByText('S/ 3.500')).toBeVisible();
  await page.getByRole('tab', { name: { es, en }[language].common.tabs.rate }).click();
  await takeScreenshot('few-days');
});

test('manual rate', async ({ app, page, language, takeScreenshot }) => {
  const { common, exchangeRate } = { es, en }[language];
  await app.open({ isOnline: false });
  await takeScreenshot('missing');

  await page.getByRole('button', { name: exchangeRate.manual.enter }).click();
  await page.getByRole('textbox').fill('345');
  await page.getByRole('button', { name: exchangeRate.manual.submit }).click();
  await takeScreenshot('manual-invalid');

  await page.getByRole('textbox').fill('3.45');
  await page.getByRole('button', { name: exchangeRate.manual.submit }).click();
  await page.getByRole('tab', { name: common.tabs.rate }).click();
  await takeScreenshot('manual');
});
