import { ApiError, hasErrorCode } from '../../api/ApiError';
import type { LookupOptions, TrackedShipment, Tracker } from '../../services/Tracker';

const MAX_RETRY_COUNT = 3;
const MAX_RETRY_DELAY_SECONDS = 10;

/** Rejects with an ApiError, also for an unknown number. It retries while the server waits for DHL's interval. */
export async function lookUpShipment(
  tracker: Tracker,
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
      await new Promise<void>((resolve) => setTimeout(resolve, delaySeconds * 1000));
    }
  }
}
