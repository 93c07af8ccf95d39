import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredRates } from './rateRepository';

interface ExchangeRateState extends StoredRates {
  /** The outcome of the last attempt to get the rate. It is pending until the first one ends. */
  refreshStatus: 'pending' | 'succeeded' | 'failed';
  /** When the app last received the rate from the server. */
  receivedAt: string | null;
}

export interface ExchangeRateRootState {
  exchangeRate: ExchangeRateState;
}

const initialState: ExchangeRateState = {
  history: [],
  manual: null,
  refreshStatus: 'pending',
  receivedAt: null,
};

export const exchangeRateSlice = createSlice({
  name: 'exchangeRate',
  initialState,
  reducers: {
    setStoredRates: (state, action: PayloadAction<StoredRates>) => ({
      ...state,
      ...action.payload,
    }),
    markRateReceived(state, action: PayloadAction<string>) {
      state.refreshStatus = 'succeeded';
      state.receivedAt = action.payload;
    },
    markRefreshFailed(state) {
      state.refreshStatus = 'failed';
    },
  },
  selectors: {
    /** The rate that calculations use: SUNAT's newest, or the manual one until there is one. */
    selectCurrentRate: (state) => state.history.at(-1) ?? state.manual,
    selectRateHistory: (state) => state.history,
    selectRefreshStatus: (state) => state.refreshStatus,
    selectReceivedAt: (state) => state.receivedAt,
  },
});

export const { setStoredRates, markRateReceived, markRefreshFailed } = exchangeRateSlice.actions;
export const { selectCurrentRate, selectRateHistory, selectRefreshStatus, selectReceivedAt } =
  exchangeRateSlice.selectors;
