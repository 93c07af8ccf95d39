import { createApiServices } from '../../api/createApiServices';
import { systemClock } from '../Clock';
import type { Services } from '../Services';
import { appLifecycle } from './appLifecycle';
import { backgroundScheduler } from './backgroundScheduler';
import { clipboard } from './clipboard';
import { createDatabase } from './createDatabase';
import { createNetworkStatus } from './createNetworkStatus';
import { createNotifications } from './createNotifications';
import { createTextStorage } from './createTextStorage';
import { createTokenStorage } from './createTokenStorage';
import { device } from './device';
import { fileSystem } from './fileSystem';
import { imagePicker } from './imagePicker';
import { share } from './share';

/** Call once, while the bundle loads: it registers the notification event handlers. */
export function createNativeServices(apiBaseUrl: string): Services {
  const tokenStorage = createTokenStorage(createTextStorage('hasSession'));
  return {
    ...createApiServices(apiBaseUrl, tokenStorage),
    appLifecycle,
    backgroundScheduler,
    clipboard,
    clock: systemClock,
    database: createDatabase(),
    device,
    fileSystem,
    imagePicker,
    networkStatus: createNetworkStatus(),
    notifications: createNotifications(createTextStorage('hasShownNotificationPrompt')),
    settingsStorage: createTextStorage('settings'),
    share,
    tokenStorage,
  };
}
