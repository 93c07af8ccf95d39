import notifee, { EventType, type Notification } from '@notifee/react-native';

import { listenToNotificationPresses } from './listenToNotificationPresses';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const library = jest.mocked(notifee);
const listener = jest.fn();
const rateNotification = { id: '1', data: { screen: 'rate' } };
const shipmentNotification = { id: '2', data: { screen: 'shipment', shipmentId: 'shipment-1' } };

function emitForegroundEvent(notification: Notification, type = EventType.PRESS) {
  library.onForegroundEvent.mock.lastCall![0]({ type, detail: { notification } });
}

function emitBackgroundPress(notification: Notification) {
  const [handleEvent] = library.onBackgroundEvent.mock.lastCall!;
  return handleEvent({ type: EventType.PRESS, detail: { notification } });
}

function setInitialNotification(notification: Notification) {
  library.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getInitialNotification.mockResolvedValue(null);
});

it.each([rateNotification, shipmentNotification])(
  'reports a foreground press with the target $data.screen',
  (notification) => {
    listenToNotificationPresses()(listener);

    emitForegroundEvent(notification);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  },
);

it('reports a press while the app is in the background', async () => {
  listenToNotificationPresses()(listener);

  await emitBackgroundPress(rateNotification);

  expect(listener.mock.calls).toEqual([[{ screen: 'rate' }]]);
});

it('reports the notification that launched the app', async () => {
  setInitialNotification(rateNotification);

  listenToNotificationPresses()(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[{ screen: 'rate' }]]);
});

it('reports a launching press once when it also arrives as an event', async () => {
  setInitialNotification(rateNotification);
  const subscribe = listenToNotificationPresses();
  await emitBackgroundPress(rateNotification);

  subscribe(listener);
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps a press after an unsubscribe for the next subscriber', async () => {
  const subscribe = listenToNotificationPresses();
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  await emitBackgroundPress(rateNotification);

  subscribe(listener);

  expect(listener.mock.calls).toEqual([[{ screen: 'rate' }]]);
});

it('ignores a dismissal', () => {
  listenToNotificationPresses()(listener);

  emitForegroundEvent(rateNotification, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a press on a notification without a valid target', () => {
  listenToNotificationPresses()(listener);

  emitForegroundEvent({ id: '3', data: { screen: 'shipment' } });

  expect(listener).not.toHaveBeenCalled();
});
