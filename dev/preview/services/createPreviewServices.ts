import { systemClock } from '../../../src/services/Clock';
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

/** Returns the real server's clients and a browser stand-in for each device service. */
export function createPreviewServices(apiBaseUrl: string): Services {
  const tokenStorage = createTextStorage('token');
  const databaseUrl = new URLSearchParams(location.search).get('database');
  return {
    ...createServerServices(apiBaseUrl, tokenStorage),
    appLifecycle: createAppLifecycle(),
    backgroundScheduler: { schedule: async (task) => deviceControls.backgroundTask.set(task) },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => void navigator.clipboard.writeText(text),
    },
    clock: systemClock,
    database: new SqlJsDatabase(databaseUrl ? createPreparedFile(databaseUrl) : indexedDbFile),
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
