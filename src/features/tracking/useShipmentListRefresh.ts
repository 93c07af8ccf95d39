import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { useFailureToast } from '../../components/useFailureToast';
import { useLanguage } from '../../i18n/useLanguage';
import { selectIsForeground, selectIsOnline } from '../../state/deviceStatusSlice';
import { useRefreshActiveShipmentsMutation } from './trackingApi';
import { useRefreshFeedback } from './useRefreshFeedback';

/**
 * Returns the list's pull-to-refresh action. It also runs the background refresh when the app
 * returns to the foreground or reconnects, since iOS may run no background task.
 */
export function useShipmentListRefresh(): () => Promise<void> {
  const language = useLanguage();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const showFeedback = useRefreshFeedback();
  const showFailure = useFailureToast();
  const [refreshShipments, { isLoading }] = useRefreshActiveShipmentsMutation();

  const refreshInBackground = useEffectEvent(() => {
    if (!isLoading) void refreshShipments({ language, mode: 'background' });
  });
  useEffect(() => {
    if (isForeground && isOnline) refreshInBackground();
  }, [isForeground, isOnline]);

  return () =>
    refreshShipments({ language, mode: 'refresh' }).unwrap().then(showFeedback, showFailure);
}
