import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useFailureToast } from '../../components/useFailureToast';
import { useDeleteShipmentMutation, useRestoreShipmentMutation } from './trackingApi';

/** Returns a function that deletes a shipment and offers Undo. */
export function useDeleteShipment(): (id: string) => Promise<void> {
  const { t } = useTranslation(['tracking', 'common']);
  const showToast = useToast();
  const showFailure = useFailureToast();
  const [deleteShipment] = useDeleteShipmentMutation();
  const [restoreShipment] = useRestoreShipmentMutation();

  return useCallback(
    async (id) => {
      const { data: deleted, error } = await deleteShipment(id);
      if (error) showFailure(error);
      if (!deleted) return;
      const undoDeletion = () => restoreShipment(deleted).unwrap().catch(showFailure);
      showToast({
        message: t('detail.deleted'),
        action: { label: t('common:undo'), onPress: undoDeletion },
      });
    },
    [t, showToast, showFailure, deleteShipment, restoreShipment],
  );
}
