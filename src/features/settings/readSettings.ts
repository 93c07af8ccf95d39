import type { TextStorage } from '../../services/TextStorage';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settingsSchema';

/** Returns the defaults for unreadable settings, which must not keep the app from starting. */
export async function readSettings(settingsStorage: TextStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await settingsStorage.read()) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}
