import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/Heading';
import { NumericText } from '../../../components/NumericText';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { formatExchangeRate } from '../../../lib/money';
import { useNow } from '../../../services/useNow';
import { createChartLayout, findNearestPoint, type ChartPoint } from '../chartLayout';
import { formatRateInSoles } from '../formatRateInSoles';
import { getLimaDate, getRateRange } from '../rateHistory';
import type { RateSnapshot } from '../rateSnapshot';
import { useRecentHistory } from '../useRecentHistory';
import { AXIS_WIDTH, RatePlot } from './RatePlot';

const PLOT_HEIGHT = 150;
/** SUNAT skips a few days in an ordinary month. */
const MIN_COMPLETE_DAY_COUNT = 25;

interface RateChartCardProps {
  /** The distinct thresholds of the enabled alerts. */
  thresholds: readonly string[];
}

function RateChart({ history, thresholds }: RateChartCardProps & { history: RateSnapshot[] }) {
  const { t } = useTranslation('exchangeRate');
  const { formatDate } = useDateFormat();
  const today = getLimaDate(useNow());
  const [plotWidth, setPlotWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);

  const layout = createChartLayout(history, thresholds, plotWidth, PLOT_HEIGHT);
  const selectedPoint = touchX === null ? undefined : findNearestPoint(layout.points, touchX);
  const range = getRateRange(history.map(({ rate }) => rate));
  const [min, max] = [formatExchangeRate(range.min), formatExchangeRate(range.max)];
  const labeledPoints = new Set(
    [0, plotWidth / 2, plotWidth].map((x) => findNearestPoint(layout.points, x)),
  );

  const trackTouch = (event: GestureResponderEvent) => setTouchX(event.nativeEvent.locationX);
  const formatPointDate = ({ snapshot: { date } }: ChartPoint) =>
    date === today ? t('chart.today') : formatDate(date, 'short');

  return (
    <>
      <CardHeading
        title={t('chart.title')}
        accessory={
          <NumericText variant="caption">{min === max ? min : `${min} – ${max}`}</NumericText>
        }
      />
      <Box height={PLOT_HEIGHT}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {plotWidth > 0 && <RatePlot layout={layout} selectedPoint={selectedPoint} />}
        </View>
        <View
          accessible
          role="img"
          aria-label={t('chart.summary', { min, max })}
          style={StyleSheet.absoluteFill}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width - AXIS_WIDTH)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={trackTouch}
          onResponderMove={trackTouch}
        />
      </Box>
      <SplitRow
        justifyContent={labeledPoints.size === 1 ? 'flex-end' : 'space-between'}
        style={{ marginRight: AXIS_WIDTH }}
      >
        {[...labeledPoints].map((point) => (
          <Text key={point.snapshot.date} variant="caption">
            {formatPointDate(point)}
          </Text>
        ))}
      </SplitRow>
      <Box
        aria-live="polite"
        paddingHorizontal="m"
        paddingVertical="s"
        borderRadius="small"
        backgroundColor={selectedPoint ? 'primaryMuted' : 'surfaceMuted'}
      >
        {selectedPoint ? (
          <NumericText variant="label" color="primary" textAlign="center">
            {`${formatDate(selectedPoint.snapshot.date, 'long')} · ${formatRateInSoles(selectedPoint.snapshot.rate)}`}
          </NumericText>
        ) : (
          <Text variant="caption" textAlign="center">
            {t('chart.hint')}
          </Text>
        )}
      </Box>
      {history.length < MIN_COMPLETE_DAY_COUNT && (
        <Text variant="caption">{t('chart.fewDays', { count: history.length })}</Text>
      )}
    </>
  );
}

export function RateChartCard({ thresholds }: RateChartCardProps) {
  const { t } = useTranslation('exchangeRate');
  const history = useRecentHistory();
  return (
    <Card gap="s">
      {history.length > 0 ? (
        <RateChart history={history} thresholds={thresholds} />
      ) : (
        <>
          <CardHeading title={t('chart.title')} />
          <Text color="textMuted">{t('chart.empty')}</Text>
        </>
      )}
    </Card>
  );
}
