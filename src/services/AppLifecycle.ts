import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls listener with the current value, then with each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
