import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { selectIsForeground, selectIsOnline } from '../../state/deviceStatusSlice';
import { useAppDispatch } from '../../state/thunk';
import { receiveRate, refreshRate, refreshRateIfDue } from './rateThunks';

const DUE_CHECK_INTERVAL_MS = 60_000;

/** Keeps the rate current while the app runs. */
export function useRateRefresh(): void {
  const dispatch = useAppDispatch();
  const { realtimeClient } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);

  // At start and on reconnecting.
  useEffect(() => {
    if (isOnline) void dispatch(refreshRate());
  }, [dispatch, isOnline]);

  // On returning to the foreground, and periodically while there.
  useEffect(() => {
    if (!isForeground) return;
    dispatch(refreshRateIfDue());
    const timer = setInterval(() => dispatch(refreshRateIfDue()), DUE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isForeground]);

  useEffect(
    () =>
      realtimeClient.subscribe(({ rate }) => {
        if (rate) void dispatch(receiveRate(rate));
      }),
    [dispatch, realtimeClient],
  );
}
