import { randomUUID } from 'node:crypto';

import {
  buildDraftRecord,
  buildRateAlert,
  buildRateSnapshot,
  buildShipmentRecord,
  EARLIER,
  LATER,
} from '../../../../test/builders/backup';
import { buildQuote, buildScenario } from '../../../../test/builders/quote';
import { createTestDevice } from '../../../../test/createTestDevice';
import { setDraft } from '../../calculator/draft/draftsSlice';
import { MAX_ALERT_COUNT } from '../../rate-alerts/rateAlert';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import { claimChangedShipments } from '../../tracking/shipmentRepository';

async function mergeData({ local, incoming }) {
  const device = await createTestDevice(local);
  const summary = await device.restoreData(incoming);
  return { ...(await device.readData()), summary };
}

describe.each([
  { localTime: EARLIER, incomingTime: LATER, expectedSide: 'incoming' },
  { localTime: LATER, incomingTime: EARLIER, expectedSide: 'local' },
  { localTime: LATER, incomingTime: LATER, expectedSide: 'local' },
])(
  'local at $localTime and incoming at $incomingTime',
  ({ localTime, incomingTime, expectedSide }) => {
    const id = randomUUID();

    it.each([
      {
        section: 'quotes',
        buildSection: (notes, updatedAt) => [buildQuote({ id, notes, updatedAt })],
      },
      {
        section: 'shipments',
        buildSection: (label, updatedAt) => [buildShipmentRecord({ id, label, updatedAt })],
      },
      {
        section: 'rateAlerts',
        buildSection: (threshold, updatedAt) => [buildRateAlert({ id, threshold, updatedAt })],
      },
      {
        section: 'rateSnapshots',
        buildSection: (rate, fetchedAt) => [buildRateSnapshot({ rate, fetchedAt })],
      },
      {
        section: 'productCosts',
        buildSection: (unitCostPen, updatedAt) => [{ id, unitCostPen, updatedAt }],
      },
      {
        section: 'settings',
        buildSection: (defaultInsurancePct, updatedAt) => ({
          ...DEFAULT_SETTINGS,
          defaultInsurancePct,
          updatedAt,
        }),
      },
    ])(`keeps the ${expectedSide} $section`, async ({ section, buildSection }) => {
      const sides = {
        local: { [section]: buildSection('3.1', localTime) },
        incoming: { [section]: buildSection('3.2', incomingTime) },
      };

      const merged = await mergeData(sides);

      expect(merged[section]).toEqual(sides[expectedSide][section]);
    });
  },
);

describe('quotes', () => {
  it('counts the added, updated and kept quotes apart from scenarios', async () => {
    const [edited, unchanged] = [buildQuote(), buildQuote()];

    const { summary } = await mergeData({
      local: { quotes: [edited, unchanged] },
      incoming: {
        quotes: [{ ...edited, updatedAt: LATER }, unchanged, buildQuote(), buildScenario(edited)],
      },
    });

    expect(summary.quotes).toEqual({ added: 1, updated: 1, kept: 1, skipped: 0 });
    expect(summary.scenarios).toEqual({ added: 1, updated: 0, kept: 0, skipped: 0 });
  });

  it('keeps the local scenarios of an updated quote', async () => {
    const quote = buildQuote();
    const scenario = buildScenario(quote);

    const { quotes } = await mergeData({
      local: { quotes: [quote, scenario] },
      incoming: { quotes: [{ ...quote, updatedAt: LATER }] },
    });

    expect(quotes).toContainEqual(scenario);
  });

  it('rejects a file that turns a local base quote into a scenario', async () => {
    const [quote, parent] = [buildQuote(), buildQuote()];

    const merge = mergeData({
      local: { quotes: [quote] },
      incoming: { quotes: [parent, buildScenario(parent, { id: quote.id, updatedAt: LATER })] },
    });

    await expect(merge).rejects.toMatchObject({ code: 'invalidReference' });
  });
});

describe('the same tracking number under two ids', () => {
  const local = buildShipmentRecord();
  const incoming = buildShipmentRecord();

  it('links the incoming quote to the local shipment', async () => {
    const { shipments, quotes } = await mergeData({
      local: { shipments: [local] },
      incoming: { shipments: [incoming], quotes: [buildQuote({ shipmentId: incoming.id })] },
    });

    expect(shipments).toEqual([local]);
    expect(quotes).toMatchObject([{ shipmentId: local.id }]);
  });

  it('keeps the local link when each side has its own quote', async () => {
    const localQuote = buildQuote({ shipmentId: local.id });

    const { quotes } = await mergeData({
      local: { shipments: [local], quotes: [localQuote] },
      incoming: { shipments: [incoming], quotes: [buildQuote({ shipmentId: incoming.id })] },
    });

    expect(quotes.filter((quote) => quote.shipmentId !== null)).toEqual([localQuote]);
  });

  it("takes DHL's newer data and keeps the newer local label", async () => {
    const { shipments } = await mergeData({
      local: { shipments: [{ ...local, label: 'Relojes', updatedAt: LATER }] },
      incoming: {
        shipments: [{ ...incoming, status: 'delivered', events: [], lastCheckedAt: LATER }],
      },
    });

    expect(shipments).toMatchObject([
      { id: local.id, label: 'Relojes', status: 'delivered', events: [] },
    ]);
  });

  it('takes an older label when the local shipment was never labelled', async () => {
    const { shipments } = await mergeData({
      local: { shipments: [{ ...local, createdAt: LATER, updatedAt: LATER }] },
      incoming: { shipments: [{ ...incoming, label: 'Relojes' }] },
    });

    expect(shipments).toMatchObject([{ label: 'Relojes' }]);
  });

  it('leaves no status change to notify', async () => {
    const device = await createTestDevice({ shipments: [local] });

    await device.restoreData({
      shipments: [{ ...incoming, status: 'delivered', lastCheckedAt: LATER }],
    });

    expect(await claimChangedShipments(device.db)).toEqual([]);
  });
});

it('relinks the quote of a shipment that was deleted after the backup', async () => {
  const shipment = buildShipmentRecord();
  const quote = buildQuote({ shipmentId: shipment.id });

  const { quotes } = await mergeData({
    local: { quotes: [{ ...quote, shipmentId: null }] },
    incoming: { shipments: [shipment], quotes: [quote] },
  });

  expect(quotes).toEqual([quote]);
});

describe('rate alerts', () => {
  it('merges the same condition under two ids into the local alert', async () => {
    const local = buildRateAlert({ threshold: '3.4' });

    const { rateAlerts } = await mergeData({
      local: { rateAlerts: [local] },
      incoming: {
        rateAlerts: [buildRateAlert({ threshold: '3.400', enabled: 0, updatedAt: LATER })],
      },
    });

    expect(rateAlerts).toMatchObject([{ id: local.id, enabled: 0 }]);
  });

  it.each([
    { threshold: '3.6', expectedArmed: 0 },
    { threshold: '3.4', expectedArmed: 1 },
  ])(
    'restores "below $threshold" at a rate of 3.5 with armed $expectedArmed',
    async ({ threshold, expectedArmed }) => {
      const { rateAlerts } = await mergeData({
        local: { rateSnapshots: [buildRateSnapshot({ rate: '3.5' })] },
        incoming: { rateAlerts: [buildRateAlert({ threshold, armed: 1 })] },
      });

      expect(rateAlerts).toMatchObject([{ armed: expectedArmed }]);
    },
  );

  it('skips and counts the alerts past MAX_ALERT_COUNT', async () => {
    const localAlerts = Array.from({ length: MAX_ALERT_COUNT - 1 }, (_, index) =>
      buildRateAlert({ threshold: `2.${index}1` }),
    );

    const { rateAlerts, summary } = await mergeData({
      local: { rateAlerts: localAlerts },
      incoming: {
        rateAlerts: ['3.1', '3.2', '3.3'].map((threshold) => buildRateAlert({ threshold })),
      },
    });

    expect(rateAlerts).toHaveLength(MAX_ALERT_COUNT);
    expect(summary.rateAlerts).toMatchObject({ added: 1, skipped: 2 });
  });
});

describe('drafts', () => {
  it('keeps a local draft that has not been written to the database yet', async () => {
    const device = await createTestDevice();
    const localDraft = buildDraftRecord('new', 'Typed here');
    device.store.dispatch(setDraft(localDraft));

    await device.restoreData({ drafts: [buildDraftRecord('new', 'From the file')] });

    expect((await device.readData()).drafts).toEqual([localDraft]);
    expect(await device.services.database.countRows('drafts')).toBe(0);
  });

  it('skips the draft of a quote that was saved again after the backup', async () => {
    const quote = buildQuote();

    const { drafts } = await mergeData({
      local: { quotes: [{ ...quote, updatedAt: LATER }] },
      incoming: { quotes: [quote], drafts: [buildDraftRecord(quote.id, 'Outdated')] },
    });

    expect(drafts).toEqual([]);
  });
});
