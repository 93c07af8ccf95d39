import type { ApiErrorCode } from '../../api/ApiError';
import type { ApiSchemas } from '../../api/types';

/** An instant with an offset, a local time at the event, or a date. */
type CarrierTimestamp = ApiSchemas['CarrierTimestamp'];

export interface ShipmentRow {
  id: string;
  carrier: 'DHL';
  trackingNumber: string;
  label: string | null;
  status: ApiSchemas['ShipmentStatus'];
  customsStage: ApiSchemas['CustomsStage'] | null;
  statusDescription: string | null;
  remark: string | null;
  nextSteps: string | null;
  origin: string | null;
  destination: string | null;
  estimatedDelivery: CarrierTimestamp | null;
  service: string | null;
  weightKg: string | null;
  pieces: number | null;
  /** A copy from the newest event, so that the list reads no events. */
  lastEventTimestamp: CarrierTimestamp | null;
  /** When DHL returned this data, by the server's clock. */
  lastCheckedAt: string;
  /** The start of the minimum interval between refreshes, by the device's clock. */
  lastRefreshedAt: string | null;
  /** Why the last refresh brought no current data. */
  staleReason: ApiErrorCode | null;
  /** 1 from a change of status or customs stage until the user sees it or is notified. */
  hasUnseenChange: 0 | 1;
  createdAt: string;
  /** When the user last edited it. A refresh changes lastCheckedAt only. */
  updatedAt: string;
}

export interface ShipmentEventRow {
  shipmentId: string;
  /** 0 is the newest. DHL's events have no id and can share a timestamp. */
  position: number;
  timestamp: CarrierTimestamp | null;
  location: string | null;
  description: string;
  statusCode: ApiSchemas['ShipmentStatus'];
}
