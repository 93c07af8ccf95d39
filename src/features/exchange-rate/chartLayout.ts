import { countDaysBetween } from './rateHistory';
import type { RateSnapshot } from './rateSnapshot';

const TICK_STEPS_IN_CENTS = [1, 2, 5, 10, 20, 50, 100, 200];
const MAX_TICK_COUNT = 5;
/** The least span of the vertical axis, in soles, so that a flat month looks flat. */
const MIN_SPAN = 0.02;
/** A threshold further than this from the data, in soles, stays outside the vertical axis. */
const MAX_THRESHOLD_DISTANCE = 0.15;
/** Leaves room for the marker of a point at the edge. */
const PADDING = 9;
/** How far from the center, as a fraction of the width, the point of the middle label can be. */
const MAX_MIDDLE_LABEL_OFFSET = 0.05;

export interface ChartPoint {
  x: number;
  y: number;
  snapshot: RateSnapshot;
}

export interface ChartLine {
  y: number;
  rate: string;
  /** A rate outside the vertical axis has the y of the nearer edge. */
  isOffScale: boolean;
}

export interface ChartLayout {
  width: number;
  height: number;
  points: ChartPoint[];
  ticks: ChartLine[];
  thresholds: ChartLine[];
}

function getTickRates(min: number, max: number): string[] {
  const step =
    TICK_STEPS_IN_CENTS.find((cents) => ((max - min) * 100) / cents < MAX_TICK_COUNT) ?? 500;
  const rates: string[] = [];
  for (let cents = Math.ceil((min * 100) / step) * step; cents <= max * 100; cents += step) {
    rates.push((cents / 100).toFixed(2));
  }
  return rates;
}

/** Returns the nearest threshold on each side of `rate`. More lines would hide the history. */
function findAdjacentThresholds(thresholds: readonly string[], rate: number): string[] {
  const ascending = [...thresholds].sort((first, second) => Number(first) - Number(second));
  const below = ascending.filter((threshold) => Number(threshold) <= rate).at(-1);
  const above = ascending.find((threshold) => Number(threshold) > rate);
  return [below, above].filter((threshold) => threshold !== undefined);
}

/** Positions history, oldest first. A day without a rate leaves its space and has no point. */
export function createChartLayout(
  history: readonly RateSnapshot[],
  thresholds: readonly string[],
  width: number,
  height: number,
): ChartLayout {
  const rates = history.map(({ rate }) => Number(rate));
  const shownThresholds = findAdjacentThresholds(thresholds, rates.at(-1) ?? 0);
  const nearThresholds = shownThresholds
    .map(Number)
    .filter((threshold) =>
      rates.some((rate) => Math.abs(rate - threshold) <= MAX_THRESHOLD_DISTANCE),
    );
  const lowest = Math.min(...rates, ...nearThresholds);
  const highest = Math.max(...rates, ...nearThresholds);
  const span = Math.max(highest - lowest, MIN_SPAN) * 1.2;
  const min = (lowest + highest - span) / 2;

  function createLine(rate: string): ChartLine {
    const fraction = (Number(rate) - min) / span;
    const clampedFraction = Math.min(1, Math.max(0, fraction));
    const y = height - PADDING - clampedFraction * (height - 2 * PADDING);
    return { rate, y, isOffScale: fraction !== clampedFraction };
  }

  const dayOffsets = history.map(({ date }) => countDaysBetween(history[0]?.date ?? date, date));
  const dayCount = dayOffsets.at(-1) ?? 0;
  const points = history.map((snapshot, index) => {
    const fraction = dayCount === 0 ? 1 : (dayOffsets[index] ?? 0) / dayCount;
    return {
      snapshot,
      x: PADDING + fraction * (width - 2 * PADDING),
      y: createLine(snapshot.rate).y,
    };
  });

  return {
    width,
    height,
    points,
    ticks: getTickRates(min, min + span).map(createLine),
    thresholds: shownThresholds.map(createLine),
  };
}

/** Returns the one of one or more points that is horizontally closest to x. */
export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

/** Returns the points whose dates label the horizontal axis: both ends, and one at the center. */
export function getLabeledPoints({ points, width }: ChartLayout): ChartPoint[] {
  const middlePoint = findNearestPoint(points, width / 2);
  const isCentered = Math.abs(middlePoint.x - width / 2) <= width * MAX_MIDDLE_LABEL_OFFSET;
  return points.filter(
    (point, index) =>
      index === 0 || index === points.length - 1 || (point === middlePoint && isCentered),
  );
}
