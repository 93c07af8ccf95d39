import type { Unsubscribe } from './Unsubscribe';

export interface NetworkStatus {
  /** Calls listener with the current value once it is known, then with each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
