import { useCallback, useSyncExternalStore } from 'react';

import type { ObservableValue } from '../ObservableValue';

export function useObservableValue<Value>(observable: ObservableValue<Value>): Value {
  const subscribe = useCallback(
    (listener: () => void) => observable.subscribe(listener),
    [observable],
  );
  return useSyncExternalStore(subscribe, () => observable.get());
}
