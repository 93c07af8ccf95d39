import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Box } from '../../../components/Box';
import { FittedAmount } from '../../../components/FittedAmount';
import { useIsLargeText } from '../../../components/fontScale';
import { HeroCard } from '../../../components/HeroCard';
import { SplitRow } from '../../../components/SplitRow';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useNow } from '../../../services/useNow';
import { selectCurrentRate } from '../exchangeRateSlice';
import { formatRateInSoles } from '../formatRateInSoles';
import { isManualRate } from '../rateSnapshot';
import { DailyChangeBadge } from './DailyChangeBadge';
import { PendingRateCard } from './PendingRateCard';

export function RateDetailCard() {
  const { t } = useTranslation('exchangeRate');
  const { formatDate, formatDayAndTime } = useDateFormat();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const snapshot = useSelector(selectCurrentRate);
  if (!snapshot) return <PendingRateCard />;

  const { rate, buyRate, source, date, fetchedAt } = snapshot;
  return (
    <HeroCard>
      <SplitRow alignItems="flex-end">
        <Box flexGrow={1} flexBasis={isLargeText ? '100%' : 140}>
          <Text variant="caption" color="onHeroMuted">
            {isManualRate(snapshot) ? t('manual.label') : t('sell')}
          </Text>
          <FittedAmount variant="display" color="onHero">
            {formatRateInSoles(rate)}
          </FittedAmount>
        </Box>
        {buyRate !== null && (
          <Stat
            isOnHero
            label={t('buy')}
            value={formatRateInSoles(buyRate)}
            valueVariant="amount"
            textAlign={isLargeText ? 'left' : 'right'}
          />
        )}
      </SplitRow>
      {!isManualRate(snapshot) && (
        <SplitRow alignItems="flex-end">
          <Box flexShrink={1}>
            <Text variant="caption" color="onHeroMuted">
              {t('publishedFor', { source, date: formatDate(date, 'long') })}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {t('fetchedAt', { time: formatDayAndTime(fetchedAt, now) })}
            </Text>
          </Box>
          <DailyChangeBadge />
        </SplitRow>
      )}
    </HeroCard>
  );
}
