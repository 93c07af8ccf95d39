import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { LocalNotification, NotificationPermission, Notifications } from '../Notifications';
import type { TextStorage } from '../TextStorage';
import { listenToNotificationPresses } from './listenToNotificationPresses';

/** Android 13, the first version with a notification permission prompt. */
const FIRST_API_LEVEL_WITH_PROMPT = 33;
const ICON_COLOR = '#0B5C50';

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** On Android notifee parses the title and body as HTML, and they can hold a user's label. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function showNotification(notification: LocalNotification): Promise<void> {
  const { channelName, target } = notification;
  const title = escapeMarkup(notification.title);
  const body = escapeMarkup(notification.body);
  // Creating an existing channel renames it, so its name follows the app's language.
  await notifee.createChannel({
    id: target.screen,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    title,
    body,
    data: target,
    android: {
      channelId: target.screen,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** promptMarker records that this installation has shown the permission prompt. */
export function createNotifications(promptMarker: TextStorage): Notifications {
  async function readPermission(settings: NotificationSettings): Promise<NotificationPermission> {
    const permission = PERMISSION_BY_STATUS[settings.authorizationStatus];
    // Android reports "denied" before it has ever prompted.
    const isAmbiguous =
      permission === 'denied' &&
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT;
    return isAmbiguous && (await promptMarker.read()) === null ? 'undetermined' : permission;
  }

  return {
    getPermission: async () => readPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission();
      await promptMarker.write('true');
      return readPermission(settings);
    },
    // notifee.openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    show: showNotification,
    subscribeToPresses: listenToNotificationPresses(),
  };
}
