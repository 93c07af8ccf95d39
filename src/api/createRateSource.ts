import type { AxiosInstance } from 'axios';

import type { RateRecord, RateSource } from '../services/RateSource';
import type { ApiSchemas } from './types';

export function createRateSource(httpClient: AxiosInstance): RateSource {
  return {
    async fetch() {
      const response = await httpClient.get<RateRecord>('/rates/latest');
      return response.data;
    },
    async fetchHistory() {
      const response = await httpClient.get<ApiSchemas['RateHistory']>('/rates/history');
      return response.data.rates;
    },
  };
}
