import { createI18n } from '../../i18n/createI18n';
import type { Language } from '../../lib/Language';
import type { LocalNotification } from '../../services/Notifications';
import type { AppContext } from '../../state/thunk';
import { refreshActiveShipments } from './refreshShipments';
import { getShipmentName, getShipmentStage, type Shipment } from './shipment';
import { claimChangedShipments, updateShipment } from './shipmentRepository';

function createNotification(shipment: Shipment, language: Language): LocalNotification {
  const t = createI18n(language).getFixedT(language, 'tracking');
  const stage = getShipmentStage(shipment);
  return {
    title: `${getShipmentName(shipment)}: ${t(`stages.${stage}.label`)}`,
    body: t(`stages.${stage}.explanation`),
    channelName: t('notifications.channel'),
    target: { screen: 'shipment', shipmentId: shipment.id },
  };
}

/** Refreshes the undelivered shipments, then notifies each change that the user has not seen. */
export async function checkShipments(context: AppContext, language: Language): Promise<void> {
  const { notifications } = context.services;
  await refreshActiveShipments(context, { language, mode: 'background' });
  if ((await notifications.getPermission()) !== 'granted') return;

  for (const shipment of await claimChangedShipments(context.db)) {
    try {
      await notifications.show(createNotification(shipment, language));
    } catch {
      // Releasing the claim makes the next run notify this change.
      await updateShipment(context.db, shipment.id, { hasUnseenChange: 1 });
    }
  }
}
