import type { AxiosInstance } from 'axios';

import type { TrackedShipment, Tracker } from '../services/Tracker';
import { hasErrorCode } from './ApiError';

export function createTracker(httpClient: AxiosInstance): Tracker {
  return {
    async lookup(trackingNumber, options) {
      try {
        const path = `/shipments/${encodeURIComponent(trackingNumber)}`;
        const response = await httpClient.get<TrackedShipment>(path, { params: options });
        return response.data;
      } catch (error) {
        if (hasErrorCode(error, 'shipment_not_found')) return 'notFound';
        throw error;
      }
    },
  };
}
