import type { ApiSchemas } from '../api/types';
import type { Unsubscribe } from './Unsubscribe';

export type RealtimeUpdate = ApiSchemas['RealtimeUpdate'];

/** Updates that the server pushes. Between connect and disconnect it reconnects by itself. */
export interface RealtimeClient {
  connect(): void;
  disconnect(): void;
  /** Replaces the watched shipments. The list is sent again after each reconnection. */
  watchShipments(trackingNumbers: readonly string[], language: ApiSchemas['Language']): void;
  subscribe(listener: (update: RealtimeUpdate) => void): Unsubscribe;
}
