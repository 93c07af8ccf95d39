export interface RateSnapshotRow {
  /** SUNAT's date, or "manual" for the one rate that the user typed. */
  id: string;
  pair: 'USDPEN';
  /** The sell rate. */
  rate: string;
  buyRate: string | null;
  /** The calendar date that the rate is for, as YYYY-MM-DD. */
  date: string;
  source: string;
  fetchedAt: string;
}
