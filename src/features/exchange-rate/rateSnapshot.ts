import Big from 'big.js';
import { formatISO } from 'date-fns/formatISO';

import type { RateSnapshotRow } from '../../database/tables/rateSnapshots';
import type { RateRecord } from '../../services/RateSource';

export type RateSnapshot = RateSnapshotRow;

/** The id and the source of the rate that the user typed. */
export const MANUAL_SOURCE = 'manual';

export function isManualRate(snapshot: RateSnapshot): boolean {
  return snapshot.source === MANUAL_SOURCE;
}

export function createOfficialSnapshot(record: RateRecord): RateSnapshot {
  return {
    id: record.date,
    pair: record.pair,
    rate: new Big(record.rate).toFixed(),
    buyRate: new Big(record.buy).toFixed(),
    date: record.date,
    source: record.source,
    fetchedAt: new Date(record.fetchedAt).toISOString(),
  };
}

export function createManualSnapshot(rate: string, now: Date): RateSnapshot {
  return {
    id: MANUAL_SOURCE,
    pair: 'USDPEN',
    rate,
    buyRate: null,
    date: formatISO(now, { representation: 'date' }),
    source: MANUAL_SOURCE,
    fetchedAt: now.toISOString(),
  };
}
