import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';
import type { ShipmentEvent } from '../shipment';
import { useTimestampFormat } from '../useTimestampFormat';

interface EventMarkerProps {
  event: ShipmentEvent;
  isOldest: boolean;
}

function EventMarker({ event, isOldest }: EventMarkerProps) {
  const isNewest = event.position === 0;
  const isFailure = event.statusCode === 'failure';
  const haloColor = isFailure ? 'negativeMuted' : 'primaryMuted';
  const regularColor = isNewest ? 'primary' : 'textMuted';
  return (
    <Box alignItems="center">
      <Box
        width={21}
        height={21}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor={isNewest ? haloColor : 'transparent'}
      >
        <Box
          width={11}
          height={11}
          borderRadius="pill"
          backgroundColor={isFailure ? 'negative' : regularColor}
        />
      </Box>
      {!isOldest && <Box flex={1} width={2} borderRadius="pill" backgroundColor="border" />}
    </Box>
  );
}

export function Timeline({ events, now }: { events: readonly ShipmentEvent[]; now: Date }) {
  const { t } = useTranslation('tracking');
  const formatTimestamp = useTimestampFormat();
  if (events.length === 0) return <Text color="textMuted">{t('detail.noEvents')}</Text>;

  return (
    <Box role="list" aria-label={t('detail.timeline')}>
      {events.map((event, index) => {
        const { position, description, location, timestamp } = event;
        const isOldest = index === events.length - 1;
        const caption = [location, timestamp && formatTimestamp(timestamp, now)]
          .filter(Boolean)
          .join(' · ');
        return (
          <Box key={position} accessible role="listitem" flexDirection="row" gap="m">
            <EventMarker event={event} isOldest={isOldest} />
            <Box flex={1} paddingBottom={isOldest ? 'none' : 'l'}>
              <Text variant="bodyStrong">{description || t('detail.undescribedEvent')}</Text>
              {caption !== '' && <Text variant="caption">{caption}</Text>}
            </Box>
          </Box>
        );
      })}
    </Box>
  );
}
