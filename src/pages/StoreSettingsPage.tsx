import { useTranslation } from 'react-i18next';

import { StackHeader } from '../components/StackHeader';
import { StoreSettings } from '../features/storefront/components/StoreSettings';
import type { PageProps } from './routes';
import { useSignInOnExpiry } from './signInNavigation';

export function StoreSettingsPage({ navigation }: PageProps<'StoreSettings'>) {
  const { t } = useTranslation('storefront');
  useSignInOnExpiry(navigation);

  function closePage(): void {
    // The user can leave during a slow request.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <StackHeader title={t('settings.title')} />
      <StoreSettings
        onEditDetails={() => navigation.navigate('StoreDetails')}
        onClose={closePage}
      />
    </>
  );
}
