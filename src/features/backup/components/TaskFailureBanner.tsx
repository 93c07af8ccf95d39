import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { BackupError } from '../BackupError';
import { MAX_BACKUP_MEGABYTES } from '../backupFormat';
import type { TaskState } from '../useTaskRunner';

function describeError(t: TFunction<'backup'>, error: unknown): string {
  if (!(error instanceof BackupError)) return t('deviceError');
  const { code, location } = error;
  const record = location
    ? t('recordLocation', { kind: t(`kinds.${location.section}`), number: location.index + 1 })
    : '';
  return t(`errors.${code}`, { record, megabytes: MAX_BACKUP_MEGABYTES });
}

export function TaskFailureBanner({ task }: { task: TaskState }) {
  const { t } = useTranslation('backup');
  if (task.status !== 'failed') return null;
  return (
    <Banner
      tone="negative"
      title={t(`tasks.${task.name}.failed`)}
      message={`${describeError(t, task.error)} ${t('dataUnchanged')}`}
    />
  );
}
