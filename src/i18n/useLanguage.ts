import { useTranslation } from 'react-i18next';

import type { Language } from '../lib/Language';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
