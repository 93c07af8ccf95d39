import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { Box } from '../../../../components/Box';
import { NumericText } from '../../../../components/NumericText';
import { Text } from '../../../../components/Text';
import { formatAmount, formatPen } from '../../../../lib/money';
import { useTheme } from '../../../../theme/theme';
import { calculateChartScale } from '../../scenarios/chartScale';
import { listBars, SERIES_COLORS, type Bar } from '../../scenarios/chartSeries';
import type { Variant } from '../../scenarios/variant';
import { estimateLabelWidth } from '../estimateLabelWidth';
import { HorizontalScroller } from '../HorizontalScroller';

const SECTION_HEIGHT = 10;
const VALUE_LABEL_HEIGHT = 22;
const MIN_BAR_WIDTH = 36;
const BAR_GAP = 3;
const BAR_RADIUS = 8;
const MIN_GROUP_WIDTH = 80;
const MIN_GROUP_GAP = 12;

export function ScenarioBars({ variants }: { variants: readonly Variant[] }) {
  const { t } = useTranslation('quotes');
  const { colors, spacing } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();

  const groups = variants.map((variant) => ({ name: variant.name, bars: listBars(variant) }));
  const amounts = groups.flatMap(({ bars }) => bars.map((bar) => bar.amountPen));
  const scale = calculateChartScale(amounts.map(Number));
  const labelHeight = VALUE_LABEL_HEIGHT * fontScale;
  const lossLabelSectionCount =
    scale.negativeSectionCount > 0 ? Math.ceil(labelHeight / SECTION_HEIGHT) : 0;

  // A bar is as wide as the widest value, which is written at its end.
  const barWidth = Math.max(
    MIN_BAR_WIDTH,
    ...amounts.map((amount) => estimateLabelWidth(formatAmount(amount)) * fontScale),
  );
  const measureBars = (bars: readonly Bar[]) => bars.length * (barWidth + BAR_GAP) - BAR_GAP;
  // The screen and the card each have a margin on both sides.
  const visibleWidth = windowWidth - 4 * spacing.l;
  const barsWidth = Math.max(...groups.map(({ bars }) => measureBars(bars)));
  const groupWidth = Math.max(
    MIN_GROUP_WIDTH * fontScale,
    barsWidth + MIN_GROUP_GAP,
    visibleWidth / groups.length,
  );
  const chartWidth = groupWidth * groups.length;
  const groupGap = groupWidth - barsWidth;

  const data = groups.flatMap(({ bars }) =>
    bars.map(({ series, amountPen }, index): barDataItem => ({
      value: Number(amountPen),
      frontColor: colors[SERIES_COLORS[series]],
      spacing: index < bars.length - 1 ? BAR_GAP : groupWidth - measureBars(bars),
      topLabelComponent: () => (
        <NumericText variant="label" color={series === 'loss' ? 'negative' : 'text'}>
          {formatAmount(amountPen)}
        </NumericText>
      ),
    })),
  );

  return (
    <HorizontalScroller columnCount={groups.length}>
      <Box width={chartWidth}>
        <Box aria-hidden overflow="hidden" style={{ marginHorizontal: groupGap / 2 }}>
          <BarChart
            data={data}
            width={chartWidth - groupGap}
            barWidth={barWidth}
            initialSpacing={0}
            endSpacing={0}
            stepHeight={SECTION_HEIGHT}
            stepValue={scale.stepValue}
            maxValue={scale.stepValue * scale.positiveSectionCount}
            noOfSections={scale.positiveSectionCount}
            noOfSectionsBelowXAxis={scale.negativeSectionCount + lossLabelSectionCount}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            topLabelContainerStyle={{
              top: -labelHeight,
              height: labelHeight,
              justifyContent: 'center',
            }}
            yAxisExtraHeight={labelHeight}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisLabelsHeight={0}
            xAxisColor={colors.border}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        </Box>
        {/* The chart's own labels sit on the axis, where a negative bar covers them. */}
        <Box flexDirection="row">
          {groups.map(({ name, bars }, index) => (
            <Box
              key={index}
              accessible
              role="img"
              aria-label={[
                name,
                ...bars.map(
                  (bar) => `${t(`scenarios.chart.${bar.series}`)} ${formatPen(bar.amountPen)}`,
                ),
              ].join(', ')}
              width={groupWidth}
              paddingHorizontal="xxs"
            >
              <Text variant="caption" textAlign="center" numberOfLines={2}>
                {name}
              </Text>
            </Box>
          ))}
        </Box>
      </Box>
    </HorizontalScroller>
  );
}
