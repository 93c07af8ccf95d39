import type { Db } from '../../src/database/schema';
import { createShipment, updateShipment } from '../../src/features/tracking/shipmentRepository';
import type { TrackedShipment } from '../../src/services/Tracker';
import { createTrackedShipment } from '../fakes/FakeTracker';

/** Saves a shipment as if it had been tracked at its lastCheckedAt, and returns its id. */
export async function saveShipment(
  db: Db,
  { label, ...overrides }: Partial<TrackedShipment> & { label?: string } = {},
) {
  const tracked = createTrackedShipment(overrides);
  const id = await createShipment(db, tracked, new Date(tracked.lastCheckedAt));
  if (label) await updateShipment(db, id, { label });
  return id;
}
