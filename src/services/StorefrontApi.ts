import type { ApiSchemas } from '../api/types';
import type { PickedImage } from './ImagePicker';

export type Store = ApiSchemas['Store'];
export type Product = ApiSchemas['Product'];

/** A source for Image that carries the owner's credentials. */
export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Sign-in and the seller's store. Requests carry the stored token and reject with an ApiError. */
export interface StorefrontApi {
  requestSignInCode(email: string, language: ApiSchemas['Language']): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<ApiSchemas['Session']>;
  deleteSession(): Promise<void>;
  deleteAccount(): Promise<void>;
  getUsernameAvailability(username: string): Promise<ApiSchemas['UsernameAvailability']>;
  /** Returns null when the account has no store. */
  getStore(): Promise<Store | null>;
  saveStore(input: ApiSchemas['StoreInput']): Promise<Store>;
  deleteStore(): Promise<void>;
  listProducts(): Promise<Product[]>;
  createProduct(input: ApiSchemas['ProductInput'], idempotencyKey: string): Promise<Product>;
  updateProduct(id: string, changes: ApiSchemas['ProductChanges']): Promise<Product>;
  deleteProduct(id: string): Promise<void>;
  /** Calls onProgress with a fraction from 0 to 1. */
  uploadPhoto(
    image: PickedImage,
    onProgress: (fraction: number) => void,
  ): Promise<ApiSchemas['Photo']>;
  getPhotoSource(id: string, size: ApiSchemas['PhotoSize']): Promise<PhotoSource>;
}
