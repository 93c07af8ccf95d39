import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { Store, StorefrontApi } from '../services/StorefrontApi';
import type { TextStorage } from '../services/TextStorage';
import { hasErrorCode } from './ApiError';
import type { ApiSchemas } from './types';

/** A photo on a slow mobile connection needs longer than the default request timeout. */
const UPLOAD_TIMEOUT_MS = 60_000;

export function createStorefrontApi(
  httpClient: AxiosInstance,
  tokenStorage: TextStorage,
): StorefrontApi {
  async function getAuthorizationHeaders(): Promise<Record<string, string>> {
    const token = await tokenStorage.read();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function sendRequest<Body>(
    method: string,
    url: string,
    config: AxiosRequestConfig = {},
  ): Promise<Body> {
    const headers = Object.assign(await getAuthorizationHeaders(), config.headers);
    const response = await httpClient.request<Body>({ ...config, method, url, headers });
    return response.data;
  }

  return {
    requestSignInCode: (email, language) =>
      sendRequest('POST', '/auth/request', { data: { email, language } }),
    verifySignInCode: (email, code) =>
      sendRequest('POST', '/auth/verify', { data: { email, code } }),
    deleteSession: () => sendRequest('DELETE', '/auth/session'),
    deleteAccount: () => sendRequest('DELETE', '/account'),
    getUsernameAvailability: (username) =>
      sendRequest('GET', `/usernames/${encodeURIComponent(username)}`),
    async getStore() {
      try {
        return await sendRequest<Store>('GET', '/store');
      } catch (error) {
        if (hasErrorCode(error, 'store_not_found')) return null;
        throw error;
      }
    },
    saveStore: (input) => sendRequest('PUT', '/store', { data: input }),
    deleteStore: () => sendRequest('DELETE', '/store'),
    async listProducts() {
      const { products } = await sendRequest<ApiSchemas['ProductList']>('GET', '/products');
      return products;
    },
    createProduct: (input, idempotencyKey) =>
      sendRequest('POST', '/products', {
        data: input,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    updateProduct: (id, changes) => sendRequest('PATCH', `/products/${id}`, { data: changes }),
    deleteProduct: (id) => sendRequest('DELETE', `/products/${id}`),
    uploadPhoto(image, onProgress) {
      const data = new FormData();
      data.append('file', image);
      return sendRequest('POST', '/photos', {
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress(Math.min(progress ?? 0, 1)),
      });
    },
    async getPhotoSource(id, size) {
      return {
        uri: httpClient.getUri({ url: `/photos/${id}/${size}` }),
        headers: await getAuthorizationHeaders(),
      };
    },
  };
}
