import { AppState, Linking, Platform } from 'react-native';

import { device } from './device';

it('returns the default locale of Intl', () => {
  const options = new Intl.DateTimeFormat('es-PE').resolvedOptions();
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce(options);

  expect(device.getLocale()).toBe('es-PE');
});

it.each([
  { platform: 'android', state: 'background', expected: true },
  { platform: 'android', state: 'active', expected: false },
  { platform: 'ios', state: 'background', expected: false },
])(
  'returns $expected from mayPauseTimers on $platform in state $state',
  ({ platform, state, expected }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    AppState.currentState = state;

    expect(device.mayPauseTimers()).toBe(expected);
  },
);

it('opens a URL through the system', async () => {
  await device.openUrl('https://arribo.example/@rosa');

  expect(Linking.openURL).toHaveBeenCalledWith('https://arribo.example/@rosa');
});

it("opens the app's system settings", async () => {
  await device.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
