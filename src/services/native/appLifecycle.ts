import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';
import { skipRepeatedValues } from './skipRepeatedValues';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const reportForeground = skipRepeatedValues(listener);
    // The app is still visible in the iOS state "inactive", such as behind a permission prompt.
    const handleState = (state?: string | null) => reportForeground(state !== 'background');

    handleState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleState);
    return () => subscription.remove();
  },
};
