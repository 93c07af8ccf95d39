import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { setIsForeground, setIsOnline } from '../state/deviceStatusSlice';
import { queryApi } from '../state/queryApi';
import { useAppDispatch } from '../state/thunk';

const { onFocus, onFocusLost, onOnline, onOffline } = queryApi.internalActions;

/** Copies the network and foreground state to the store, for selectors and for RTK Query. */
export function useDeviceStatusSync(): void {
  const dispatch = useAppDispatch();
  const { networkStatus, appLifecycle } = useServices();

  useEffect(
    () =>
      networkStatus.subscribe((isOnline) => {
        dispatch(setIsOnline(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      }),
    [dispatch, networkStatus],
  );

  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        dispatch(setIsForeground(isForeground));
        dispatch(isForeground ? onFocus() : onFocusLost());
      }),
    [dispatch, appLifecycle],
  );
}
