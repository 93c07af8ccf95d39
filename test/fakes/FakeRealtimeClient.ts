import { Emitter } from '../../dev/Emitter';
import type { RealtimeClient, RealtimeUpdate } from '../../src/services/RealtimeClient';

export class FakeRealtimeClient implements RealtimeClient {
  isConnected = false;
  watchedTrackingNumbers: readonly string[] = [];

  private readonly updates = new Emitter<RealtimeUpdate>();

  connect() {
    this.isConnected = true;
  }

  disconnect() {
    this.isConnected = false;
  }

  watchShipments(trackingNumbers: readonly string[]) {
    this.watchedTrackingNumbers = trackingNumbers;
  }

  subscribe(listener: (update: RealtimeUpdate) => void) {
    return this.updates.subscribe(listener);
  }

  /** A disconnected client misses the update. */
  pushUpdate(update: RealtimeUpdate) {
    if (this.isConnected) this.updates.emit(update);
  }
}
