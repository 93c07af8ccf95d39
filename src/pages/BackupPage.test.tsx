import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildBackup,
  buildCompleteBackup,
  buildLargeBackup,
  buildRateAlert,
  buildRateSnapshot,
} from '../../test/builders/backup';
import { buildQuote } from '../../test/builders/quote';
import { createFakeServices } from '../../test/createFakeServices';
import { createTestDatabase } from '../../test/createTestDatabase';
import { renderApp } from '../../test/renderApp';
import { openTab, pressButton } from '../../test/steps/controls';
import { serializeBackup } from '../features/backup/backupFile';
import { saveQuotes } from '../features/quotes/quoteRepository';

async function openBackupPage(quotes = []) {
  const services = createFakeServices();
  await saveQuotes(await createTestDatabase(services.database), quotes);
  await renderApp(services);
  await openTab('More');
  await pressButton('Backup');
  await screen.findByText(/^\d+ quotes?$/);
  return services;
}

async function previewBackup(services, backup) {
  services.fileSystem.setPickedFile('arribo-backup.json', serializeBackup(backup));
  await pressButton(/^Restore a backup/);
  await screen.findByText('Backup saved on');
}

describe('exporting', () => {
  it.each([
    {
      button: 'Save a backup',
      fileName: /^arribo-backup-[\d-]{15}\.json$/,
      mimeType: 'application/json',
      toast: 'Backup ready',
    },
    {
      button: /^Export for Excel/,
      fileName: /^arribo-quotes-[\d-]{15}\.csv$/,
      mimeType: 'text/csv',
      toast: 'Quotes exported',
    },
  ])('shares a dated $mimeType file', async ({ button, fileName, mimeType, toast }) => {
    const { share, fileSystem } = await openBackupPage([buildQuote()]);

    await pressButton(button);

    await screen.findByText(toast);
    expect(share.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(fileName), mimeType },
    ]);
    expect(fileSystem.textByUri.get(share.sharedFiles[0].uri)).toContain('Reloj deportivo');
  });

  it('reports neither success nor failure when the share sheet is cancelled', async () => {
    const { share } = await openBackupPage();
    share.result = 'cancelled';

    await pressButton('Save a backup');

    await screen.findByRole('button', { name: 'Save a backup', busy: false });
    expect(screen.queryByText(/Backup ready|couldn’t/)).not.toBeOnTheScreen();
  });

  it('says so when the file cannot be written', async () => {
    const { fileSystem } = await openBackupPage();
    jest.spyOn(fileSystem, 'writeTemporaryFile').mockRejectedValue(new Error('disk full'));

    await pressButton('Save a backup');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /couldn’t save the backup.*free space/,
    );
  });

  it('offers no CSV without a quote', async () => {
    await openBackupPage();

    expect(screen.getByText('Save a quote first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Export for Excel/ })).not.toBeOnTheScreen();
  });
});

describe('picking a file', () => {
  it('shows no error when the picker is cancelled', async () => {
    await openBackupPage();

    await pressButton(/^Restore a backup/);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('explains that the CSV is not a backup', async () => {
    const { fileSystem } = await openBackupPage();
    fileSystem.setPickedFile('arribo-quotes.csv', '\ufeff"Quote","Date"\r\n1,2025-01-10\r\n');

    await pressButton(/^Restore a backup/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/CSV for Excel, not a backup/);
  });

  it('names the record of a damaged file', async () => {
    const { fileSystem } = await openBackupPage();
    const quotes = [buildQuote(), buildQuote({ updatedAt: 'yesterday' })];
    fileSystem.setPickedFile('arribo-backup.json', serializeBackup(buildBackup({ quotes })));

    await pressButton(/^Restore a backup/);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /record 2 of “Quotes” has an invalid value/,
    );
  });

  it('previews the date of the file and the outcome of its records', async () => {
    const backup = buildCompleteBackup();
    const services = await openBackupPage([backup.quotes.at(-1)]);

    await previewBackup(services, backup);

    expect(screen.getByText(/^10 Feb 2025/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quotes: 1 to add, 1 unchanged')).toBeOnTheScreen();
    expect(screen.getByLabelText('Settings: From the backup')).toBeOnTheScreen();
  });

  it('offers no restore when the device has everything', async () => {
    const quotes = [buildQuote()];
    const services = await openBackupPage(quotes);

    await previewBackup(services, buildBackup({ quotes }));

    expect(screen.getByText(/nothing to restore/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).not.toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('shows the new counts', async () => {
    await previewBackup(await openBackupPage(), buildCompleteBackup());

    await pressButton('Restore');

    expect(await screen.findByText('2 quotes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shipments: 1')).toBeOnTheScreen();
  });

  it('writes nothing when the preview is cancelled', async () => {
    const services = await openBackupPage();
    await previewBackup(services, buildCompleteBackup());

    await pressButton('Cancel');

    await screen.findByText('0 quotes');
    expect(await services.database.countRows('quotes')).toBe(0);
  });

  it('keeps the preview after a failure, for another attempt', async () => {
    const services = await openBackupPage();
    await previewBackup(services, buildCompleteBackup());
    services.database.failingStatement = /into "rateAlerts"/;
    await pressButton('Restore');
    await screen.findByText('We couldn’t restore the backup');
    services.database.failingStatement = null;

    await pressButton('Restore');

    expect(await screen.findByText('2 quotes')).toBeOnTheScreen();
  });

  it('rolls back when it is cancelled while it runs', async () => {
    const services = await openBackupPage();
    await previewBackup(services, buildLargeBackup(200));
    const execute = services.database.execute.bind(services.database);
    jest.spyOn(services.database, 'execute').mockImplementation((...parameters) => {
      services.clock.advanceTime(100);
      return execute(...parameters);
    });
    await pressButton('Restore');

    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    await screen.findByText(/^Restore cancelled/);
    expect(await services.database.countRows('quotes')).toBe(0);
  });

  it('does not notify an alert that the current rate already meets', async () => {
    const services = await openBackupPage();
    services.notifications.permission = 'granted';
    const rateAlerts = [buildRateAlert({ direction: 'below', threshold: '3.6' })];
    await previewBackup(
      services,
      buildBackup({ rateAlerts, rateSnapshots: [buildRateSnapshot({ rate: '3.7' })] }),
    );

    await pressButton('Restore');
    await screen.findByText('Backup restored');
    await act(() => services.backgroundScheduler.runTask());

    expect(services.notifications.shown).toEqual([]);
  });
});
