import { useEffect, useState } from 'react';

export const SETTLE_DELAY_MS = 400;

/** Returns `value`. While `isDebounced` is set, it does so only after `value` stops changing. */
export function useSettledValue<Value>(
  value: Value,
  { isDebounced }: { isDebounced: boolean },
): Value {
  const [settledValue, setSettledValue] = useState(value);
  if (!isDebounced && settledValue !== value) {
    setSettledValue(value);
  }

  useEffect(() => {
    if (settledValue === value) {
      return;
    }
    const timer = setTimeout(() => setSettledValue(value), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, settledValue]);

  return settledValue;
}
