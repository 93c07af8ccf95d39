import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/Heading';
import { NumericText } from '../../../components/NumericText';
import { Text } from '../../../components/Text';
import { formatExchangeRate } from '../../../lib/money';
import { getRateRange } from '../rateHistory';
import { useRecentHistory } from '../useRecentHistory';
import { RateChart } from './RateChart';

/** SUNAT skips a few days in an ordinary month. */
const MIN_COMPLETE_DAY_COUNT = 25;

interface RateChartCardProps {
  /** The distinct thresholds of the enabled alerts. */
  thresholds: readonly string[];
}

export function RateChartCard({ thresholds }: RateChartCardProps) {
  const { t } = useTranslation('exchangeRate');
  const history = useRecentHistory();
  if (history.length === 0) {
    return (
      <Card gap="s">
        <CardHeading title={t('chart.title')} />
        <Text color="textMuted">{t('chart.empty')}</Text>
      </Card>
    );
  }

  const range = getRateRange(history.map(({ rate }) => rate));
  const [min, max] = [formatExchangeRate(range.min), formatExchangeRate(range.max)];
  return (
    <Card gap="xs">
      <CardHeading
        title={t('chart.title')}
        accessory={
          <NumericText variant="caption">{min === max ? min : `${min} – ${max}`}</NumericText>
        }
      />
      <RateChart
        label={t('chart.summary', { min, max })}
        history={history}
        thresholds={thresholds}
      />
      {history.length < MIN_COMPLETE_DAY_COUNT && (
        <Text variant="caption" marginTop="s">
          {t('chart.fewDays', { count: history.length })}
        </Text>
      )}
    </Card>
  );
}
