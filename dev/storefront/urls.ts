import type { ApiSchemas } from '../../src/api/types';

const PUBLIC_BASE_URL = 'https://arribo.test';

export function getStoreUrl(username: string): string {
  return `${PUBLIC_BASE_URL}/@${username}`;
}

export function getPhotoUrl(id: string, size: ApiSchemas['PhotoSize']): string {
  return `${PUBLIC_BASE_URL}/photos/${id}/${size}`;
}
