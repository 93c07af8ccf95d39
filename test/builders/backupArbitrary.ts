import * as fc from 'fast-check';

import type { Backup } from '../../src/features/backup/backupFormat';
import { DEFAULT_SETTINGS } from '../../src/features/settings/settingsSchema';
import {
  buildBackup,
  buildDraftRecord,
  buildRateAlert,
  buildRateSnapshot,
  buildShipmentRecord,
} from './backup';
import { buildQuote } from './quote';
import { createDecimalArbitrary, quoteInputArbitrary } from './quoteInput';

// Keys and timestamps come from small sets, so that two devices often overlap and tie.
const keyArbitrary = fc.integer({ min: 1, max: 6 });
const timestampArbitrary = keyArbitrary.map((day) => `2025-03-0${day}T12:00:00.000Z`);
const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 8 });
const bitArbitrary = fc.constantFrom(0, 1);
const statusArbitrary = fc.constantFrom('pre-transit', 'transit', 'delivered', 'failure');

function formatUuid(key: number) {
  return `00000000-0000-4000-8000-${String(key).padStart(12, '0')}`;
}

function createRecordsArbitrary(fields) {
  return fc.uniqueArray(fc.record({ key: keyArbitrary, ...fields }), {
    selector: ({ key }) => key,
    maxLength: 5,
  });
}

const quotesArbitrary = createRecordsArbitrary({
  input: quoteInputArbitrary,
  supplier: textArbitrary,
  notes: textArbitrary,
  updatedAt: timestampArbitrary,
  hasScenario: fc.boolean(),
});

const shipmentsArbitrary = createRecordsArbitrary({
  idOffset: fc.constantFrom(100, 200),
  label: fc.option(textArbitrary, { freq: 2 }),
  status: statusArbitrary,
  lastCheckedAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  events: fc.array(
    fc.record({
      timestamp: fc.option(timestampArbitrary),
      location: fc.option(textArbitrary),
      description: textArbitrary,
      statusCode: statusArbitrary,
    }),
    { maxLength: 4 },
  ),
}).map((records) =>
  records.map(({ key, idOffset, ...fields }) =>
    buildShipmentRecord({
      ...fields,
      id: formatUuid(idOffset + key),
      trackingNumber: `700000000${key}`,
    }),
  ),
);

const alertsArbitrary = fc
  .tuple(
    createRecordsArbitrary({
      enabled: bitArbitrary,
      armed: bitArbitrary,
      lastFiredAt: fc.option(timestampArbitrary),
      updatedAt: timestampArbitrary,
    }),
    fc.shuffledSubarray(['3.3', '3.4', '3.5', '3.6', '3.7', '3.8'], { minLength: 5 }),
  )
  .map(([records, thresholds]) =>
    records.map(({ key, ...fields }, index) =>
      buildRateAlert({ ...fields, id: formatUuid(key), threshold: thresholds[index] }),
    ),
  );

const snapshotsArbitrary = createRecordsArbitrary({
  rate: createDecimalArbitrary(3, 4, 3),
  fetchedAt: timestampArbitrary,
}).map((records) =>
  records.map(({ key, ...fields }) => buildRateSnapshot({ ...fields, date: `2025-03-0${key}` })),
);

const costsArbitrary = createRecordsArbitrary({
  unitCostPen: createDecimalArbitrary(0, 500),
  updatedAt: timestampArbitrary,
}).map((records) => records.map(({ key, ...fields }) => ({ ...fields, id: formatUuid(key) })));

const draftsArbitrary = createRecordsArbitrary({ supplier: textArbitrary }).map((records) =>
  records.map(({ key, supplier }) =>
    buildDraftRecord(key === 1 ? 'new' : formatUuid(key), supplier),
  ),
);

const settingsArbitrary = fc.option(
  fc
    .record({
      theme: fc.constantFrom('light', 'dark'),
      taxRegime: fc.constantFrom('standard', 'igvFiler'),
      updatedAt: timestampArbitrary,
    })
    .map((fields) => ({ ...DEFAULT_SETTINGS, ...fields })),
  { nil: DEFAULT_SETTINGS },
);

export const backupArbitrary: fc.Arbitrary<Backup> = fc
  .record({
    settings: settingsArbitrary,
    quotes: quotesArbitrary,
    drafts: draftsArbitrary,
    shipments: shipmentsArbitrary,
    rateAlerts: alertsArbitrary,
    rateSnapshots: snapshotsArbitrary,
    productCosts: costsArbitrary,
  })
  .map((data) => {
    const quotes = data.quotes.flatMap(({ key, hasScenario, ...fields }, index) => {
      const quote = buildQuote({
        ...fields,
        id: formatUuid(key),
        shipmentId: data.shipments[index]?.id ?? null,
      });
      const scenario = buildQuote({
        ...fields,
        id: formatUuid(10 + key),
        parentQuoteId: quote.id,
        scenarioName: 'Dólar +5 %',
      });
      return hasScenario ? [scenario, quote] : [quote];
    });
    return buildBackup({ ...data, quotes });
  });
