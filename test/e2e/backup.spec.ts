import { readFile } from 'node:fs/promises';

import { chooseFile } from '../browser/chooseFile';
import { expectAccessible } from '../browser/expectAccessible';
import { expect, test } from '../browser/fixtures';
import { PreviewApp } from '../browser/PreviewApp';
import { VERSION_1_PATH } from '../builders/backup';

async function openBackupPage({ page }: PreviewApp) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Backup' }).click();
}

function pickBackup({ page }: PreviewApp, filePath: string) {
  return chooseFile(page.getByRole('button', { name: 'Restore a backup' }), filePath);
}

async function restoreFile(app: PreviewApp, filePath: string) {
  await openBackupPage(app);
  await pickBackup(app, filePath);
  await app.page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(app.page.getByText('Backup restored')).toBeVisible();
}

/** Presses the button, saves the file from the share sheet and returns its path. */
async function downloadFile(app: PreviewApp, buttonName: string) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.page.getByRole('button', { name: buttonName }).click();
  await app.getSystemDialog().getByRole('button', { name: 'Download' }).click();
  const download = await downloadEvent;
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

async function expectRestoredScreens({ page }: PreviewApp) {
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Insurance, 0.75 %' })).toBeVisible();
  await page.getByRole('tab', { name: 'Rate' }).click();
  await expect(page.getByRole('button', { name: /S\/ 3\.400/ }).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Track' }).click();
  await expect(page.getByRole('button', { name: /^Audífonos/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Calculate' }).click();
  await expect(page.getByRole('button', { name: /^Audífonos Bluetooth/ })).toBeVisible();
  await page.getByRole('button', { name: /^Exempt/ }).click();
  await expect(page.getByRole('textbox', { name: /^Supplier/ })).toHaveValue('Ningbo Light');
}

test('a saved backup restores on another phone and survives a restart', async ({
  app,
  page,
  browser,
}) => {
  await app.open();
  await restoreFile(app, VERSION_1_PATH);
  const filePath = await downloadFile(app, 'Save a backup');
  const otherApp = new PreviewApp(await browser.newPage(), new URL('.', page.url()).href);
  await otherApp.open();

  await restoreFile(otherApp, filePath);
  await otherApp.restart();

  await expectRestoredScreens(otherApp);
  await otherApp.page.close();
});

test('the tabs that were already open show the restored data at once', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Track' }).click();
  await page.getByRole('tab', { name: 'Rate' }).click();

  await restoreFile(app, VERSION_1_PATH);

  await page.getByLabel(/back$/i).click();
  await expectRestoredScreens(app);
});

test('the CSV is UTF-8 with a byte order mark', async ({ app }) => {
  await app.open();
  await restoreFile(app, VERSION_1_PATH);

  const bytes = await readFile(await downloadFile(app, 'Export for Excel'));

  expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(bytes.toString('utf8')).toContain('"Audífonos Bluetooth",50,USD');
});

test('the overview, its error and the preview are accessible', async ({ app, page }) => {
  await app.open();
  await openBackupPage(app);
  await pickBackup(app, __filename);
  await expect(page.getByRole('alert')).toContainText('isn’t an Arribo backup');
  await expectAccessible(page);

  await pickBackup(app, VERSION_1_PATH);
  await expect(page.getByRole('group', { name: 'Quotes: 2 to add' })).toBeVisible();
  await expectAccessible(page);
});
