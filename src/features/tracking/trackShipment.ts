import type { Language } from '../../lib/Language';
import type { AppContext } from '../../state/thunk';
import { lookUpShipment } from './lookUpShipment';
import { findShipmentByNumber } from './shipmentQueries';
import { createShipment } from './shipmentRepository';

/** Returns the id of the shipment with trackingNumber, which it looks up and saves if it is new. */
export async function trackShipment(
  { db, services }: AppContext,
  { trackingNumber, language }: { trackingNumber: string; language: Language },
): Promise<string> {
  const saved = await findShipmentByNumber(db, trackingNumber);
  if (saved) return saved.id;
  const tracked = await lookUpShipment(services, trackingNumber, {
    language,
    mode: 'standard',
  });
  return createShipment(db, tracked, services.clock.now());
}
