import { saveShipment } from '../../../test/builders/shipment';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { FakeDatabase } from '../../../test/fakes/FakeDatabase';
import { listActiveShipments, listShipmentPage, SHIPMENT_PAGE_SIZE } from './shipmentQueries';

it('lists undelivered shipments first, each group newest first', async () => {
  const db = await createTestDatabase();
  await saveShipment(db, { trackingNumber: 'OLDER', lastCheckedAt: '2027-01-01' });
  await saveShipment(db, {
    trackingNumber: 'NEWER',
    lastCheckedAt: '2027-01-02',
    status: 'failure',
  });
  await saveShipment(db, {
    trackingNumber: 'DELIVERED',
    lastCheckedAt: '2027-01-03',
    status: 'delivered',
  });

  const shipments = await listShipmentPage(db, 0);

  expect(shipments.map(({ trackingNumber }) => trackingNumber)).toEqual([
    'NEWER',
    'OLDER',
    'DELIVERED',
  ]);
});

it('puts each shipment on exactly one page when their dates are equal', async () => {
  const db = await createTestDatabase();
  const expectedIds = [];
  for (let index = 0; index <= SHIPMENT_PAGE_SIZE; index += 1) {
    expectedIds.push(await saveShipment(db, { trackingNumber: String(index) }));
  }

  const shipments = [...(await listShipmentPage(db, 0)), ...(await listShipmentPage(db, 1))];

  expect(shipments.map(({ id }) => id)).toEqual(expectedIds.sort());
});

it.each([
  ['listShipmentPage', listShipmentPage],
  ['listActiveShipments', listActiveShipments],
])('%s reads its order from the index', async (_name, listShipments) => {
  const database = new FakeDatabase();
  await listShipments(await createTestDatabase(database), 0);

  const { rows } = await database.execute(
    `explain query plan ${database.executedStatements.at(-1)}`,
  );

  expect(rows).toMatchObject([
    { detail: expect.stringContaining('USING INDEX shipmentsInListOrder') },
  ]);
});
