import type { StorefrontApi } from '../../src/services/StorefrontApi';

/**
 * Does for a browser or Node what React Native does by itself: its FormData reads a file from a
 * URI, and its Image sends request headers.
 */
export function adaptPhotoTransport(api: StorefrontApi): StorefrontApi {
  return {
    ...api,
    async uploadPhoto({ uri, name, type }, onProgress) {
      const response = await fetch(uri);
      const file = new File([await response.blob()], name, { type });
      return api.uploadPhoto(Object.assign(file, { uri }), onProgress);
    },
    async getPhotoSource(id, size) {
      const { uri, headers } = await api.getPhotoSource(id, size);
      const response = await fetch(uri, { headers }).catch(() => null);
      // After a failure Image requests uri itself and reports the error, as it does on a phone.
      return { uri: response?.ok ? URL.createObjectURL(await response.blob()) : uri };
    },
  };
}
