import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../../i18n/useDateFormat';

const TIME_WITH_OFFSET = /T.*[Z+-]/;

/**
 * Returns the formatter of DHL's timestamps. An instant is shown in the device's time zone. A date,
 * or a local time whose zone DHL does not give, is shown as written.
 */
export function useTimestampFormat(): (timestamp: string, now: Date) => string {
  const { t } = useTranslation('tracking');
  const { formatDay, formatDayAndTime } = useDateFormat();
  return (timestamp, now) => {
    if (!timestamp.includes('T')) return formatDay(timestamp, now);
    // No-break spaces move the day and the time to the next line together.
    const time = formatDayAndTime(timestamp, now).replace(/ /g, '\u00a0');
    return TIME_WITH_OFFSET.test(timestamp) ? time : t('detail.localTime', { time });
  };
}
