import { buildCompleteBackup } from '../../../test/builders/backup';
import { buildQuote } from '../../../test/builders/quote';
import { createTestDevice } from '../../../test/createTestDevice';
import { readSettings } from '../settings/readSettings';
import { serializeBackup } from './backupFile';

let device;
let expectedState;

beforeEach(async () => {
  device = await createTestDevice({ quotes: [buildQuote()] });
  expectedState = await device.dumpState();
});

async function expectUnchangedDevice() {
  expect(await device.dumpState()).toEqual(expectedState);
  expect(await readSettings(device.services.settingsStorage)).toEqual(expectedState.settings);
}

it('changes nothing in a preview', async () => {
  await device.previewText(serializeBackup(buildCompleteBackup()));

  await expectUnchangedDevice();
});

it.each([/into "quotes"/, /into "productCosts"/, /^commit/])(
  'changes nothing when the statement %s fails',
  async (statement) => {
    device.services.database.failingStatement = statement;

    await expect(device.restoreData(buildCompleteBackup())).rejects.toThrow('SQLITE_FULL');

    await expectUnchangedDevice();
  },
);

it('changes nothing when the settings cannot be written', async () => {
  jest.spyOn(device.services.settingsStorage, 'write').mockRejectedValue(new Error('disk full'));

  await expect(device.restoreData(buildCompleteBackup())).rejects.toThrow('disk full');

  await expectUnchangedDevice();
});

it('changes nothing when it is aborted after half of the writes', async () => {
  const abortAtHalf = async (fraction) => {
    if (fraction >= 0.5) throw new Error('aborted');
  };

  await expect(device.restoreData(buildCompleteBackup(), abortAtHalf)).rejects.toThrow('aborted');

  await expectUnchangedDevice();
});
