import { renderHook } from '@testing-library/react-native';

import { advanceTimers } from '../../../../../test/steps/timers';
import { SETTLE_DELAY_MS, useSettledValue } from './useSettledValue';

async function renderChangedValue(options: { isDebounced: boolean }) {
  const { result, rerender } = await renderHook(
    (value: string) => useSettledValue(value, options),
    { initialProps: 'old' },
  );
  await rerender('new');
  return result;
}

it('returns a new value at once when it is not debounced', async () => {
  const result = await renderChangedValue({ isDebounced: false });

  expect(result.current).toBe('new');
});

it.each([
  [SETTLE_DELAY_MS - 1, 'old'],
  [SETTLE_DELAY_MS, 'new'],
])('returns %d ms after a debounced change the %s value', async (elapsedMs, expected) => {
  const result = await renderChangedValue({ isDebounced: true });

  await advanceTimers(elapsedMs);

  expect(result.current).toBe(expected);
});
