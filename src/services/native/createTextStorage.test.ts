import { createTextStorage } from './createTextStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);

it('reads what another instance wrote under the same key', async () => {
  await createTextStorage('settings').write('{"theme":"dark"}');

  expect(await createTextStorage('settings').read()).toBe('{"theme":"dark"}');
});

it('clears only its own key', async () => {
  const first = createTextStorage('first');
  const second = createTextStorage('second');
  await Promise.all([first.write('1'), second.write('2')]);

  await first.clear();

  expect(await Promise.all([first.read(), second.read()])).toEqual([null, '2']);
});
