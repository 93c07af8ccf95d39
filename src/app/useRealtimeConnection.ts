import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { selectIsForeground, selectIsOnline } from '../state/deviceStatusSlice';

/** Keeps the socket open while the app is online and in the foreground. */
export function useRealtimeConnection(): void {
  const { realtimeClient } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    realtimeClient.connect();
    return () => realtimeClient.disconnect();
  }, [realtimeClient, isOnline, isForeground]);
}
