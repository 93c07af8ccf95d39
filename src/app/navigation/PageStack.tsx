import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { fonts, useTheme } from '../../theme/theme';
import type { Pages } from './pages';

const Stack = createNativeStackNavigator();

function renderScreens(pages: object, options?: NativeStackNavigationOptions) {
  return Object.entries(pages).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
  ));
}

interface PageStackProps {
  /** The page at the bottom of the stack, which draws its own header. */
  firstPage: Pages | { Tabs: ComponentType };
  pages: Pages;
}

export function PageStack({ firstPage, pages }: PageStackProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{
        title: '',
        headerShadowVisible: false,
        headerTintColor: colors.text,
        headerTitleStyle: { fontFamily: fonts.semiBold, fontSize: 17 },
        headerBackTitle: t('back'),
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      {renderScreens(firstPage, { headerShown: false })}
      {renderScreens(pages)}
    </Stack.Navigator>
  );
}
