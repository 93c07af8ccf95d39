import type { Notifications } from '../../../src/services/Notifications';
import { deviceControls } from '../device/deviceControls';
import { notificationPresses, shownNotifications, showSystemDialog } from '../device/systemState';

const permission = deviceControls.notificationPermission;

async function promptForPermission(title: string): Promise<void> {
  const isAllowed = await showSystemDialog({
    title,
    message: 'Allow Arribo to send you notifications?',
    confirmLabel: 'Allow',
    cancelLabel: 'Deny',
  });
  permission.set(isAllowed ? 'granted' : 'denied');
}

export const notifications: Notifications = {
  getPermission: async () => permission.get(),
  async requestPermission() {
    if (permission.get() === 'undetermined') await promptForPermission('Notifications');
    return permission.get();
  },
  openSettings: () => promptForPermission('System settings'),
  async show(notification) {
    if (permission.get() !== 'granted') return;
    shownNotifications.set([notification, ...shownNotifications.get()]);
  },
  subscribeToPresses: (listener) => notificationPresses.subscribe(listener),
};
