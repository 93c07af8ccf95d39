import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../services/ServicesContext';
import {
  useNotificationPermission,
  useRequestNotificationPermissionMutation,
} from '../notificationPermissionApi';

const permissionTones = {
  granted: 'positive',
  denied: 'negative',
  undetermined: 'neutral',
} as const;

export function NotificationsRow() {
  const { t } = useTranslation('settings');
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  return (
    <ListRow
      icon={Bell}
      title={t('notifications.title')}
      value={permission && t(`notifications.${permission}`)}
      valueTone={permission && permissionTones[permission]}
      onPress={() =>
        permission === 'undetermined' ? requestPermission() : notifications.openSettings()
      }
    />
  );
}
