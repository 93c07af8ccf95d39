import type { ApiSchemas } from '../api/types';

export type TrackedShipment = ApiSchemas['Shipment'];

export interface LookupOptions {
  language: ApiSchemas['Language'];
  mode: ApiSchemas['LookupMode'];
}

export interface Tracker {
  /** Rejects with an ApiError for every failure other than an unknown number. */
  lookup(trackingNumber: string, options: LookupOptions): Promise<TrackedShipment | 'notFound'>;
}
