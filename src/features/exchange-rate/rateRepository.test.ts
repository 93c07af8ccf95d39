import { createTestDatabase } from '../../../test/createTestDatabase';
import { createRateRecord } from '../../../test/fakes/FakeRateSource';
import { findLatestOfficialSnapshot, saveSnapshots } from './rateRepository';
import { createOfficialSnapshot } from './rateSnapshot';

it('keeps the newer rate of a day when an older response arrives last', async () => {
  const db = await createTestDatabase();
  await saveSnapshots(db, [
    createOfficialSnapshot(createRateRecord(3.58, new Date('2027-01-09T15:00:00Z'))),
  ]);

  await saveSnapshots(db, [
    createOfficialSnapshot(createRateRecord(3.62, new Date('2027-01-09T14:00:00Z'))),
  ]);

  expect(await findLatestOfficialSnapshot(db)).toMatchObject({ rate: '3.58' });
});
