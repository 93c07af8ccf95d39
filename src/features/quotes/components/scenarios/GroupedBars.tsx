import { useWindowDimensions } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { Box } from '../../../../components/Box';
import { NumericText } from '../../../../components/NumericText';
import { useTheme } from '../../../../theme/theme';
import { calculateChartScale } from '../../scenarios/chartScale';
import { formatBarLabel, SERIES_COLORS, type Bar } from '../../scenarios/chartSeries';
import { estimateLabelWidth } from '../columnLayout';

const SECTION_HEIGHT = 10;
const LABEL_HEIGHT = 22;
/** How far a label can extend past each side of its bar. It holds the minus sign of a loss. */
const LABEL_OVERFLOW = 6;
const MIN_BAR_WIDTH = 36;
const BAR_GAP = 3;
const BAR_RADIUS = 8;

type BarGroups = readonly (readonly Bar[])[];

/** A bar is as wide as the widest label without its sign, so that adjacent labels do not overlap. */
export function measureGroups(groups: BarGroups, fontScale: number) {
  const labelWidths = groups
    .flat()
    .map((bar) => estimateLabelWidth(formatBarLabel(bar).replace('−', '')));
  const barWidth = Math.max(MIN_BAR_WIDTH, ...labelWidths) * fontScale;
  const barCount = Math.max(...groups.map((bars) => bars.length));
  const barsWidth = barCount * (barWidth + BAR_GAP) - BAR_GAP;
  return { barWidth, barsWidth, minGroupWidth: barsWidth + 2 * LABEL_OVERFLOW * fontScale };
}

export function GroupedBars({ groups, groupWidth }: { groups: BarGroups; groupWidth: number }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { barWidth, barsWidth } = measureGroups(groups, fontScale);
  const chartWidth = groupWidth * groups.length;
  const groupGap = groupWidth - barsWidth;
  const scale = calculateChartScale(groups.flat().map((bar) => Number(bar.amountPen)));
  const labelHeight = LABEL_HEIGHT * fontScale;
  const labelOverflow = LABEL_OVERFLOW * fontScale;
  const lossLabelSectionCount =
    scale.negativeSectionCount > 0 ? Math.ceil(labelHeight / SECTION_HEIGHT) : 0;

  const data = groups.flatMap((bars) =>
    bars.map((bar, index): barDataItem => ({
      value: Number(bar.amountPen),
      frontColor: colors[SERIES_COLORS[bar.series]],
      spacing:
        index < bars.length - 1 ? BAR_GAP : groupWidth - barWidth - index * (barWidth + BAR_GAP),
      topLabelComponent: () => (
        <NumericText variant="label" color={bar.series === 'loss' ? 'negative' : 'text'}>
          {formatBarLabel(bar)}
        </NumericText>
      ),
    })),
  );

  return (
    <Box aria-hidden width={chartWidth} overflow="hidden" style={{ paddingLeft: groupGap / 2 }}>
      <BarChart
        data={data}
        width={chartWidth}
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
          left: -labelOverflow,
          width: barWidth + 2 * labelOverflow,
          height: labelHeight,
          justifyContent: 'center',
        }}
        yAxisExtraHeight={labelHeight}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisLabelsHeight={0}
        xAxisLength={chartWidth - groupGap}
        xAxisColor={colors.border}
        hideYAxisText
        hideRules
        disablePress
        disableScroll
      />
    </Box>
  );
}
