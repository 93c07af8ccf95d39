import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartLayout, ChartPoint } from '../chartLayout';

interface RateSeriesProps {
  layout: ChartLayout;
  color: string;
  /** The newest point unless given. */
  markedPoint?: ChartPoint;
}

/** The line, the area under it and one marker. It renders inside an Svg. */
export function RateSeries({
  layout: { points, height },
  color,
  markedPoint = points.at(-1),
}: RateSeriesProps) {
  const gradientId = useId();
  const [firstPoint] = points;
  if (!firstPoint || !markedPoint) return null;
  const line = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${height}H${firstPoint.x}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={2.25}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={markedPoint.x} cy={markedPoint.y} r={4.5} fill={color} />
    </>
  );
}
