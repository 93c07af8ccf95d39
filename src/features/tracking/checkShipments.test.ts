import { saveShipment } from '../../../test/builders/shipment';
import { createFakeServices } from '../../../test/createFakeServices';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { checkShipments } from './checkShipments';

async function createFixture(changes) {
  const services = createFakeServices();
  const db = await createTestDatabase(services.database);
  const shipmentId = await saveShipment(db, { label: 'Audífonos' });
  services.notifications.permission = 'granted';
  services.tracker.setShipment(changes);
  return { ...services, shipmentId, runCheck: () => checkShipments({ db, services }, 'es') };
}

it('looks shipments up in background mode', async () => {
  const { tracker, runCheck } = await createFixture({});

  await runCheck();

  expect(tracker.lookups).toMatchObject([{ language: 'es', mode: 'background' }]);
});

it.each([
  [{ status: 'delivered' }, 'Audífonos: Entregado'],
  [{ customsStage: 'payment-due' }, 'Audífonos: Pago pendiente'],
])('notifies %j once in two runs', async (changes, title) => {
  const { notifications, shipmentId, runCheck } = await createFixture(changes);

  await runCheck();
  await runCheck();

  expect(notifications.shown).toMatchObject([
    { title, target: { screen: 'shipment', shipmentId } },
  ]);
});

it('notifies once when two runs overlap', async () => {
  const { notifications, runCheck } = await createFixture({ status: 'failure' });

  await Promise.all([runCheck(), runCheck()]);

  expect(notifications.shown).toHaveLength(1);
});

it('does not notify a new event in the same stage', async () => {
  const { notifications, runCheck } = await createFixture({
    events: [{ description: 'Sorted', statusCode: 'transit' }],
  });

  await runCheck();

  expect(notifications.shown).toEqual([]);
});

it('does not notify without permission', async () => {
  const { notifications, runCheck } = await createFixture({ status: 'delivered' });
  notifications.permission = 'denied';

  await runCheck();

  expect(notifications.shown).toEqual([]);
});

it('notifies in the next run when showing fails', async () => {
  const { notifications, runCheck } = await createFixture({ status: 'delivered' });
  jest.spyOn(notifications, 'show').mockRejectedValueOnce(new Error('no channel'));
  await runCheck();

  await runCheck();

  expect(notifications.shown).toHaveLength(1);
});
