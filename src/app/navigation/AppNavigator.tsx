import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { RouteParamList, TabParamList } from '../../pages/routes';
import { fonts, useTheme, type Theme } from '../../theme/theme';
import { detailPages, fullScreenPages, tabs } from './pages';
import { PageStack } from './PageStack';
import { TabBar } from './TabBar';
import { useNotificationNavigation } from './useNotificationNavigation';

const BottomTabs = createBottomTabNavigator<TabParamList>();

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.negative,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

function Tabs() {
  return (
    <BottomTabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, firstPage }) => (
        <BottomTabs.Screen key={name} name={name}>
          {() => <PageStack firstPage={firstPage} pages={detailPages} />}
        </BottomTabs.Screen>
      ))}
    </BottomTabs.Navigator>
  );
}

export function AppNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<RouteParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationNavigation(isReady ? navigationRef : null);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
    >
      <PageStack firstPage={{ Tabs }} pages={{ ...fullScreenPages, ...detailPages }} />
    </NavigationContainer>
  );
}
