import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Box } from '../../../components/Box';
import { useIsLargeText } from '../../../components/fontScale';
import { HeroCard } from '../../../components/HeroCard';
import { SplitRow } from '../../../components/SplitRow';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { capitalizeText } from '../../../lib/text/capitalizeText';
import { getShipmentStage, getUpcomingDelivery, type Shipment } from '../shipment';
import { StageProgress } from './StageProgress';

/** Leads with the delivery date when there is one, and otherwise with the stage. */
export function ShipmentHero({ shipment, now }: { shipment: Shipment; now: Date }) {
  const { t } = useTranslation('tracking');
  const { formatDate } = useDateFormat();
  const isLargeText = useIsLargeText();
  const { origin, destination } = shipment;
  const stage = getShipmentStage(shipment);
  const stageLabel = t(`stages.${stage}.label`);
  const [date, dateCaption] =
    stage === 'delivered'
      ? [shipment.lastEventTimestamp, t('detail.deliveryDate')]
      : [getUpcomingDelivery(shipment, now), t('detail.estimatedDelivery')];

  return (
    <HeroCard>
      <Box>
        <SplitRow>
          <Text variant="caption" color="onHeroMuted">
            {date ? dateCaption : t('detail.status')}
          </Text>
          {date !== null && <Badge label={stageLabel} tone="accent" />}
        </SplitRow>
        <Text variant="title" color="onHero">
          {date ? capitalizeText(formatDate(date, 'shortWithWeekday')) : stageLabel}
        </Text>
      </Box>
      <StageProgress
        stage={stage}
        color={stage === 'failure' ? 'negativeOnHero' : 'accent'}
        trackColor="heroRaised"
      />
      {(origin !== null || destination !== null) && (
        <SplitRow
          flexDirection={isLargeText ? 'column' : 'row'}
          flexWrap="nowrap"
          alignItems="flex-start"
        >
          {origin !== null && <Stat isOnHero label={t('detail.origin')} value={origin} />}
          {destination !== null && (
            <Stat
              isOnHero
              label={t('detail.destination')}
              value={destination}
              textAlign={origin === null || isLargeText ? 'left' : 'right'}
            />
          )}
        </SplitRow>
      )}
    </HeroCard>
  );
}
