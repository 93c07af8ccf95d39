import { useEffect } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/ServicesContext';
import { useApplyPushedShipmentMutation, useListWatchedNumbersQuery } from './trackingApi';

/** Subscribes to the undelivered shipments, and stores the changes that the server pushes. */
export function usePushedShipments(): void {
  const { realtimeClient } = useServices();
  const language = useLanguage();
  const { data: trackingNumbers } = useListWatchedNumbersQuery();
  const [applyPushedShipment] = useApplyPushedShipmentMutation();

  useEffect(() => {
    if (trackingNumbers) realtimeClient.watchShipments(trackingNumbers, language);
  }, [realtimeClient, trackingNumbers, language]);

  useEffect(
    () =>
      realtimeClient.subscribe(({ shipment }) => {
        if (shipment) void applyPushedShipment(shipment);
      }),
    [realtimeClient, applyPushedShipment],
  );
}
