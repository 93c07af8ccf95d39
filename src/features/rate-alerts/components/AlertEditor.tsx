import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FailureBanner } from '../../../components/FailureBanner';
import { useToast } from '../../../components/Toast';
import { useFailureToast } from '../../../components/useFailureToast';
import type { AlertCondition, RateAlert } from '../rateAlert';
import {
  useDeleteAlertMutation,
  useEditAlertMutation,
  useRestoreAlertMutation,
} from '../rateAlertsApi';
import { AlertForm } from './AlertForm';

interface AlertEditorProps {
  alert: RateAlert;
  alerts: readonly RateAlert[];
  onDone: () => void;
}

export function AlertEditor({ alert, alerts, onDone }: AlertEditorProps) {
  const { t } = useTranslation(['rateAlerts', 'common']);
  const showToast = useToast();
  const showFailure = useFailureToast();
  const [editAlert] = useEditAlertMutation();
  const [deleteAlert, { error: deleteError }] = useDeleteAlertMutation();
  const [restoreAlert] = useRestoreAlertMutation();

  async function saveCondition(condition: AlertCondition): Promise<void> {
    await editAlert({ id: alert.id, ...condition }).unwrap();
    onDone();
  }

  async function deleteWithUndo(): Promise<void> {
    const { error } = await deleteAlert(alert.id);
    if (error) return;
    onDone();
    showToast({
      message: t('deleted'),
      action: {
        label: t('common:undo'),
        onPress: () => restoreAlert(alert).unwrap().catch(showFailure),
      },
    });
  }

  return (
    <>
      <AlertForm
        initialCondition={alert}
        otherConditions={alerts.filter(({ id }) => id !== alert.id)}
        submitLabel={t('common:save')}
        onSubmit={saveCondition}
      />
      <FailureBanner error={deleteError} />
      <Button variant="dangerTonal" label={t('delete')} onPress={deleteWithUndo} />
    </>
  );
}
