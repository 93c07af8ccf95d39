import { calculateChartScale } from './chartScale';

it.each([[[50.63, 38.37]], [[50.63, -11.63]], [[1000, -999]], [[7000, -0.01]], [[0]]])(
  'covers the values %j',
  (values) => {
    const { stepValue, positiveSectionCount, negativeSectionCount } = calculateChartScale(values);

    expect(stepValue).toBeGreaterThan(0);
    expect(stepValue * positiveSectionCount).toBeGreaterThanOrEqual(Math.max(...values));
    expect(stepValue * negativeSectionCount).toBeGreaterThanOrEqual(-Math.min(...values));
  },
);

it('has no section below the axis without a loss', () => {
  expect(calculateChartScale([50, 38]).negativeSectionCount).toBe(0);
});
