import Big from 'big.js';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { HISTORY_DAY_COUNT } from './rateRepository';
import type { RateSnapshot } from './rateSnapshot';

/** Peru has no daylight saving time. */
const LIMA_UTC_OFFSET_MS = -5 * 60 * 60_000;

export interface DailyChange {
  direction: 'up' | 'down' | 'flat';
  /** Never negative. */
  percent: string;
  previousDate: string;
}

/** Returns the calendar date in Lima, where SUNAT's day starts. */
export function getLimaDate(now: Date): string {
  return new Date(now.getTime() + LIMA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the snapshots of the 30 days that end on today. */
export function getRecentHistory(history: readonly RateSnapshot[], today: string): RateSnapshot[] {
  return history.filter(({ date }) => countDaysBetween(date, today) < HISTORY_DAY_COUNT);
}

const directions = { 1: 'up', 0: 'flat', [-1]: 'down' } as const;

/** Compares the two newest snapshots. Returns null when there are fewer. */
export function getDailyChange(history: readonly RateSnapshot[]): DailyChange | null {
  const [previous, latest] = history.slice(-2);
  if (!previous || !latest) return null;
  const difference = new Big(latest.rate).minus(previous.rate);
  return {
    direction: directions[difference.cmp(0)],
    percent: difference.abs().div(previous.rate).times(100).toFixed(),
    previousDate: previous.date,
  };
}

/** Returns the lowest and the highest of one or more rates. */
export function getRateRange(rates: readonly string[]): { min: string; max: string } {
  return {
    min: rates.reduce((min, rate) => (new Big(rate).lt(min) ? rate : min)),
    max: rates.reduce((max, rate) => (new Big(rate).gt(max) ? rate : max)),
  };
}
