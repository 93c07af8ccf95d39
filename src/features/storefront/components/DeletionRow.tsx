import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toFailure } from '../../../api/Failure';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/Toast';
import { useSessionRejection } from '../../auth/useSessionRejection';

interface DeletionRowProps {
  subject: 'product' | 'store' | 'account';
  /** A rejection is shown in the confirmation, which stays open. */
  onDelete: () => Promise<unknown>;
}

export function DeletionRow({ subject, onDelete }: DeletionRowProps) {
  const { t } = useTranslation('storefront');
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [deletionError, setDeletionError] = useState<unknown>(null);

  function closeSheet(): void {
    setIsOpen(false);
    setDeletionError(null);
  }

  // The sheet would cover the sign-in page that an expired session opens.
  useSessionRejection(closeSheet);

  async function confirmDeletion(): Promise<void> {
    try {
      await onDelete();
      closeSheet();
      showToast({ message: t(`deletion.${subject}.done`) });
    } catch (error) {
      if (toFailure(error).code === 'unauthorized') closeSheet();
      else setDeletionError(error);
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="negative"
        title={t(`deletion.${subject}.action`)}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={t(`deletion.${subject}.title`)}
        message={t(`deletion.${subject}.message`)}
        confirmLabel={t('deletion.confirm')}
        error={deletionError}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
