import { openDatabase } from '../database/openDatabase';
import { readSettings } from '../features/settings/readSettings';
import type { Settings } from '../features/settings/settingsSchema';
import type { Services } from '../services/Services';
import { createStore, type AppStore } from './createStore';

export type Startup =
  { status: 'ready'; store: AppStore } | { status: 'failed'; settings: Settings };

/** Reads the device's data. A failure leaves the database as it is, for another attempt. */
export async function startApp(services: Services): Promise<Startup> {
  const settings = await readSettings(services.settingsStorage);
  try {
    const db = await openDatabase(services.database);
    return { status: 'ready', store: await createStore({ services, db }, settings) };
  } catch {
    return { status: 'failed', settings };
  }
}
