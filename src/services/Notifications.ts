import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The screen that a press on a notification opens. */
export type NotificationTarget = { screen: 'rate' } | { screen: 'shipment'; shipmentId: string };

export interface LocalNotification {
  title: string;
  body: string;
  /** The translated name of the Android channel. There is one channel for each target screen. */
  channelName: string;
  target: NotificationTarget;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Reports each press once, including the press that launched the app. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe;
}
