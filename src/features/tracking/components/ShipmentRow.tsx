import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { getShipmentName, getShipmentStage, type Shipment } from '../shipment';
import { stageAppearances } from './stageAppearances';

interface ShipmentRowProps {
  shipment: Shipment;
  onPress: (shipmentId: string) => void;
}

export function ShipmentRow({ shipment, onPress }: ShipmentRowProps) {
  const { t } = useTranslation('tracking');
  const stage = getShipmentStage(shipment);
  const { icon, tone } = stageAppearances[stage];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getShipmentName(shipment)}
      subtitle={t(`stages.${stage}.label`)}
      onPress={() => onPress(shipment.id)}
    />
  );
}
