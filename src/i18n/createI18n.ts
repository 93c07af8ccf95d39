import { createInstance, type i18n } from 'i18next';

import type { Language } from '../lib/Language';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof es;
  }
}

/** Returns an instance that is ready at once, since the catalogs are bundled. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { es, en },
    defaultNS: 'common',
    // The result is never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
