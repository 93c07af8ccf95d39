import { configureStore } from '@reduxjs/toolkit';

import { serializeBackup } from '../src/features/backup/backupFile';
import type { Backup } from '../src/features/backup/backupFormat';
import { shareBackup } from '../src/features/backup/exportThunks';
import type { ReportProgress } from '../src/features/backup/progress';
import { readDeviceData } from '../src/features/backup/readDeviceData';
import { previewRestore, restoreBackup } from '../src/features/backup/restoreThunks';
import { draftsSlice } from '../src/features/calculator/draft/draftsSlice';
import { settingsSlice } from '../src/features/settings/settingsSlice';
import { createI18n } from '../src/i18n/createI18n';
import { buildBackup } from './builders/backup';
import { createFakeServices } from './createFakeServices';
import { createTestDatabase } from './createTestDatabase';

export const ignoreProgress: ReportProgress = async () => {};
export const translateBackup = createI18n('en').getFixedT('en', 'backup');

/** Returns a device without screens that holds `initialData`, with its backup operations. */
export async function createTestDevice(initialData?: Partial<Backup>) {
  const services = createFakeServices();
  const db = await createTestDatabase(services.database);
  const store = configureStore({
    reducer: { settings: settingsSlice.reducer, drafts: draftsSlice.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, db } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  function previewText(text: string) {
    services.fileSystem.setPickedFile('backup.json', text);
    return store.dispatch(previewRestore(services.fileSystem.pickedFile, ignoreProgress));
  }

  async function restoreText(text: string, reportProgress = ignoreProgress) {
    const { backup, summary } = await previewText(text);
    await store.dispatch(restoreBackup(backup, reportProgress));
    return summary;
  }

  function restoreData(data: Partial<Backup>, reportProgress = ignoreProgress) {
    return restoreText(serializeBackup(buildBackup(data)), reportProgress);
  }

  async function exportText() {
    await store.dispatch(shareBackup(translateBackup, ignoreProgress));
    return services.fileSystem.textByUri.get(services.share.sharedFiles.at(-1).uri);
  }

  /** Returns the rows of every table that SQLite lists, whether or not the backup knows it. */
  async function dumpTables() {
    const { database } = services;
    const tables = await database.execute("select name from sqlite_schema where type = 'table'");
    const rowsByTable: Record<string, string[]> = {};
    for (const { name } of tables.rows) {
      const { rows } = await database.execute(`select * from "${name}"`);
      rowsByTable[String(name)] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return rowsByTable;
  }

  if (initialData) await restoreData(initialData);
  return {
    services,
    db,
    store,
    previewText,
    restoreText,
    restoreData,
    exportText,
    dumpTables,
    dumpState: async () => ({ tables: await dumpTables(), ...store.getState() }),
    readData: () => readDeviceData(db, store.getState(), ignoreProgress),
  };
}
