import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FailureBanner } from '../../../components/FailureBanner';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFailureToast } from '../../../components/useFailureToast';
import { useRequestNotificationPermissionMutation } from '../../settings/notificationPermissionApi';
import { MAX_ALERT_COUNT, type AlertCondition, type RateAlert } from '../rateAlert';
import { useCreateAlertMutation, useEditAlertMutation, useListAlertsQuery } from '../rateAlertsApi';
import { AlertEditor } from './AlertEditor';
import { AlertForm } from './AlertForm';
import { AlertRow } from './AlertRow';
import { PermissionBanner } from './PermissionBanner';

function AlertList({ alerts }: { alerts: readonly RateAlert[] }) {
  const { t } = useTranslation('rateAlerts');
  const showFailure = useFailureToast();
  const [createAlert] = useCreateAlertMutation();
  const [editAlert] = useEditAlertMutation();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedAlert, setEditedAlert] = useState<RateAlert | null>(null);
  const closeSheet = () => setIsSheetOpen(false);

  function openSheet(alert: RateAlert | null): void {
    setEditedAlert(alert);
    setIsSheetOpen(true);
  }

  async function addAlert(condition: AlertCondition): Promise<void> {
    await requestPermission();
    await createAlert(condition).unwrap();
    closeSheet();
  }

  async function toggleAlert(id: string, isEnabled: boolean): Promise<void> {
    if (isEnabled) await requestPermission();
    await editAlert({ id, enabled: isEnabled ? 1 : 0 })
      .unwrap()
      .catch(showFailure);
  }

  const newAlertForm = (
    <AlertForm otherConditions={alerts} submitLabel={t('create')} onSubmit={addAlert} />
  );

  return (
    <>
      <PermissionBanner hasEnabledAlert={alerts.some(({ enabled }) => enabled)} />
      {alerts.map((alert) => (
        <Fragment key={alert.id}>
          <Divider />
          <AlertRow
            alert={alert}
            onEdit={() => openSheet(alert)}
            onToggle={(isEnabled) => void toggleAlert(alert.id, isEnabled)}
          />
        </Fragment>
      ))}
      {alerts.length === 0 ? (
        newAlertForm
      ) : (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('add')}
          isDisabled={alerts.length >= MAX_ALERT_COUNT}
          onPress={() => openSheet(null)}
        />
      )}
      {alerts.length >= MAX_ALERT_COUNT && (
        <Text variant="caption">{t('limitReached', { count: MAX_ALERT_COUNT })}</Text>
      )}
      <Sheet isOpen={isSheetOpen} title={t(editedAlert ? 'edit' : 'add')} onClose={closeSheet}>
        {editedAlert ? (
          <AlertEditor alert={editedAlert} alerts={alerts} onDone={closeSheet} />
        ) : (
          newAlertForm
        )}
      </Sheet>
    </>
  );
}

export function AlertsCard() {
  const { t } = useTranslation('rateAlerts');
  const { data: alerts, error, refetch } = useListAlertsQuery();
  return (
    <Card>
      <Box flexDirection="row" alignItems="center" gap="m">
        <IconTile icon={BellRing} tone="warning" />
        <Box flex={1}>
          <Text variant="bodyStrong" role="heading">
            {t('title')}
          </Text>
          <Text variant="caption">{t('schedule')}</Text>
        </Box>
      </Box>
      <FailureBanner error={error} onRetry={refetch} />
      {alerts && <AlertList alerts={alerts} />}
    </Card>
  );
}
