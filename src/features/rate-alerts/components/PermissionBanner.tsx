import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useServices } from '../../../services/ServicesContext';
import {
  useNotificationPermission,
  useRequestNotificationPermissionMutation,
} from '../../settings/notificationPermissionApi';

export function PermissionBanner({ hasEnabledAlert }: { hasEnabledAlert: boolean }) {
  const { t } = useTranslation(['rateAlerts', 'common']);
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('denied.title')}
        message={t('denied.message')}
        action={{ label: t('common:openSettings'), onPress: () => notifications.openSettings() }}
      />
    );
  }
  // A restored backup brings enabled alerts to a device that has never been asked.
  if (permission === 'undetermined' && hasEnabledAlert) {
    return (
      <Banner
        tone="info"
        icon={BellOff}
        message={t('undetermined.message')}
        action={{ label: t('undetermined.action'), onPress: () => requestPermission() }}
      />
    );
  }
  return null;
}
