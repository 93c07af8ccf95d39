import { InMemoryStorefrontApi } from '../dev/storefront/InMemoryStorefrontApi';
import type { Services } from '../src/services/Services';
import { FakeAppLifecycle } from './fakes/FakeAppLifecycle';
import { FakeBackgroundScheduler } from './fakes/FakeBackgroundScheduler';
import { FakeClipboard } from './fakes/FakeClipboard';
import { FakeClock } from './fakes/FakeClock';
import { FakeDatabase } from './fakes/FakeDatabase';
import { FakeDevice } from './fakes/FakeDevice';
import { FakeFileSystem } from './fakes/FakeFileSystem';
import { FakeImagePicker } from './fakes/FakeImagePicker';
import { FakeNetworkStatus } from './fakes/FakeNetworkStatus';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakeRateSource } from './fakes/FakeRateSource';
import { FakeRealtimeClient } from './fakes/FakeRealtimeClient';
import { FakeShare } from './fakes/FakeShare';
import { FakeTextStorage } from './fakes/FakeTextStorage';
import { FakeTracker } from './fakes/FakeTracker';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the services of a fresh install on an English device that is online. */
export function createFakeServices() {
  const networkStatus = new FakeNetworkStatus();
  const tokenStorage = new FakeTextStorage();
  return {
    appLifecycle: new FakeAppLifecycle(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    database: new FakeDatabase(),
    device: new FakeDevice(),
    fileSystem: new FakeFileSystem(),
    imagePicker: new FakeImagePicker(),
    networkStatus,
    notifications: new FakeNotifications(),
    rateSource: new FakeRateSource(networkStatus),
    realtimeClient: new FakeRealtimeClient(),
    settingsStorage: new FakeTextStorage(),
    share: new FakeShare(),
    storefrontApi: new InMemoryStorefrontApi(tokenStorage),
    tokenStorage,
    tracker: new FakeTracker(networkStatus),
  } satisfies Services;
}
