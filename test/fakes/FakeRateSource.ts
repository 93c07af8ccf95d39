import type { ApiError } from '../../src/api/ApiError';
import type { RateRecord, RateSource } from '../../src/services/RateSource';
import { FakeNetworkStatus } from './FakeNetworkStatus';

const SPREAD = 0.01;

/** Returns a record that the server read at fetchedAt, with the given sell rate. */
export function createRateRecord(rate: number, fetchedAt = new Date()): RateRecord {
  return {
    pair: 'USDPEN',
    rate,
    buy: Number((rate - SPREAD).toFixed(3)),
    sell: rate,
    // The en-CA locale writes dates as YYYY-MM-DD.
    date: fetchedAt.toLocaleDateString('en-CA', { timeZone: 'America/Lima' }),
    source: 'SUNAT',
    fetchedAt: fetchedAt.toISOString(),
  };
}

export class FakeRateSource implements RateSource {
  /** The days before today, oldest first. */
  history: RateRecord[] = [];
  /** While it is set, both methods reject with it. */
  error: ApiError | null = null;
  fetchCount = 0;

  private rate = 3.5;

  constructor(private readonly networkStatus = new FakeNetworkStatus()) {}

  setRate(rate: number) {
    this.rate = rate;
  }

  async fetch() {
    this.fetchCount += 1;
    return this.readLatestRecord();
  }

  async fetchHistory() {
    return [...this.history, this.readLatestRecord()];
  }

  private readLatestRecord() {
    this.networkStatus.assertOnline();
    if (this.error) throw this.error;
    return createRateRecord(this.rate);
  }
}
