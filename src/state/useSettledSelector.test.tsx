import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { advanceTimers } from '../../test/steps/timers';
import { SETTLE_DELAY_MS, useSettledSelector } from './useSettledSelector';

const selectText = (state: string) => state;

async function renderChangedValue(options: { isDebounced: boolean }) {
  const store = configureStore({
    reducer: (_state, action) => (action.type === 'change' ? 'new' : 'old'),
  });
  const { result } = await renderHook(() => useSettledSelector(selectText, options), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await act(() => store.dispatch({ type: 'change' }));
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
