import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStorefront } from '../features/storefront/useStorefront';
import type { PageProps } from './routes';
import { StoreGate } from './StoreGate';

/** Runs sign-in and setup, and closes once the account has a store. */
export function StoreSetupPage({ navigation }: PageProps<'StoreSetup'>) {
  const hasStore = Boolean(useStorefront().storefront);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (hasStore && isFocused) navigation.goBack();
  }, [hasStore, isFocused, navigation]);

  return <StoreGate navigation={navigation}>{() => null}</StoreGate>;
}
