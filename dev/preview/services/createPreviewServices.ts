import { systemClock } from '../../../src/services/Clock';
import type { Database } from '../../../src/services/Database';
import type { Services } from '../../../src/services/Services';
import { deviceControls } from '../device/deviceControls';
import { createAppLifecycle } from './createAppLifecycle';
import { createServerServices } from './createServerServices';
import { createTextStorage } from './createTextStorage';
import { createPreparedFile, indexedDbFile } from './databaseFile';
import { device } from './device';
import { notifications } from './notifications';
import { fileSystem, imagePicker } from './pickers';
import { share } from './share';
import { SqlJsDatabase } from './SqlJsDatabase';

function createDatabase(): Database {
  const databaseUrl = new URLSearchParams(location.search).get('database');
  const database = new SqlJsDatabase(databaseUrl ? createPreparedFile(databaseUrl) : indexedDbFile);
  return {
    open: () => database.open(),
    execute: (sql, parameters) =>
      deviceControls.isDatabaseBlocked.get()
        ? new Promise(() => undefined)
        : database.execute(sql, parameters),
  };
}

/** Returns the real server's clients and a browser stand-in for each device service. */
export function createPreviewServices(apiBaseUrl: string): Services {
  const tokenStorage = createTextStorage('token');
  return {
    ...createServerServices(apiBaseUrl, tokenStorage),
    appLifecycle: createAppLifecycle(),
    backgroundScheduler: { schedule: async (task) => deviceControls.backgroundTask.set(task) },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => void navigator.clipboard.writeText(text),
    },
    clock: systemClock,
    database: createDatabase(),
    device,
    fileSystem,
    imagePicker,
    networkStatus: deviceControls.isOnline,
    notifications,
    settingsStorage: createTextStorage('settings'),
    share,
    tokenStorage,
  };
}
