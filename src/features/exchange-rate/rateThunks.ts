import type { RateRecord } from '../../services/RateSource';
import type { Thunk } from '../../state/thunk';
import {
  markRateReceived,
  markRefreshFailed,
  setStoredRates,
  type ExchangeRateRootState,
} from './exchangeRateSlice';
import { readStoredRates, saveManualSnapshot, saveSnapshots } from './rateRepository';
import { createManualSnapshot, createOfficialSnapshot } from './rateSnapshot';

const REFRESH_INTERVAL_MS = 30 * 60_000;

export function loadStoredRates(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { db }) => {
    dispatch(setStoredRates(await readStoredRates(db)));
  };
}

function storeRecords(records: readonly RateRecord[]): Thunk<Promise<void>> {
  return async (dispatch, _getState, { db }) => {
    await saveSnapshots(db, records.map(createOfficialSnapshot));
    await dispatch(loadStoredRates());
  };
}

/** Stores the latest rate, whether the app fetched it or the server pushed it. */
export function receiveRate(record: RateRecord): Thunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(storeRecords([record]));
      dispatch(markRateReceived(services.clock.now().toISOString()));
    } catch {
      dispatch(markRefreshFailed());
    }
  };
}

function refreshHistory(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(storeRecords(await services.rateSource.fetchHistory()));
    } catch {
      // The chart keeps the stored days, and the next refresh retries.
    }
  };
}

/** Fetches the latest rate, then the history. A failure sets refreshStatus and does not reject. */
export function refreshRate(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(receiveRate(await services.rateSource.fetch()));
      await dispatch(refreshHistory());
    } catch {
      dispatch(markRefreshFailed());
    }
  };
}

/** Refreshes when the last refresh failed or is REFRESH_INTERVAL_MS old. */
export function refreshRateIfDue(): Thunk<void, ExchangeRateRootState> {
  return (dispatch, getState, { services }) => {
    const { refreshStatus, receivedAt } = getState().exchangeRate;
    const ageMs = receivedAt === null ? 0 : services.clock.now().getTime() - Date.parse(receivedAt);
    if (refreshStatus === 'failed' || ageMs >= REFRESH_INTERVAL_MS) void dispatch(refreshRate());
  };
}

export function saveManualRate(rate: string): Thunk<Promise<void>> {
  return async (dispatch, _getState, { db, services }) => {
    await saveManualSnapshot(db, createManualSnapshot(rate, services.clock.now()));
    await dispatch(loadStoredRates());
  };
}
