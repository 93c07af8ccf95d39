import { ObservableValue } from '../../dev/ObservableValue';
import type { NetworkStatus } from '../../src/services/NetworkStatus';
import { createApiError } from './createApiError';

export class FakeNetworkStatus extends ObservableValue<boolean> implements NetworkStatus {
  constructor() {
    super(true);
  }

  setOnline(isOnline: boolean) {
    this.set(isOnline);
  }

  /** Throws what the API client throws when the device is offline. */
  assertOnline() {
    if (!this.get()) throw createApiError('network');
  }
}
