import type { Language } from '../../lib/Language';
import type { Settings } from './settingsSchema';

/** The system setting means English on a device set to English, and Spanish on any other. */
export function resolveLanguage(setting: Settings['language'], deviceLocale: string): Language {
  if (setting !== 'system') return setting;
  return /^en(?:[-_]|$)/i.test(deviceLocale) ? 'en' : 'es';
}
