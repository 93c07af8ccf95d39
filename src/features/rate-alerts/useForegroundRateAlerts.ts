import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { useLanguage } from '../../i18n/useLanguage';
import { selectCurrentRate, selectRefreshStatus } from '../exchange-rate/exchangeRateSlice';
import { useNotifyFiredAlertsMutation } from './rateAlertsApi';

/** Evaluates the alerts after each foreground refresh, since iOS may run no background task. */
export function useForegroundRateAlerts(): void {
  const language = useLanguage();
  const currentRate = useSelector(selectCurrentRate);
  const refreshStatus = useSelector(selectRefreshStatus);
  const [notifyFiredAlerts] = useNotifyFiredAlertsMutation();
  const evaluateAlerts = useEffectEvent(() => void notifyFiredAlerts(language));

  useEffect(() => {
    if (refreshStatus === 'succeeded') evaluateAlerts();
  }, [currentRate, refreshStatus]);
}
