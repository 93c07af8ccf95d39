import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FailureBanner } from '../../../components/FailureBanner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../state/thunk';
import { useCountRecordsQuery } from '../backupApi';
import { shareBackup, shareQuotesCsv } from '../exportThunks';
import { previewRestore, type RestorePreview } from '../restoreThunks';
import { useTaskRunner } from '../useTaskRunner';
import { BackupAdviceCard } from './BackupAdviceCard';
import { DeviceDataCard } from './DeviceDataCard';
import { TaskFailureBanner } from './TaskFailureBanner';
import { TaskProgress } from './TaskProgress';

const exportThunks = { backup: shareBackup, csv: shareQuotesCsv };

export function BackupOverview({ onPreview }: { onPreview: (preview: RestorePreview) => void }) {
  const { t } = useTranslation('backup');
  const { fileSystem } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { data: counts, error, refetch } = useCountRecordsQuery();
  const { task, runTask, cancelTask } = useTaskRunner();
  const hasNoQuotes = counts?.quotes === 0;

  const exportFile = (name: keyof typeof exportThunks) =>
    runTask(name, async (reportProgress) => {
      const result = await dispatch(exportThunks[name](t, reportProgress));
      if (result === 'shared') showToast({ message: t(`tasks.${name}.succeeded`) });
    });

  const pickBackup = () =>
    runTask('preview', async (reportProgress) => {
      const file = await fileSystem.pickFile();
      if (file) onPreview(await dispatch(previewRestore(file, reportProgress)));
    });

  return (
    <Screen>
      <FailureBanner error={error} onRetry={refetch} />
      <DeviceDataCard counts={counts}>
        <Button
          variant="accent"
          icon={Archive}
          label={t('overview.save')}
          onPress={() => exportFile('backup')}
        />
      </DeviceDataCard>
      <TaskFailureBanner task={task} />
      {task.status === 'running' && task.progress !== null ? (
        <Card>
          <TaskProgress name={task.name} progress={task.progress} />
          <Button variant="neutral" label={t('cancel', { ns: 'common' })} onPress={cancelTask} />
        </Card>
      ) : (
        <ListCard>
          <ListRow
            icon={ArchiveRestore}
            title={t('overview.restore')}
            subtitle={t('overview.restoreHint')}
            onPress={pickBackup}
          />
          <ListRow
            icon={FileSpreadsheet}
            tone={hasNoQuotes ? 'neutral' : 'primary'}
            title={t('overview.csv')}
            subtitle={hasNoQuotes ? t('overview.csvUnavailable') : t('overview.csvHint')}
            onPress={hasNoQuotes ? undefined : () => exportFile('csv')}
          />
        </ListCard>
      )}
      <BackupAdviceCard />
    </Screen>
  );
}
