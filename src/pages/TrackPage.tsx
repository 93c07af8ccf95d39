import { useTranslation } from 'react-i18next';

import { TabHeader } from '../components/TabHeader';
import { ShipmentList } from '../features/tracking/components/ShipmentList';
import { TrackingForm } from '../features/tracking/components/TrackingForm';
import type { PageProps } from './routes';

export function TrackPage({ navigation }: PageProps<'Track'>) {
  const { t } = useTranslation();

  function openShipment(shipmentId: string): void {
    // The user can leave during a slow lookup.
    if (navigation.isFocused()) navigation.navigate('ShipmentDetail', { shipmentId });
  }

  return (
    <>
      <TabHeader title={t('tabs.track')} />
      <ShipmentList header={<TrackingForm onTracked={openShipment} />} onOpen={openShipment} />
    </>
  );
}
