import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, type DateStyle } from '../lib/dates/formatDate';
import { getAge } from '../lib/dates/getAge';
import type { Language } from '../lib/Language';
import { useLanguage } from './useLanguage';

export interface DateFormat {
  formatDate: (isoText: string, style: DateStyle) => string;
  /** "today", "yesterday", "7 Jan", or "7 Jan 2025" in another year. */
  formatDay: (isoText: string, now: Date) => string;
  /** "today, 09:36" */
  formatDayAndTime: (isoText: string, now: Date) => string;
  /** "5 min ago" */
  formatAge: (instant: string, now: Date) => string;
}

function createDateFormat(t: TFunction, language: Language): DateFormat {
  function formatDay(isoText: string, now: Date): string {
    const date = parseISO(isoText);
    const dayCount = differenceInCalendarDays(now, date);
    if (dayCount === 0) return t('today');
    if (dayCount === 1) return t('yesterday');
    return formatDate(isoText, isSameYear(date, now) ? 'short' : 'shortWithYear', language);
  }

  return {
    formatDate: (isoText, style) => formatDate(isoText, style, language),
    formatDay,
    formatDayAndTime: (isoText, now) =>
      `${formatDay(isoText, now)}, ${formatDate(isoText, 'time', language)}`,
    formatAge(instant, now) {
      const { unit, count } = getAge(instant, now);
      return count === 0 ? t('age.now') : t(`age.${unit}`, { count });
    },
  };
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createDateFormat(t, language), [t, language]);
}
