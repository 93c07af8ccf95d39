import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { FakeTextStorage } from '../../../test/fakes/FakeTextStorage';
import type { LocalNotification } from '../Notifications';
import { createNotifications } from './createNotifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const library = jest.mocked(notifee);
const notification: LocalNotification = {
  title: 'Polos H&M <talla M>',
  body: 'En aduanas',
  channelName: 'Envíos',
  target: { screen: 'shipment', shipmentId: 'shipment-1' },
};

function createNotificationsOn(platform: 'android' | 'ios', version = 33) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createNotifications(new FakeTextStorage());
}

function setAuthorizationStatus(name: keyof typeof AuthorizationStatus) {
  const settings = { authorizationStatus: AuthorizationStatus[name] } as NotificationSettings;
  library.getNotificationSettings.mockResolvedValue(settings);
  library.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'ios', 18, 'undetermined'],
    ['DENIED', 'ios', 18, 'denied'],
    ['AUTHORIZED', 'ios', 18, 'granted'],
    ['PROVISIONAL', 'ios', 18, 'granted'],
    ['AUTHORIZED', 'android', 33, 'granted'],
    ['DENIED', 'android', 33, 'undetermined'],
    ['DENIED', 'android', 32, 'denied'],
  ] as const)(
    'reads %s on %s %d as %s before any request',
    async (status, platform, version, expected) => {
      setAuthorizationStatus(status);

      expect(await createNotificationsOn(platform, version).getPermission()).toBe(expected);
    },
  );

  it.each([
    ['AUTHORIZED', 'granted'],
    ['DENIED', 'denied'],
  ] as const)('returns the prompt result %s as %s', async (status, expected) => {
    setAuthorizationStatus(status);

    expect(await createNotificationsOn('android').requestPermission()).toBe(expected);
  });

  it('reads DENIED on Android 33 as denied after a request', async () => {
    setAuthorizationStatus('DENIED');
    const notifications = createNotificationsOn('android');
    await notifications.requestPermission();

    expect(await notifications.getPermission()).toBe('denied');
  });
});

describe('openSettings', () => {
  it('opens the notification settings on Android', async () => {
    await createNotificationsOn('android').openSettings();

    expect(library.openNotificationSettings).toHaveBeenCalled();
  });

  it("opens the app's settings on iOS", async () => {
    await createNotificationsOn('ios').openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('show', () => {
  it("creates the target screen's channel under its translated name", async () => {
    await createNotificationsOn('android').show(notification);

    expect(library.createChannel.mock.calls).toMatchObject([[{ id: 'shipment', name: 'Envíos' }]]);
  });

  it('displays a notification that carries its target and opens the app', async () => {
    await createNotificationsOn('android').show(notification);

    expect(library.displayNotification.mock.lastCall?.[0]).toMatchObject({
      body: 'En aduanas',
      data: { screen: 'shipment', shipmentId: 'shipment-1' },
      android: { channelId: 'shipment', pressAction: { id: 'default' } },
    });
  });

  it.each([
    ['android', 'Polos H&amp;M &lt;talla M>'],
    ['ios', 'Polos H&M <talla M>'],
  ] as const)('keeps markup in a title as text on %s', async (platform, expected) => {
    await createNotificationsOn(platform).show(notification);

    expect(library.displayNotification.mock.lastCall?.[0].title).toBe(expected);
  });
});
