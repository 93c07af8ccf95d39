import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { IconButton } from '../../../components/IconButton';
import { NumericText } from '../../../components/NumericText';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useNow } from '../../../services/useNow';
import { formatRateInSoles } from '../../exchange-rate/formatRateInSoles';
import type { RateAlert } from '../rateAlert';

interface AlertRowProps {
  alert: RateAlert;
  onEdit: () => void;
  onToggle: (isEnabled: boolean) => void;
}

export function AlertRow({ alert, onEdit, onToggle }: AlertRowProps) {
  const { t } = useTranslation('rateAlerts');
  const { formatDayAndTime } = useDateFormat();
  const now = useNow();
  const direction = t(`condition.${alert.direction}`);
  const threshold = formatRateInSoles(alert.threshold);
  const condition = `${direction} ${threshold}`;

  return (
    <Box flexDirection="row" alignItems="center" gap="xs">
      <Box flex={1}>
        <Text variant="caption">{direction}</Text>
        <NumericText variant="amount" color={alert.enabled ? 'text' : 'textMuted'}>
          {threshold}
        </NumericText>
        {alert.lastFiredAt !== null && !alert.armed && (
          <Text variant="caption" color="primary">
            {t('fired', { time: formatDayAndTime(alert.lastFiredAt, now) })}
          </Text>
        )}
      </Box>
      <IconButton
        icon={Pencil}
        color="textMuted"
        backgroundColor="surface"
        label={t('editNamed', { condition })}
        onPress={onEdit}
      />
      <Toggle label={condition} isOn={alert.enabled === 1} onChange={onToggle} />
    </Box>
  );
}
