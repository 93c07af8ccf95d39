import { AppState, Linking, Platform } from 'react-native';

import type { Device } from '../Device';

export const device: Device = {
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  mayPauseTimers: () => Platform.OS === 'android' && AppState.currentState === 'background',
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
