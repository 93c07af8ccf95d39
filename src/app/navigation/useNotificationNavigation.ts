import type { NavigationContainerRef, NavigatorScreenParams } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RouteParamList, TabParamList } from '../../pages/routes';
import type { NotificationTarget } from '../../services/Notifications';
import { useServices } from '../../services/ServicesContext';

function getTabParams(target: NotificationTarget): NavigatorScreenParams<TabParamList> {
  switch (target.screen) {
    case 'rate':
      return { screen: 'RateTab' };
    case 'shipment':
      return {
        screen: 'TrackTab',
        params: {
          screen: 'ShipmentDetail',
          params: { shipmentId: target.shipmentId },
          initial: false,
          pop: true,
        },
      };
  }
}

/** Opens the screen of each pressed notification. navigation is null until it is ready. */
export function useNotificationNavigation(
  navigation: NavigationContainerRef<RouteParamList> | null,
): void {
  const { notifications } = useServices();
  useEffect(() => {
    if (!navigation) return;
    return notifications.subscribeToPresses((target) => {
      navigation.navigate('Tabs', getTabParams(target), { pop: true });
    });
  }, [navigation, notifications]);
}
