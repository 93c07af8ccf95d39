import AtSign from 'lucide-react-native/icons/at-sign';
import LogOut from 'lucide-react-native/icons/log-out';
import StoreIcon from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SectionHeading } from '../../../components/Heading';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/Toast';
import { useFailureToast } from '../../../components/useFailureToast';
import { useDeleteAccountMutation, useSignOutMutation } from '../../auth/authApi';
import { selectSession } from '../../auth/sessionSlice';
import { useDeleteProductCostsMutation, useDeleteStoreMutation } from '../storefrontMutations';
import { useStorefront } from '../useStorefront';
import { DeletionRow } from './DeletionRow';

interface StoreSettingsProps {
  onEditDetails: () => void;
  /** Called after a sign-out or the store's deletion. */
  onClose: () => void;
}

export function StoreSettings({ onEditDetails, onClose }: StoreSettingsProps) {
  const { t } = useTranslation('storefront');
  const showToast = useToast();
  const showFailure = useFailureToast();
  const { email } = useSelector(selectSession);
  const { storefront, refetch } = useStorefront();
  const [signOut, { isLoading: isSigningOut }] = useSignOutMutation();
  const [deleteStore] = useDeleteStoreMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  const [deleteProductCosts] = useDeleteProductCostsMutation();

  async function removeStore(): Promise<void> {
    await deleteStore().unwrap();
    await deleteProductCosts(storefront?.products.map(({ id }) => id) ?? []);
    onClose();
  }

  async function removeAccount(): Promise<void> {
    // This proves the session valid, so that a later 401 can only mean that the account is gone.
    await refetch().unwrap();
    await deleteAccount().unwrap();
  }

  async function endSession(): Promise<void> {
    const { error } = await signOut();
    if (error) return showFailure(error);
    showToast({ message: t('settings.signedOut') });
    onClose();
  }

  return (
    <Screen>
      {storefront && (
        <>
          <SectionHeading title={storefront.store.name} />
          <ListCard>
            <ListRow
              icon={StoreIcon}
              title={t('form.editTitle')}
              subtitle={t('settings.detailsHint')}
              onPress={onEditDetails}
            />
            <DeletionRow subject="store" onDelete={removeStore} />
          </ListCard>
        </>
      )}
      <SectionHeading title={t('settings.account')} />
      <ListCard>
        <ListRow icon={AtSign} tone="info" title={t('settings.email')} subtitle={email} />
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t(isSigningOut ? 'settings.signingOut' : 'settings.signOut')}
          onPress={endSession}
        />
        <DeletionRow subject="account" onDelete={removeAccount} />
      </ListCard>
    </Screen>
  );
}
