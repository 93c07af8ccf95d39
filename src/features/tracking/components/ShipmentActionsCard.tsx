import BellRing from 'lucide-react-native/icons/bell-ring';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../services/ServicesContext';
import {
  useNotificationPermission,
  useRequestNotificationPermissionMutation,
} from '../../settings/notificationPermissionApi';
import type { Shipment } from '../shipment';
import { useDeleteShipment } from '../useDeleteShipment';
import { useOpenOnDhl } from '../useOpenOnDhl';

interface ShipmentActionsCardProps {
  shipment: Shipment;
  onClose: () => void;
}

export function ShipmentActionsCard({ shipment, onClose }: ShipmentActionsCardProps) {
  const { t } = useTranslation('tracking');
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const openOnDhl = useOpenOnDhl();
  const deleteShipment = useDeleteShipment();
  const lacksPermission = permission === 'denied' || permission === 'undetermined';

  function closeAndDelete(): Promise<void> {
    onClose();
    return deleteShipment(shipment.id);
  }

  return (
    <ListCard>
      {lacksPermission && shipment.status !== 'delivered' && (
        <ListRow
          icon={BellRing}
          tone="warning"
          title={t('notifications.enable')}
          subtitle={t(`notifications.${permission}`)}
          onPress={() =>
            permission === 'denied' ? notifications.openSettings() : requestPermission()
          }
        />
      )}
      <ListRow
        icon={ExternalLink}
        title={t('detail.openOnDhl')}
        onPress={() => openOnDhl(shipment.trackingNumber)}
      />
      <ListRow icon={Trash} tone="negative" title={t('detail.delete')} onPress={closeAndDelete} />
    </ListCard>
  );
}
