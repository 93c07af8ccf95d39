import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import { ToastProvider } from '../components/Toast';
import { selectSettings } from '../features/settings/settingsSlice';
import { FatalErrorPage } from '../pages/FatalErrorPage';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/ServicesContext';
import { lightColors } from '../theme/colors';
import { AppearanceProvider } from './AppearanceProvider';
import { AppEffects } from './AppEffects';
import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigator } from './navigation/AppNavigator';
import { startApp, type Startup } from './startApp';

function StartedApp() {
  const settings = useSelector(selectSettings);
  return (
    <AppearanceProvider settings={settings}>
      <ErrorBoundary>
        <ToastProvider>
          <AppEffects />
          <AppNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [startup, setStartup] = useState<Startup | null>(null);
  const runStartup = useCallback(() => startApp(services).then(setStartup), [services]);
  useEffect(() => void runStartup(), [runStartup]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {startup?.status === 'ready' && (
              <Provider store={startup.store}>
                <StartedApp />
              </Provider>
            )}
            {startup?.status === 'failed' && (
              <AppearanceProvider settings={startup.settings}>
                <FatalErrorPage cause="startupFailed" onRetry={runStartup} />
              </AppearanceProvider>
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The launch screen's color shows until the stored theme is read, so no other theme flashes.
  root: { flex: 1, backgroundColor: lightColors.hero },
});
