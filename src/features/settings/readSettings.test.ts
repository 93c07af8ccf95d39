import { FakeTextStorage } from '../../../test/fakes/FakeTextStorage';
import { readSettings } from './readSettings';
import { DEFAULT_SETTINGS } from './settingsSchema';

it.each([null, '{"theme":', '[]'])('returns the defaults for the stored text %p', async (text) => {
  expect(await readSettings(new FakeTextStorage(text))).toEqual(DEFAULT_SETTINGS);
});

it('keeps the valid settings beside an invalid one', async () => {
  const storage = new FakeTextStorage('{"theme":"dark","defaultInsurancePct":"-1"}');

  expect(await readSettings(storage)).toMatchObject({ theme: 'dark', defaultInsurancePct: '1.5' });
});
