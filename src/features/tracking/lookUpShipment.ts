import { ApiError, hasErrorCode } from '../../api/ApiError';
import type { Services } from '../../services/Services';
import type { LookupOptions, TrackedShipment } from '../../services/Tracker';

const MAX_RETRY_COUNT = 3;
const MAX_RETRY_DELAY_SECONDS = 10;

/** Rejects with an ApiError, also for an unknown number. It retries while the server waits for DHL's interval. */
export async function lookUpShipment(
  { tracker, device }: Pick<Services, 'tracker' | 'device'>,
  trackingNumber: string,
  options: LookupOptions,
): Promise<TrackedShipment> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      const result = await tracker.lookup(trackingNumber, options);
      if (result !== 'notFound') return result;
      throw new ApiError({ code: 'shipment_not_found', message: 'unknown trackingNumber' });
    } catch (error) {
      if (!hasErrorCode(error, 'tracking_busy')) throw error;
      const delaySeconds = error.body.retryAfterSeconds ?? 1;
      if (retryCount === MAX_RETRY_COUNT || delaySeconds > MAX_RETRY_DELAY_SECONDS) throw error;
      // A paused timer would hold the background task, and its notifications, until the app is opened.
      if (device.mayPauseTimers()) throw error;
      await new Promise<void>((resolve) => setTimeout(resolve, delaySeconds * 1000));
    }
  }
}
