import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Backup, DraftRecord, ShipmentRecord } from '../../src/features/backup/backupFormat';
import { createBlankDraft } from '../../src/features/calculator/draft/createDraft';
import type { RateSnapshot } from '../../src/features/exchange-rate/rateSnapshot';
import type { RateAlert } from '../../src/features/rate-alerts/rateAlert';
import { DEFAULT_SETTINGS } from '../../src/features/settings/settingsSchema';
import { buildQuote, buildScenario } from './quote';
import { buildItem, buildSimplifiedInput } from './quoteInput';

export const EARLIER = '2025-01-10T14:00:00.000Z';
export const LATER = '2025-02-10T14:00:00.000Z';

export const VERSION_1_PATH = path.join(
  __dirname,
  '../../src/features/backup/testdata/backup-v1.json',
);

/** A backup of a device that holds nothing. */
export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    createdAt: LATER,
    settings: DEFAULT_SETTINGS,
    quotes: [],
    drafts: [],
    shipments: [],
    rateAlerts: [],
    rateSnapshots: [],
    productCosts: [],
    ...overrides,
  };
}

export function buildShipmentRecord(overrides: Partial<ShipmentRecord> = {}): ShipmentRecord {
  return {
    id: randomUUID(),
    carrier: 'DHL',
    trackingNumber: '1234567891',
    label: null,
    status: 'transit',
    customsStage: null,
    statusDescription: 'Envío recogido',
    remark: null,
    nextSteps: null,
    origin: 'Shenzhen, CN',
    destination: 'Lima, PE',
    estimatedDelivery: '2025-01-14',
    service: 'Express Worldwide',
    weightKg: '4.5',
    pieces: 2,
    lastEventTimestamp: '2025-01-09T15:03:00+08:00',
    lastCheckedAt: EARLIER,
    createdAt: EARLIER,
    updatedAt: EARLIER,
    events: [
      {
        timestamp: '2025-01-09T15:03:00+08:00',
        location: 'Shenzhen, CN',
        description: 'Envío recogido',
        statusCode: 'transit',
      },
    ],
    ...overrides,
  };
}

export function buildRateAlert(overrides: Partial<RateAlert> = {}): RateAlert {
  return {
    id: randomUUID(),
    direction: 'below',
    threshold: '3.4',
    enabled: 1,
    armed: 1,
    lastFiredAt: null,
    createdAt: EARLIER,
    updatedAt: EARLIER,
    ...overrides,
  };
}

export function buildRateSnapshot(overrides: Partial<RateSnapshot> = {}): RateSnapshot {
  const date = overrides.date ?? '2025-01-10';
  return {
    id: date,
    pair: 'USDPEN',
    rate: '3.5',
    buyRate: '3.492',
    date,
    source: 'SUNAT',
    fetchedAt: EARLIER,
    ...overrides,
  };
}

export function buildDraftRecord(key: string, supplier: string): DraftRecord {
  return { key, draft: { ...createBlankDraft(DEFAULT_SETTINGS), supplier } };
}

/** Has a record for every table. */
export function buildCompleteBackup(): Backup {
  const shipment = buildShipmentRecord({ label: 'Audífonos', updatedAt: LATER });
  const quote = buildQuote({
    input: buildSimplifiedInput(),
    supplier: 'Shenzhen Audio',
    notes: 'Señal del 30 % pagada',
    shipmentId: shipment.id,
  });
  const scenario = buildScenario(quote, {
    scenarioName: 'Flete aéreo',
    input: buildSimplifiedInput({ freightUsd: '90' }),
    shipmentId: null,
  });
  return buildBackup({
    settings: { ...DEFAULT_SETTINGS, defaultInsurancePct: '0.75', updatedAt: EARLIER },
    quotes: [quote, scenario, buildQuote()],
    drafts: [buildDraftRecord('new', 'Ningbo Light')],
    shipments: [shipment],
    rateAlerts: [buildRateAlert()],
    rateSnapshots: [buildRateSnapshot()],
    productCosts: [{ id: randomUUID(), unitCostPen: '48.88', updatedAt: EARLIER }],
  });
}

/** Has quoteCount quotes of three items each. */
export function buildLargeBackup(quoteCount: number): Backup {
  const quotes = Array.from({ length: quoteCount }, (_, index) => {
    const items = ['Audífonos', 'Lámpara', 'Mochila'].map((name) =>
      buildItem({
        productName: `${name} ${index % 300}`,
        quantity: 1 + (index % 40),
        unitPrice: '12.35',
        salePricePen: '89.9',
      }),
    );
    return buildQuote({
      supplier: `Proveedor ${index % 50}`,
      input: buildSimplifiedInput({ items }),
    });
  });
  return buildBackup({ quotes });
}
