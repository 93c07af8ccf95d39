import KeyRound from 'lucide-react-native/icons/key-round';
import Settings2 from 'lucide-react-native/icons/settings-2';
import StoreIcon from 'lucide-react-native/icons/store';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { selectSession } from '../features/auth/sessionSlice';
import { StoreDashboard } from '../features/storefront/components/dashboard/StoreDashboard';
import { PendingScreen } from '../features/storefront/components/PendingScreen';
import { StoreIntro } from '../features/storefront/components/StoreIntro';
import { useDeletedAccountCleanup } from '../features/storefront/useDeletedAccountCleanup';
import { useStorefront } from '../features/storefront/useStorefront';
import type { PageProps } from './routes';

function StorePageBody({ navigation }: Pick<PageProps<'Store'>, 'navigation'>) {
  const { t } = useTranslation('auth');
  const { status } = useSelector(selectSession);
  const { storefront, error, refetch } = useStorefront();
  const openSignIn = () => navigation.navigate('SignIn');
  const openSetup = () => navigation.navigate('StoreSetup');
  const openProduct = useCallback(
    (productId: string) => navigation.navigate('ProductEditor', { productId }),
    [navigation],
  );

  if (status === 'signedOut') return <StoreIntro onCreate={openSetup} onSignIn={openSignIn} />;
  if (status === 'expired') {
    return (
      <Screen>
        <EmptyState
          icons={[StoreIcon, KeyRound]}
          title={t('expired.title')}
          message={t('expired.message')}
          action={{ label: t('signIn'), onPress: openSignIn }}
        />
      </Screen>
    );
  }
  if (storefront === undefined) return <PendingScreen error={error} onRetry={refetch} />;
  if (storefront === null) return <StoreIntro onCreate={openSetup} />;
  return (
    <StoreDashboard
      storefront={storefront}
      refreshError={error}
      onRefresh={refetch}
      onAddProduct={() => navigation.navigate('ProductEditor', {})}
      onOpenProduct={openProduct}
    />
  );
}

export function StorePage({ navigation }: PageProps<'Store'>) {
  const { t } = useTranslation(['storefront', 'common']);
  const { status } = useSelector(selectSession);
  // This page stays mounted under the settings, and a confirmation can arrive after they close.
  useDeletedAccountCleanup(() => {
    if (navigation.getState().index > 0) navigation.popToTop();
  });
  const settingsButton = (
    <IconButton
      icon={Settings2}
      label={t('settings.title')}
      onPress={() => navigation.navigate('StoreSettings')}
    />
  );

  return (
    <>
      <TabHeader
        title={t('common:tabs.store')}
        actions={status !== 'signedOut' && settingsButton}
      />
      <StorePageBody navigation={navigation} />
    </>
  );
}
