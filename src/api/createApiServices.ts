import type { Services } from '../services/Services';
import type { TextStorage } from '../services/TextStorage';
import { createHttpClient } from './createHttpClient';
import { createRateSource } from './createRateSource';
import { createRealtimeClient } from './createRealtimeClient';
import { createStorefrontApi } from './createStorefrontApi';
import { createTracker } from './createTracker';

type ApiServices = Pick<Services, 'rateSource' | 'realtimeClient' | 'storefrontApi' | 'tracker'>;

/** Creates the services that call the Arribo server at baseUrl. */
export function createApiServices(baseUrl: string, tokenStorage: TextStorage): ApiServices {
  const httpClient = createHttpClient(baseUrl);
  return {
    rateSource: createRateSource(httpClient),
    realtimeClient: createRealtimeClient(
      () => new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/ws`),
    ),
    storefrontApi: createStorefrontApi(httpClient, tokenStorage),
    tracker: createTracker(httpClient),
  };
}
