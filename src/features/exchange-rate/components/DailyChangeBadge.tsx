import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Box } from '../../../components/Box';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { formatPercent } from '../../../lib/money';
import { getDailyChange } from '../rateHistory';
import { useRecentHistory } from '../useRecentHistory';

const directionIcons = { up: ArrowUpRight, down: ArrowDownRight, flat: Equal };

export function DailyChangeBadge() {
  const { t } = useTranslation('exchangeRate');
  const { formatDate } = useDateFormat();
  const change = getDailyChange(useRecentHistory());
  if (!change) return null;

  const percent = formatPercent(change.percent);
  const date = formatDate(change.previousDate, 'long');
  return (
    <Box accessible role="img" aria-label={t(`change.${change.direction}`, { percent, date })}>
      <Badge tone="accent" icon={directionIcons[change.direction]} label={percent} />
    </Box>
  );
}
