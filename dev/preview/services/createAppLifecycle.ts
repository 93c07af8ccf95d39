import type { AppLifecycle } from '../../../src/services/AppLifecycle';
import { ObservableValue } from '../../ObservableValue';
import { deviceControls } from '../device/deviceControls';

export function createAppLifecycle(): AppLifecycle {
  const isForeground = new ObservableValue(!document.hidden);
  document.addEventListener('visibilitychange', () => isForeground.set(!document.hidden));
  // On a phone a permission changes outside the app, which then returns to the foreground.
  deviceControls.notificationPermission.subscribe(() => {
    isForeground.set(false);
    isForeground.set(!document.hidden);
  });
  return isForeground;
}
