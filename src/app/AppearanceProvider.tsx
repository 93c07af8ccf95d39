import { ThemeProvider } from '@shopify/restyle';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import { Box } from '../components/Box';
import { resolveLanguage } from '../features/settings/resolveLanguage';
import type { Settings } from '../features/settings/settingsSchema';
import { createI18n } from '../i18n/createI18n';
import { useServices } from '../services/ServicesContext';
import { darkTheme, lightTheme } from '../theme/theme';

interface AppearanceProviderProps {
  settings: Settings;
  children: ReactNode;
}

/** Provides the theme and the language that settings select. */
export function AppearanceProvider({ settings, children }: AppearanceProviderProps) {
  const { device } = useServices();
  const systemColorScheme = useColorScheme();
  const isDark = (settings.theme === 'system' ? systemColorScheme : settings.theme) === 'dark';
  const language = resolveLanguage(settings.language, device.getLocale());
  const i18n = useMemo(() => createI18n(language), [language]);

  // Native views (the iOS status bar, dialogs, share sheets) follow this override, not the theme.
  useEffect(() => {
    Appearance.setColorScheme(settings.theme === 'system' ? 'auto' : settings.theme);
  }, [settings.theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <Box flex={1} backgroundColor="background">
          {children}
        </Box>
      </ThemeProvider>
    </I18nextProvider>
  );
}
