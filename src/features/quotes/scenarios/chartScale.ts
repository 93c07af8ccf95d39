/** The sections between the end of the lowest bar and the end of the highest. */
const SECTION_COUNT = 14;

export interface ChartScale {
  stepValue: number;
  positiveSectionCount: number;
  negativeSectionCount: number;
}

/** Returns one step for both sides of the axis, so that a loss is drawn at the scale of a cost. */
export function calculateChartScale(values: readonly number[]): ChartScale {
  const maxValue = Math.max(0, ...values);
  const maxLoss = Math.max(0, ...values.map((value) => -value));
  // One section absorbs rounding both sides up to whole sections.
  const stepValue = (maxValue + maxLoss) / (SECTION_COUNT - 1) || 1;
  const negativeSectionCount = Math.min(Math.ceil(maxLoss / stepValue), SECTION_COUNT - 1);
  return {
    stepValue,
    positiveSectionCount: SECTION_COUNT - negativeSectionCount,
    negativeSectionCount,
  };
}
