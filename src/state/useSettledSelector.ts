import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'react-redux';

export const SETTLE_DELAY_MS = 400;

/**
 * Like useSelector, but renders a new value at low priority. While `isDebounced` is set, it does so
 * only after the store stops changing.
 */
export function useSettledSelector<State, Value>(
  selectValue: (state: State) => Value,
  { isDebounced = false }: { isDebounced?: boolean } = {},
): Value {
  const store = useStore<State>();
  const [value, setValue] = useState(() => selectValue(store.getState()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateValue(): void {
      startTransition(() => setValue(selectValue(store.getState())));
    }
    function scheduleUpdate(): void {
      clearTimeout(timer);
      timer = setTimeout(updateValue, SETTLE_DELAY_MS);
    }

    updateValue();
    const unsubscribe = store.subscribe(isDebounced ? scheduleUpdate : updateValue);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, selectValue, isDebounced]);

  return value;
}
