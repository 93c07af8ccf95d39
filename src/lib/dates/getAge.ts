import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export interface Age {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
}

/** Returns the time since instant in its largest whole unit. A future instant is 0 minutes old. */
export function getAge(instant: string, now: Date): Age {
  const minuteCount = Math.max(0, differenceInMinutes(now, instant));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) return { unit: 'minutes', count: minuteCount };
  if (hourCount < 24) return { unit: 'hours', count: hourCount };
  return { unit: 'days', count: Math.floor(hourCount / 24) };
}
