import type { ShipmentRecord } from '../backupFormat';
import { createMergePlan, type MergePlan } from './mergePlan';

interface ShipmentMerge {
  plan: MergePlan<ShipmentRecord>;
  /** Holds the shipments that the device already tracks. */
  localIdsByIncomingId: Map<string, string>;
}

/** Returns '' for a shipment that was never labelled, so that it loses to any edit. */
function getLabelEditedAt({ label, createdAt, updatedAt }: ShipmentRecord): string {
  return label === null && updatedAt === createdAt ? '' : updatedAt;
}

/** Merges the label and DHL's data separately. Returns null if `incoming` is newer in neither. */
function mergeShipment(local: ShipmentRecord, incoming: ShipmentRecord): ShipmentRecord | null {
  const hasNewerLabel = getLabelEditedAt(incoming) > getLabelEditedAt(local);
  const hasNewerCarrierData = incoming.lastCheckedAt > local.lastCheckedAt;
  if (!hasNewerLabel && !hasNewerCarrierData) return null;

  const { label, updatedAt } = hasNewerLabel ? incoming : local;
  const carrierData = hasNewerCarrierData ? incoming : local;
  return { ...carrierData, id: local.id, createdAt: local.createdAt, label, updatedAt };
}

/** Matches by tracking number, since each device gives the same shipment its own id. */
export function planShipments(
  localShipments: readonly ShipmentRecord[],
  incomingShipments: readonly ShipmentRecord[],
): ShipmentMerge {
  const localByNumber = new Map(localShipments.map((local) => [local.trackingNumber, local]));
  const plan = createMergePlan<ShipmentRecord>();
  const localIdsByIncomingId = new Map<string, string>();

  for (const incoming of incomingShipments) {
    const local = localByNumber.get(incoming.trackingNumber);
    if (!local) {
      plan.added.push(incoming);
      continue;
    }
    localIdsByIncomingId.set(incoming.id, local.id);
    const merged = mergeShipment(local, incoming);
    if (merged) plan.updated.push(merged);
    else plan.kept.push(incoming);
  }
  return { plan, localIdsByIncomingId };
}
