import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../Language';

const locales = { es, en: enUS };

const patterns = {
  time: { es: 'HH:mm', en: 'HH:mm' },
  short: { es: 'd MMM', en: 'd MMM' },
  shortWithYear: { es: 'd MMM yyyy', en: 'd MMM yyyy' },
  shortWithWeekday: { es: 'EEEE d\u00a0MMM', en: 'EEEE d\u00a0MMM' },
  long: { es: "d 'de' MMMM", en: 'd MMMM' },
  longWithYear: { es: "d 'de' MMMM 'de' yyyy", en: 'd MMMM yyyy' },
  longWithWeekday: { es: "EEEE d 'de' MMMM", en: 'EEEE d MMMM' },
  monthWithYear: { es: "MMMM 'de' yyyy", en: 'MMMM yyyy' },
};

export type DateStyle = keyof typeof patterns;

/**
 * Formats ISO 8601 text. An instant is shown in the device's time zone. A calendar date, or a time
 * without an offset, is shown as written in every time zone.
 */
export function formatDate(isoText: string, style: DateStyle, language: Language): string {
  return format(parseISO(isoText), patterns[style][language], { locale: locales[language] });
}
