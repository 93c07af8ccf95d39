import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundScheduler } from './BackgroundScheduler';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Database } from './Database';
import type { Device } from './Device';
import type { FileSystem } from './FileSystem';
import type { ImagePicker } from './ImagePicker';
import type { NetworkStatus } from './NetworkStatus';
import type { Notifications } from './Notifications';
import type { RateSource } from './RateSource';
import type { RealtimeClient } from './RealtimeClient';
import type { Share } from './Share';
import type { StorefrontApi } from './StorefrontApi';
import type { TextStorage } from './TextStorage';
import type { Tracker } from './Tracker';

/** Everything that the app needs from the device and the server. An entry point provides it. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  clipboard: Clipboard;
  clock: Clock;
  database: Database;
  device: Device;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  rateSource: RateSource;
  realtimeClient: RealtimeClient;
  settingsStorage: TextStorage;
  share: Share;
  storefrontApi: StorefrontApi;
  tokenStorage: TextStorage;
  tracker: Tracker;
}
