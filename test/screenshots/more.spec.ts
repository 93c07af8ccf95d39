import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { test } from './fixtures';

test('settings and about', async ({ app, page, language, takeScreenshot }) => {
  const { common, settings } = { es, en }[language];
  await app.open();
  await page.getByRole('tab', { name: common.tabs.more }).click();
  await takeScreenshot('settings');

  for (const key of ['currency', 'insurance', 'taxRegime', 'language']) {
    await page.getByRole('button', { name: settings[key].title }).click();
    await takeScreenshot(key, { fullPage: false });
    await page.getByRole('button', { name: common.close }).click();
  }

  await page.getByRole('button', { name: settings.about.title }).click();
  await takeScreenshot('about');
});

test('denied notifications and an invalid percentage', async ({
  app,
  page,
  language,
  takeScreenshot,
}) => {
  const { common, settings } = { es, en }[language];
  await app.open({ notificationPermission: 'denied' });
  await page.getByRole('tab', { name: common.tabs.more }).click();
  await takeScreenshot('notifications-denied');

  await page.getByRole('button', { name: settings.insurance.title }).click();
  await page.getByRole('textbox').fill('250');
  await page.getByRole('button', { name: common.save }).click();
  await takeScreenshot('insurance-invalid', { fullPage: false });
});
