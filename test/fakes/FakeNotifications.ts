import { Emitter } from '../../dev/Emitter';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '../../src/services/Notifications';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** What the user chooses in the system's prompt, which appears once. */
  promptResponse: NotificationPermission = 'granted';
  openSettingsCount = 0;
  /** Every notification passed to show, whatever the permission. */
  readonly shown: LocalNotification[] = [];

  private readonly presses = new Emitter<NotificationTarget>();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResponse;
    return this.permission;
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }

  async show(notification: LocalNotification) {
    this.shown.push(notification);
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void) {
    return this.presses.subscribe(listener);
  }

  pressNotification({ target }: Pick<LocalNotification, 'target'>) {
    this.presses.emit(target);
  }
}
