import type { ApiError } from '../../src/api/ApiError';
import type { LookupOptions, TrackedShipment, Tracker } from '../../src/services/Tracker';
import { FakeNetworkStatus } from './FakeNetworkStatus';

/** The one number that a new FakeTracker finds. Its shipment has 3 events. */
export const KNOWN_TRACKING_NUMBER = '1234567891';

export function createTrackedShipment(overrides: Partial<TrackedShipment> = {}): TrackedShipment {
  return {
    carrier: 'DHL',
    trackingNumber: KNOWN_TRACKING_NUMBER,
    status: 'transit',
    origin: 'Shenzhen, China',
    destination: 'Lima, Peru',
    service: 'Express Worldwide',
    weightKg: '2.5',
    pieces: 1,
    events: [
      {
        timestamp: '2027-01-07T06:15:00-05:00',
        location: 'Cincinnati Hub, USA',
        description: 'Arrived at DHL sort facility',
        statusCode: 'transit',
      },
      {
        timestamp: '2027-01-05T22:40:00+08:00',
        location: 'Hong Kong',
        description: 'Departed from a DHL facility',
        statusCode: 'transit',
      },
      {
        timestamp: '2027-01-05T15:10:00+08:00',
        location: 'Shenzhen Service Center',
        description: 'Shipment picked up',
        statusCode: 'transit',
      },
    ],
    lastCheckedAt: new Date().toISOString(),
    ...overrides,
  };
}

export class FakeTracker implements Tracker {
  /** While it is set, lookup rejects with it. */
  error: ApiError | null = null;
  readonly lookups: ({ trackingNumber: string } & LookupOptions)[] = [];

  private readonly overridesByNumber = new Map<string, Partial<TrackedShipment>>();

  constructor(private readonly networkStatus = new FakeNetworkStatus()) {
    this.setShipment({});
  }

  /** Adds or replaces a shipment. Absent fields are those of createTrackedShipment. */
  setShipment(overrides: Partial<TrackedShipment>) {
    this.overridesByNumber.set(overrides.trackingNumber ?? KNOWN_TRACKING_NUMBER, overrides);
  }

  async lookup(trackingNumber: string, options: LookupOptions) {
    this.lookups.push({ trackingNumber, ...options });
    this.networkStatus.assertOnline();
    if (this.error) throw this.error;
    const overrides = this.overridesByNumber.get(trackingNumber);
    return overrides ? createTrackedShipment(overrides) : 'notFound';
  }
}
