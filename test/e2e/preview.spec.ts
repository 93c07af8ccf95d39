import { expectAccessible } from '../browser/expectAccessible';
import { expect, test } from '../browser/fixtures';

function getPhone(page) {
  return page.getByTitle('Phone').contentFrame();
}

async function expectRateShown(page, rate) {
  await expect(getPhone(page).getByText(rate).first()).toBeVisible();
}

test.use({ viewport: { width: 1100, height: 920 } });

test.beforeEach(async ({ page, previewUrl, setRate }) => {
  await setRate(3.62);
  await page.goto(previewUrl);
  await expectRateShown(page, '3.620');
});

test('pushes the rate that the control sets to the app', async ({ page }) => {
  await page.getByLabel('SUNAT sell rate').fill('3.58');
  await page.getByRole('button', { name: 'Set rate' }).click();

  await expectRateShown(page, '3.580');
});

test('restarts offline with the rate stored in SQLite', async ({ page, setRate }) => {
  await page.getByRole('switch', { name: 'Offline' }).check();
  await setRate(3.7);

  const restart = page.waitForEvent('frameattached');
  await page.getByRole('button', { name: 'Restart app' }).click();
  await restart;

  await expectRateShown(page, '3.620');
});

test('erases the stored data after a confirmation', async ({ page }) => {
  await page.route('**/rates/*', (route) => route.abort());
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Erase data' }).click();

  await expect(getPhone(page).getByRole('button', { name: /enter.*rate/i })).toBeVisible();
});

test('reports denied notifications to the app', async ({ page }) => {
  await getPhone(page).getByRole('tab', { name: 'Rate' }).click();

  await page.getByRole('switch', { name: 'Deny notifications' }).check();

  await expect(getPhone(page).getByRole('button', { name: /settings/i })).toBeVisible();
});

test('runs the background task that the app scheduled', async ({ page }) => {
  await page.getByRole('button', { name: 'Run background task' }).click();

  await expect(page.getByText(/^Finished at/)).toBeVisible();
});

test("resizes the app's window", async ({ page }) => {
  await page.getByRole('button', { name: '320' }).click();

  await expect(getPhone(page).locator('body')).toHaveCSS('width', '320px');
});

test('has no accessibility violation', async ({ page }) => {
  await expectAccessible(page);
});
