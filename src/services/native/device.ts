import { Linking } from 'react-native';

import type { Device } from '../Device';

export const device: Device = {
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
