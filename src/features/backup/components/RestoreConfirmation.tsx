import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { Screen, type ScreenScrollHandle } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppDispatch } from '../../../state/thunk';
import { MAX_ALERT_COUNT } from '../../rate-alerts/rateAlert';
import { countChanges } from '../merge/summarizePlan';
import { restoreBackup, type RestorePreview } from '../restoreThunks';
import { useTaskRunner } from '../useTaskRunner';
import { RestoreSummaryCard } from './RestoreSummaryCard';
import { TaskFailureBanner } from './TaskFailureBanner';
import { TaskProgress } from './TaskProgress';

function BackupFileCard({ fileName, createdAt }: { fileName: string; createdAt: string }) {
  const { t } = useTranslation('backup');
  const { formatDate } = useDateFormat();
  return (
    <HeroCard gap="xs">
      <Text variant="caption" color="onHeroMuted">
        {t('preview.savedOn')}
      </Text>
      <Text variant="title" color="onHero">
        {`${formatDate(createdAt, 'shortWithYear')}, ${formatDate(createdAt, 'time')}`}
      </Text>
      <Text variant="caption" color="onHeroMuted" numberOfLines={2}>
        {fileName}
      </Text>
    </HeroCard>
  );
}

interface RestoreConfirmationProps {
  preview: RestorePreview;
  onClose: () => void;
}

export function RestoreConfirmation({ preview, onClose }: RestoreConfirmationProps) {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { task, runTask, cancelTask } = useTaskRunner();
  const { fileName, backup, summary } = preview;
  const hasChanges = countChanges(summary) > 0;
  const hasSkippedAlerts = summary.rateAlerts.skipped > 0;
  const scrollRef = useRef<ScreenScrollHandle>(null);

  useEffect(() => {
    if (task.status === 'failed') scrollRef.current?.scrollTo({ y: 0 });
  }, [task.status]);

  const confirmRestore = () =>
    runTask(
      'restore',
      async (reportProgress) => {
        await dispatch(restoreBackup(backup, reportProgress));
        showToast({ message: t('tasks.restore.succeeded') });
        onClose();
      },
      () => showToast({ message: `${t('tasks.restore.cancelled')} ${t('dataUnchanged')}` }),
    );

  function renderFooter() {
    if (!hasChanges) return <Button variant="tonal" label={t('common:close')} onPress={onClose} />;
    if (task.status === 'running') {
      return (
        <>
          <TaskProgress name="restore" progress={task.progress ?? 0} />
          <Button variant="neutral" label={t('common:cancel')} onPress={cancelTask} />
        </>
      );
    }
    return (
      <>
        <Button label={t('preview.confirm')} onPress={confirmRestore} />
        <Button variant="neutral" label={t('common:cancel')} onPress={onClose} />
      </>
    );
  }

  return (
    <Screen footer={renderFooter()} scrollRef={scrollRef}>
      <TaskFailureBanner task={task} />
      <BackupFileCard fileName={fileName} createdAt={backup.createdAt} />
      {hasChanges && <Banner tone="info" message={t('preview.mergeRule')} />}
      {hasSkippedAlerts && (
        <Banner tone="warning" message={t('preview.alertLimit', { limit: MAX_ALERT_COUNT })} />
      )}
      {!hasChanges && !hasSkippedAlerts && (
        <Banner tone="positive" message={t('preview.upToDate')} />
      )}
      <RestoreSummaryCard summary={summary} />
    </Screen>
  );
}
