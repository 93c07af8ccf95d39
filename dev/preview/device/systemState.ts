import type { LocalNotification, NotificationTarget } from '../../../src/services/Notifications';
import { Emitter } from '../../Emitter';
import { ObservableValue } from '../../ObservableValue';

export interface DialogRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface OpenDialog extends DialogRequest {
  close: (isConfirmed: boolean) => void;
}

export const openDialog = new ObservableValue<OpenDialog | null>(null);
export const shownNotifications = new ObservableValue<LocalNotification[]>([]);
export const notificationPresses = new Emitter<NotificationTarget>();

/** Shows a dialog of the simulated operating system. Resolves to true if the user confirms. */
export function showSystemDialog(request: DialogRequest): Promise<boolean> {
  return new Promise((resolve) => {
    openDialog.set({
      ...request,
      close(isConfirmed) {
        openDialog.set(null);
        resolve(isConfirmed);
      },
    });
  });
}
