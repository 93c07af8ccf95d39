import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { formatExchangeRate } from '../../../lib/money';
import { fonts, useTheme } from '../../../theme/theme';
import type { ChartLayout, ChartLine, ChartPoint } from '../chartLayout';
import { RateSeries } from './RateSeries';

export const AXIS_WIDTH = 42;
const LABEL_HEIGHT = 14;

interface RatePlotProps {
  layout: ChartLayout;
  selectedPoint: ChartPoint | undefined;
}

function formatLabel({ rate, y, isOffScale }: ChartLine, plotHeight: number): string {
  const arrow = y < plotHeight / 2 ? '↑' : '↓';
  return `${isOffScale ? arrow : ''}${formatExchangeRate(rate)}`;
}

export function RatePlot({ layout, selectedPoint }: RatePlotProps) {
  const { colors } = useTheme();
  const { width, height, ticks, thresholds } = layout;
  // Of two labels that overlap, the earlier one stays.
  const labels = [
    ...thresholds.map((line) => ({ ...line, fill: colors.warning, fontFamily: fonts.semiBold })),
    ...ticks.map((line) => ({ ...line, fill: colors.textMuted, fontFamily: fonts.regular })),
  ].filter(
    ({ y }, index, all) => all.findIndex((other) => Math.abs(other.y - y) < LABEL_HEIGHT) === index,
  );

  return (
    <Svg width={width + AXIS_WIDTH} height={height}>
      {ticks.map(({ rate, y }) => (
        <Line key={rate} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      {thresholds
        .filter(({ isOffScale }) => !isOffScale)
        .map(({ rate, y }) => (
          <Line key={rate} x2={width} y1={y} y2={y} stroke={colors.warning} strokeDasharray="5 4" />
        ))}
      {labels.map(({ rate, y, isOffScale, fill, fontFamily }) => (
        <SvgText
          key={rate}
          x={width + AXIS_WIDTH}
          y={y + 4}
          textAnchor="end"
          fontSize={12}
          fill={fill}
          fontFamily={fontFamily}
        >
          {formatLabel({ rate, y, isOffScale }, height)}
        </SvgText>
      ))}
      {selectedPoint && (
        <Line x1={selectedPoint.x} x2={selectedPoint.x} y2={height} stroke={colors.controlTrack} />
      )}
      <RateSeries layout={layout} color={colors.primary} markedPoint={selectedPoint} />
    </Svg>
  );
}
