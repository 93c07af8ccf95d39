import type { NotificationPermission } from '../../../src/services/Notifications';
import { ObservableValue } from '../../ObservableValue';
import { deleteDatabaseFile } from '../services/databaseFile';

/** Returns a value that survives a restart of the app, as a phone's settings do. */
function createPersistentValue<Value>(key: string, defaultValue: Value): ObservableValue<Value> {
  const storedJson = localStorage.getItem(key);
  const observable = new ObservableValue(
    storedJson === null ? defaultValue : (JSON.parse(storedJson) as Value),
  );
  observable.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return observable;
}

/** The part of the simulated phone that a person or a test changes from outside the app. */
export const deviceControls = {
  isOnline: createPersistentValue('isOnline', true),
  isCameraAllowed: createPersistentValue('isCameraAllowed', true),
  notificationPermission: createPersistentValue<NotificationPermission>(
    'notificationPermission',
    'undetermined',
  ),
  /** While it is set, no new SQL statement settles, which keeps loading states on screen. */
  isDatabaseBlocked: new ObservableValue(false),
  /** The task that the app scheduled, or null before it does. */
  backgroundTask: new ObservableValue<(() => Promise<void>) | null>(null),
  async eraseData(): Promise<void> {
    localStorage.clear();
    await deleteDatabaseFile();
  },
};

export type DeviceControls = typeof deviceControls;
