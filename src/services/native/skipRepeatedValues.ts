/** Wraps listener so that it is not called twice in a row with the same value. */
export function skipRepeatedValues(listener: (value: boolean) => void): (value: boolean) => void {
  let previousValue: boolean | undefined;
  return (value) => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
}
