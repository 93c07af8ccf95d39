import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { useIsLargeText } from '../../../components/fontScale';
import { IconTile } from '../../../components/IconTile';
import { SplitRow } from '../../../components/SplitRow';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { Text } from '../../../components/Text';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { selectIsOnline } from '../../../state/deviceStatusSlice';
import { useTheme } from '../../../theme/theme';
import { tones } from '../../../theme/tones';
import { getShipmentName, getShipmentStage, getUpcomingDelivery, type Shipment } from '../shipment';
import { useTimestampFormat } from '../useTimestampFormat';
import { stageAppearances } from './stageAppearances';
import { StageProgress } from './StageProgress';

/** Returns "Shenzhen → Lima", or null unless both ends are known. */
function formatRoute({ origin, destination }: Shipment): string | null {
  if (origin === null || destination === null) return null;
  return [origin, destination].map((locality) => locality.split(',')[0]).join(' → ');
}

function UnseenChangeDot() {
  return (
    <Box
      position="absolute"
      top={-4}
      right={-4}
      width={16}
      height={16}
      borderWidth={3}
      borderRadius="pill"
      borderColor="surface"
      backgroundColor="primary"
    />
  );
}

interface ShipmentCardProps {
  shipment: Shipment;
  now: Date;
  onOpen: (shipmentId: string) => void;
  onDelete: (shipmentId: string) => Promise<void>;
}

export function ShipmentCard({ shipment, now, onOpen, onDelete }: ShipmentCardProps) {
  const { t } = useTranslation('tracking');
  const { borderRadii } = useTheme();
  const { formatDate, formatAge } = useDateFormat();
  const isOnline = useSelector(selectIsOnline);
  const isLargeText = useIsLargeText();
  const formatTimestamp = useTimestampFormat();

  const { id, statusDescription, lastEventTimestamp } = shipment;
  const stage = getShipmentStage(shipment);
  const { icon, tone } = stageAppearances[stage];
  const name = getShipmentName(shipment);
  const stageLabel = t(`stages.${stage}.label`);
  const route = formatRoute(shipment);
  const hasUnseenChange = shipment.hasUnseenChange === 1;
  const upcomingDelivery = getUpcomingDelivery(shipment, now);
  const summary = upcomingDelivery
    ? t('list.arrivesOn', { date: formatDate(upcomingDelivery, 'longWithWeekday') })
    : [statusDescription, lastEventTimestamp && formatTimestamp(lastEventTimestamp, now)]
        .filter(Boolean)
        .join(' · ');
  const isStale = stage !== 'delivered' && (!isOnline || shipment.staleReason !== null);
  const age = formatAge(shipment.lastCheckedAt, now);
  const staleNote = isStale && t(isOnline ? 'refresh.failed' : 'refresh.offline', { age });
  const labelParts = [
    name,
    route,
    stageLabel,
    summary,
    staleNote,
    hasUnseenChange && t('list.unseenChange'),
  ];

  return (
    <SwipeableRow
      itemId={id}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(id)}
      onDelete={() => onDelete(id)}
      style={{ borderRadius: borderRadii.card }}
    >
      <Card>
        <Box flexDirection="row" alignItems="center" gap="m">
          <Box>
            <IconTile icon={icon} tone={tone} />
            {hasUnseenChange && <UnseenChangeDot />}
          </Box>
          <SplitRow flex={1} columnGap="s">
            <Box flexShrink={1}>
              <Text variant="bodyStrong">{name}</Text>
              {route !== null && <Text variant="caption">{route}</Text>}
            </Box>
            <Badge label={stageLabel} tone={tone} />
          </SplitRow>
        </Box>
        <StageProgress stage={stage} color={tones[tone].foreground} trackColor="surfaceMuted" />
        {summary !== '' && (
          <Text variant="caption" numberOfLines={isLargeText ? 4 : 2}>
            {summary}
          </Text>
        )}
        {staleNote && (
          <Text variant="caption" color="warning">
            {staleNote}
          </Text>
        )}
      </Card>
    </SwipeableRow>
  );
}
