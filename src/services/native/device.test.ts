import { Linking } from 'react-native';

import { device } from './device';

it('returns the default locale of Intl', () => {
  const options = new Intl.DateTimeFormat('es-PE').resolvedOptions();
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce(options);

  expect(device.getLocale()).toBe('es-PE');
});

it('opens a URL through the system', async () => {
  await device.openUrl('https://arribo.example/@rosa');

  expect(Linking.openURL).toHaveBeenCalledWith('https://arribo.example/@rosa');
});

it("opens the app's system settings", async () => {
  await device.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
