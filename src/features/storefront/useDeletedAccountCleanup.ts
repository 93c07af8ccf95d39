import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useToast } from '../../components/Toast';
import { useFailureToast } from '../../components/useFailureToast';
import { useClearSessionMutation } from '../auth/authApi';
import { selectSession } from '../auth/sessionSlice';
import { useDeleteProductCostsMutation } from './storefrontMutations';
import { useStorefront } from './useStorefront';

/** Removes the account's data from the device once its deletion is confirmed, then calls onDone. */
export function useDeletedAccountCleanup(onDone: () => void): void {
  const { t } = useTranslation('storefront');
  const showToast = useToast();
  const showFailure = useFailureToast();
  const { deletionStatus } = useSelector(selectSession);
  const { storefront } = useStorefront();
  const [deleteProductCosts] = useDeleteProductCostsMutation();
  const [clearSession] = useClearSessionMutation();

  const removeAccountData = useEffectEvent(async () => {
    await deleteProductCosts(storefront?.products.map(({ id }) => id) ?? []);
    const { error } = await clearSession();
    if (error) return showFailure(error);
    showToast({ message: t('deletion.account.done') });
    onDone();
  });

  useEffect(() => {
    if (deletionStatus === 'confirmed') void removeAccountData();
  }, [deletionStatus]);
}
