import type { ApiSchemas } from '../api/types';

export type RateRecord = ApiSchemas['Rate'];

/** SUNAT's USD/PEN rate. Both methods reject with an ApiError. */
export interface RateSource {
  fetch(): Promise<RateRecord>;
  /** Returns the last 30 days, oldest first. */
  fetchHistory(): Promise<RateRecord[]>;
}
