import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';

import type { Notifications, NotificationTarget } from '../Notifications';

function parseTarget({ data }: Notification): NotificationTarget | null {
  if (data?.screen === 'rate') return { screen: 'rate' };
  if (data?.screen === 'shipment' && typeof data.shipmentId === 'string') {
    return { screen: 'shipment', shipmentId: data.shipmentId };
  }
  return null;
}

/**
 * Registers notifee's event handlers, which must exist before the app mounts, and returns the
 * function that subscribes to presses. A press without a subscriber is kept for the next one.
 */
export function listenToNotificationPresses(): Notifications['subscribeToPresses'] {
  const listeners = new Set<(target: NotificationTarget) => void>();
  // The press that launches the app arrives both as an event and as the initial notification.
  const pressedIds = new Set<Notification['id']>();
  let pendingTarget: NotificationTarget | null = null;

  function reportPendingTarget(): void {
    const target = pendingTarget;
    if (!target || listeners.size === 0) return;
    pendingTarget = null;
    listeners.forEach((listener) => listener(target));
  }

  function handlePress(notification: Notification | undefined): void {
    if (!notification || pressedIds.has(notification.id)) return;
    pressedIds.add(notification.id);
    pendingTarget = parseTarget(notification);
    reportPendingTarget();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(event).then(handleEvent));

  return (listener) => {
    listeners.add(listener);
    reportPendingTarget();
    void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}
