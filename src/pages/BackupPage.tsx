import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../components/StackHeader';
import { BackupOverview } from '../features/backup/components/BackupOverview';
import { RestoreConfirmation } from '../features/backup/components/RestoreConfirmation';
import type { RestorePreview } from '../features/backup/restoreThunks';

export function BackupPage() {
  const { t } = useTranslation('backup');
  // A preview holds the whole file, which is too large for a route's params.
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  return (
    <>
      <StackHeader title={preview ? t('preview.title') : t('title')} />
      {preview ? (
        <RestoreConfirmation preview={preview} onClose={() => setPreview(null)} />
      ) : (
        <BackupOverview onPreview={setPreview} />
      )}
    </>
  );
}
