import axios, { AxiosError, type AxiosInstance } from 'axios';

import { ApiError, type ApiErrorBody } from './ApiError';

const REQUEST_TIMEOUT_MS = 8000;

function isErrorBody(data: unknown): data is ApiErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

function getErrorBody({ response, code, message }: AxiosError): ApiErrorBody {
  if (response) {
    // A proxy in front of the server responds with its own body.
    return isErrorBody(response.data) ? response.data : { code: 'service_unavailable', message };
  }
  return { code: code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', message };
}

/** Creates an axios instance whose requests reject with an ApiError. */
export function createHttpClient(baseUrl: string): AxiosInstance {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  httpClient.interceptors.response.use(undefined, (error: AxiosError) => {
    throw new ApiError(getErrorBody(error));
  });
  return httpClient;
}
