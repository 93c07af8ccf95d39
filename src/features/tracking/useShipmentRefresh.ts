import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { useFailureToast } from '../../components/useFailureToast';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/ServicesContext';
import { selectIsOnline } from '../../state/deviceStatusSlice';
import { isRefreshDue } from './refreshShipments';
import type { Shipment } from './shipment';
import { useRefreshShipmentMutation } from './trackingApi';
import { useIsVisible } from './useIsVisible';
import { useRefreshFeedback } from './useRefreshFeedback';

/** Looks up an outdated shipment when its page is shown online, and returns the user's refresh action. */
export function useShipmentRefresh(shipment: Shipment): {
  /** Absent after the delivery, since DHL then deletes the number and can reuse it. */
  refresh: (() => Promise<void>) | undefined;
  isRefreshing: boolean;
} {
  const { clock } = useServices();
  const language = useLanguage();
  const isVisible = useIsVisible();
  const isOnline = useSelector(selectIsOnline);
  const showFeedback = useRefreshFeedback();
  const showFailure = useFailureToast();
  const [refreshShipment, { isLoading }] = useRefreshShipmentMutation();

  const refreshIfDue = useEffectEvent(() => {
    if (isLoading || !isRefreshDue(shipment, clock.now())) return;
    refreshShipment({ shipment, language, mode: 'standard' }).unwrap().catch(showFailure);
  });
  useEffect(() => {
    if (isVisible && isOnline) refreshIfDue();
  }, [isVisible, isOnline]);

  async function refresh(): Promise<void> {
    if (isLoading) return;
    const { data: outcome, error } = await refreshShipment({ shipment, language, mode: 'refresh' });
    if (error) showFailure(error);
    // A failed lookup has the page's banner.
    else if (outcome.type === 'throttled') showFeedback([outcome]);
  }

  return {
    refresh: shipment.status === 'delivered' ? undefined : refresh,
    isRefreshing: isLoading,
  };
}
