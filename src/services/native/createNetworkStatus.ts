import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkStatus } from '../NetworkStatus';
import { skipRepeatedValues } from './skipRepeatedValues';

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google URL on iOS to compute isInternetReachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      const reportOnline = skipRepeatedValues(listener);
      // An unknown connection counts as online, so that requests are still attempted.
      return NetInfo.addEventListener(({ type }) => reportOnline(type !== NetInfoStateType.none));
    },
  };
}
