import { ApiError } from '../../../src/api/ApiError';
import { createApiServices } from '../../../src/api/createApiServices';
import type { RealtimeClient } from '../../../src/services/RealtimeClient';
import type { TextStorage } from '../../../src/services/TextStorage';
import { adaptPhotoTransport } from '../../storefront/adaptPhotoTransport';
import { deviceControls } from '../device/deviceControls';

const { isOnline } = deviceControls;

type RequestMethod = (...args: never[]) => Promise<unknown>;

function rejectRequestsWhileOffline<Service extends Record<keyof Service, RequestMethod>>(
  service: Service,
): Service {
  const entries = Object.entries<RequestMethod>(service).map(([name, sendRequest]) => [
    name,
    async (...args: never[]) => {
      if (!isOnline.get()) throw new ApiError({ code: 'network', message: 'preview is offline' });
      return sendRequest(...args);
    },
  ]);
  return Object.fromEntries(entries) as Service;
}

function dropUpdatesWhileOffline(client: RealtimeClient): RealtimeClient {
  return {
    ...client,
    subscribe: (listener) =>
      client.subscribe((update) => {
        if (isOnline.get()) listener(update);
      }),
  };
}

/** Returns the app's real API clients behind the preview's offline switch. */
export function createServerServices(baseUrl: string, tokenStorage: TextStorage) {
  const services = createApiServices(baseUrl, tokenStorage);
  return {
    rateSource: rejectRequestsWhileOffline(services.rateSource),
    realtimeClient: dropUpdatesWhileOffline(services.realtimeClient),
    storefrontApi: adaptPhotoTransport({
      ...rejectRequestsWhileOffline(services.storefrontApi),
      // This method sends no request.
      getPhotoSource: (id, size) => services.storefrontApi.getPhotoSource(id, size),
    }),
    tracker: rejectRequestsWhileOffline(services.tracker),
  };
}
