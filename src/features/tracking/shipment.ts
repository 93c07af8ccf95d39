import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { ShipmentEventRow, ShipmentRow } from '../../database/tables/shipments';

export const MAX_LABEL_LENGTH = 60;

export type Shipment = ShipmentRow;
export type ShipmentEvent = ShipmentEventRow;

export interface ShipmentWithEvents {
  shipment: Shipment;
  /** Newest first. */
  events: ShipmentEvent[];
}

/** The one state that the user is shown: a status or a customs stage. */
export type ShipmentStage = Shipment['status'] | NonNullable<Shipment['customsStage']>;

export function getShipmentStage({
  status,
  customsStage,
}: Pick<Shipment, 'status' | 'customsStage'>): ShipmentStage {
  if (status === 'delivered') return status;
  // DHL can report an unpaid hold as a failure, and the payment is what the user can act on.
  if (status === 'failure' && customsStage !== 'payment-due') return status;
  return customsStage ?? status;
}

export function getShipmentName({ label, trackingNumber }: Shipment): string {
  return label ?? trackingNumber;
}

/** Returns DHL's delivery estimate, unless its day has passed or the shipment is not moving. */
export function getUpcomingDelivery(
  shipment: Pick<Shipment, 'status' | 'customsStage' | 'estimatedDelivery'>,
  now: Date,
): string | null {
  const { estimatedDelivery } = shipment;
  const isStopped = ['delivered', 'failure', 'payment-due'].includes(getShipmentStage(shipment));
  if (estimatedDelivery === null || isStopped) return null;
  return differenceInCalendarDays(parseISO(estimatedDelivery), now) >= 0 ? estimatedDelivery : null;
}
