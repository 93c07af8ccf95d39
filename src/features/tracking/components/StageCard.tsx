import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { getShipmentStage, type ShipmentWithEvents } from '../shipment';
import { EstimatedTaxes } from './EstimatedTaxes';
import { stageAppearances } from './stageAppearances';

/** Returns what DHL says about the status beyond what the timeline shows. */
function getCarrierNotes({ shipment, events }: ShipmentWithEvents): string[] {
  const notes = new Set([shipment.statusDescription, shipment.remark, shipment.nextSteps]);
  return [...notes]
    .filter((note) => note !== null)
    .filter((note) => note !== events[0]?.description);
}

/** Explains the stage in plain words. It renders nothing when the stage's name says it all. */
export function StageCard({ shipment, events }: ShipmentWithEvents) {
  const { t } = useTranslation('tracking');
  const stage = getShipmentStage(shipment);
  const { icon, tone } = stageAppearances[stage];
  const carrierNotes = getCarrierNotes({ shipment, events });
  const needsExplanation = stage !== 'transit' && stage !== 'delivered';
  if (!needsExplanation && carrierNotes.length === 0) return null;

  return (
    <Card>
      {needsExplanation && (
        <Box flexDirection="row" alignItems="center" gap="m">
          <IconTile icon={icon} tone={tone} />
          <Box flex={1}>
            <Text>{t(`stages.${stage}.explanation`)}</Text>
          </Box>
        </Box>
      )}
      {stage === 'payment-due' && <EstimatedTaxes shipmentId={shipment.id} />}
      {carrierNotes.length > 0 && (
        <Box gap="xxs">
          <Text variant="label">{t('detail.carrierNote')}</Text>
          {carrierNotes.map((note) => (
            <Text key={note} variant="caption">
              {note}
            </Text>
          ))}
        </Box>
      )}
    </Card>
  );
}
