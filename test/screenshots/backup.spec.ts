import { serializeBackup } from '../../src/features/backup/backupFile';
import { saveQuotes } from '../../src/features/quotes/quoteRepository';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { chooseFile, createTextFile } from '../browser/chooseFile';
import { createDatabaseFile } from '../browser/createDatabaseFile';
import { buildCompleteBackup, buildLargeBackup, buildRateAlert, LATER } from '../builders/backup';
import { test as base, expect } from './fixtures';

const test = base.extend({
  catalog: ({ language }, use) => use({ es, en }[language].backup),
  openBackupPage: ({ app, page, language, catalog }, use) =>
    use(async (databasePath?: string) => {
      await app.open({ databasePath });
      await page.getByRole('tab', { name: { es, en }[language].common.tabs.more }).click();
      await page.getByRole('button', { name: catalog.title }).click();
    }),
  pickBackup: ({ page, catalog }, use) =>
    use((backup) =>
      chooseFile(
        page.getByRole('button', { name: catalog.overview.restore }),
        createTextFile(`${catalog.fileNames.backup}-2025-02-10-0900.json`, serializeBackup(backup)),
      ),
    ),
  confirmButton: ({ page, catalog }, use) =>
    use(page.getByRole('button', { name: catalog.preview.confirm, exact: true })),
});

test('restoring', async ({
  page,
  catalog,
  openBackupPage,
  pickBackup,
  confirmButton,
  takeScreenshot,
}) => {
  const { quotes } = buildLargeBackup(128);
  const backup = buildCompleteBackup();
  backup.quotes.push(
    ...quotes.map((quote, index) => (index < 5 ? { ...quote, updatedAt: LATER } : quote)),
  );
  await openBackupPage(await createDatabaseFile((db) => saveQuotes(db, quotes.slice(0, 96))));

  await pickBackup(backup);
  await expect(confirmButton).toBeVisible();
  await takeScreenshot('preview');

  await confirmButton.click();
  await expect(page.getByText(catalog.tasks.restore.succeeded)).toBeVisible();
  await takeScreenshot('restored');

  await pickBackup(backup);
  await expect(page.getByText(catalog.preview.upToDate)).toBeVisible();
  await expect(page.getByText(catalog.tasks.restore.succeeded)).toBeHidden();
  await takeScreenshot('up-to-date');
});

test('empty and failed', async ({
  page,
  openBackupPage,
  pickBackup,
  confirmButton,
  takeScreenshot,
}) => {
  const backup = buildCompleteBackup();
  // The scenario violates this index, which fails the restore after its preview.
  await openBackupPage(
    await createDatabaseFile((db) =>
      db.schema.createIndex('uniqueSupplier').on('quotes').column('supplier').unique().execute(),
    ),
  );
  await takeScreenshot('empty');

  await pickBackup({ ...backup, shipments: [] });
  await expect(page.getByRole('alert')).toBeVisible();
  await takeScreenshot('damaged-file');

  const rateAlerts = Array.from({ length: 22 }, (_, index) =>
    buildRateAlert({ threshold: `3.${index}1` }),
  );
  await pickBackup({ ...backup, rateAlerts });
  await expect(confirmButton).toBeVisible();
  await takeScreenshot('alert-limit');

  await confirmButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await takeScreenshot('restore-failed', { fullPage: false });
});

test('progress', async ({
  page,
  catalog,
  openBackupPage,
  pickBackup,
  confirmButton,
  takeScreenshot,
}) => {
  test.slow();
  await openBackupPage();
  // Enough quotes for each task to outlast the wait before a screenshot.
  await pickBackup(buildLargeBackup(10_000));
  await confirmButton.click({ timeout: 60_000 });
  await takeScreenshot('restoring', { fullPage: false });

  await page.getByRole('button', { name: catalog.overview.csv }).click({ timeout: 110_000 });
  await takeScreenshot('exporting', { fullPage: false });
});

test('loading', async ({ app, page, catalog, takeScreenshot }) => {
  await app.open();
  await page.getByRole('tab').last().click();
  await app.blockDatabase();
  await page.getByRole('button', { name: catalog.title }).click();
  await takeScreenshot('loading');
});
