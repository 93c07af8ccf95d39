import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { useSelector } from 'react-redux';

import { Box } from '../../../components/Box';
import { FittedAmount } from '../../../components/FittedAmount';
import { HeroCard } from '../../../components/HeroCard';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useNow } from '../../../services/useNow';
import { useTheme } from '../../../theme/theme';
import { createChartLayout } from '../chartLayout';
import { selectCurrentRate } from '../exchangeRateSlice';
import { formatRateInSoles } from '../formatRateInSoles';
import { getLimaDate } from '../rateHistory';
import { isManualRate } from '../rateSnapshot';
import { useRecentHistory } from '../useRecentHistory';
import { DailyChangeBadge } from './DailyChangeBadge';
import { PendingRateCard } from './PendingRateCard';
import { RateSeries } from './RateSeries';

function Sparkline() {
  const { colors } = useTheme();
  const history = useRecentHistory();
  if (history.length < 2) return null;
  const layout = createChartLayout(history, [], 116, 62);
  return (
    <Svg width={layout.width} height={layout.height}>
      <RateSeries layout={layout} color={colors.accent} />
    </Svg>
  );
}

/** The current rate and its age, for Calculate home. */
export function RateSummaryCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('exchangeRate');
  const { formatAge, formatDate } = useDateFormat();
  const now = useNow();
  const snapshot = useSelector(selectCurrentRate);
  if (!snapshot) return <PendingRateCard />;

  const officialTitle =
    snapshot.date < getLimaDate(now)
      ? t('datedSell', { date: formatDate(snapshot.date, 'short') })
      : t('todaySell');
  const title = isManualRate(snapshot) ? t('manual.label') : officialTitle;
  const source = isManualRate(snapshot) ? t('manual.source') : snapshot.source;
  const amount = formatRateInSoles(snapshot.rate);
  const sourceAndAge = `${source} · ${formatAge(snapshot.fetchedAt, now)}`;

  return (
    <Touchable label={null} onPress={onPress}>
      <HeroCard>
        <Box flexDirection="row" alignItems="center">
          <Box flex={1}>
            <Text variant="caption" color="onHeroMuted">
              {title}
            </Text>
            <FittedAmount variant="display" color="onHero">
              {amount}
            </FittedAmount>
          </Box>
          <Sparkline />
        </Box>
        <SplitRow minHeight={24}>
          <Text variant="caption" color="onHeroMuted" flexShrink={1}>
            {sourceAndAge}
          </Text>
          <DailyChangeBadge />
        </SplitRow>
      </HeroCard>
    </Touchable>
  );
}
