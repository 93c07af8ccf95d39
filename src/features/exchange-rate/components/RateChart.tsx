import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';

import { Box } from '../../../components/Box';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useNow } from '../../../services/useNow';
import { createChartLayout, findNearestPoint, getLabeledPoints } from '../chartLayout';
import { formatRateInSoles } from '../formatRateInSoles';
import { getLimaDate } from '../rateHistory';
import type { RateSnapshot } from '../rateSnapshot';
import { ChartTooltip } from './ChartTooltip';
import { AXIS_WIDTH, RatePlot } from './RatePlot';

const PLOT_HEIGHT = 150;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RateChartProps {
  label: string;
  /** One or more days, oldest first. */
  history: readonly RateSnapshot[];
  thresholds: readonly string[];
}

/** Shows the selected day above the plot, where the hand does not cover it. */
export function RateChart({ label, history, thresholds }: RateChartProps) {
  const { t } = useTranslation('exchangeRate');
  const { formatDate } = useDateFormat();
  const today = getLimaDate(useNow());
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  const layout = createChartLayout(history, thresholds, plotWidth, PLOT_HEIGHT);
  const labeledPoints = getLabeledPoints(layout);
  const selectedPoint = layout.points.find(({ snapshot }) => snapshot.date === selectedDate);
  const formatDay = (date: string) =>
    date === today ? t('chart.today') : formatDate(date, 'short');
  const valueText = selectedPoint
    ? `${formatDay(selectedPoint.snapshot.date)} · ${formatRateInSoles(selectedPoint.snapshot.rate)}`
    : t('chart.title');

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    setSelectedDate(findNearestPoint(layout.points, nativeEvent.locationX).snapshot.date);
  }

  /** A screen reader's first step selects the newest or the oldest day. */
  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    const dates = history.map(({ date }) => date);
    if (nativeEvent.actionName === 'decrement') dates.reverse();
    const nextIndex = selectedDate === null ? 0 : dates.indexOf(selectedDate) + 1;
    setSelectedDate(dates[nextIndex] ?? selectedDate);
  }

  return (
    <Box>
      <Box aria-hidden>
        {selectedPoint ? (
          <Box style={styles.besideAxis}>
            <ChartTooltip text={valueText} position={selectedPoint.x / plotWidth} />
          </Box>
        ) : (
          <Text variant="caption" paddingVertical="xs">
            {t('chart.hint')}
          </Text>
        )}
      </Box>
      <Box height={PLOT_HEIGHT} marginBottom="xs">
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {plotWidth > 0 && <RatePlot layout={layout} selectedPoint={selectedPoint} />}
        </View>
        <View
          accessible
          // iOS has no trait for role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={selectAdjacentDay}
          style={StyleSheet.absoluteFill}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width - AXIS_WIDTH)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedDay}
          onResponderMove={selectTouchedDay}
          // The touch was the start of a scroll.
          onResponderTerminate={() => setSelectedDate(null)}
        />
      </Box>
      <SplitRow
        justifyContent={labeledPoints.length === 1 ? 'flex-end' : 'space-between'}
        style={styles.besideAxis}
      >
        {labeledPoints.map(({ snapshot: { date } }) => (
          <Text key={date} variant="caption">
            {formatDay(date)}
          </Text>
        ))}
      </SplitRow>
    </Box>
  );
}

const styles = StyleSheet.create({
  besideAxis: { marginRight: AXIS_WIDTH },
});
