import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { loadSession, sessionSlice } from '../features/auth/sessionSlice';
import { draftsSlice, loadDrafts } from '../features/calculator/draft/draftsSlice';
import { exchangeRateSlice } from '../features/exchange-rate/exchangeRateSlice';
import { loadStoredRates } from '../features/exchange-rate/rateThunks';
import type { Settings } from '../features/settings/settingsSchema';
import { settingsSlice } from '../features/settings/settingsSlice';
import { pendingChangesSlice } from '../features/storefront/pendingChangesSlice';
import { deviceStatusSlice } from '../state/deviceStatusSlice';
import { queryApi } from '../state/queryApi';
import type { AppContext, AppDispatch } from '../state/thunk';

const rootReducer = combineSlices(
  queryApi,
  deviceStatusSlice,
  settingsSlice,
  exchangeRateSlice,
  draftsSlice,
  sessionSlice,
  pendingChangesSlice,
);

/** The thunks that read what the first screen needs from the device. None uses the network. */
const startupThunks = [loadStoredRates, loadDrafts, loadSession];

export async function createStore(context: AppContext, settings: Settings) {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { settings },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks traverse the whole state on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queryApi.middleware),
  });
  const dispatch = store.dispatch as AppDispatch;
  await Promise.all(startupThunks.map((createThunk) => dispatch(createThunk())));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
