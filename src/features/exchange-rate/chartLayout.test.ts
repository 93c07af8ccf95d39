import { createChartLayout, getLabeledPoints } from './chartLayout';

const history = [
  { date: '2027-01-01', rate: '3.5' },
  { date: '2027-01-02', rate: '3.56' },
  { date: '2027-01-05', rate: '3.53' },
];

it('leaves the space of days that have no rate', () => {
  const [first, second, third] = createChartLayout(history, [], 300, 150).points;

  expect(third.x - second.x).toBeCloseTo(3 * (second.x - first.x));
});

it('puts the ticks at round rates', () => {
  const { ticks } = createChartLayout(history, [], 300, 150);

  expect(ticks.map(({ rate }) => rate)).toEqual(['3.50', '3.52', '3.54', '3.56']);
});

it('centers a single day vertically', () => {
  const [point] = createChartLayout(history.slice(0, 1), [], 300, 150).points;

  expect(point.y).toBeCloseTo(75);
});

it('draws a near threshold below the lowest point and inside the chart', () => {
  const { points, thresholds } = createChartLayout(history, ['3.45'], 300, 150);

  expect(thresholds[0].y).toBeGreaterThan(points[0].y);
  expect(thresholds[0].y).toBeLessThan(150);
});

it('marks only a distant threshold as off the scale', () => {
  const { thresholds } = createChartLayout(history, ['3.45', '9'], 300, 150);

  expect(thresholds).toMatchObject([{ isOffScale: false }, { isOffScale: true }]);
});

it('draws only the nearest threshold on each side of the newest rate', () => {
  const { thresholds } = createChartLayout(history, ['3.6', '3.4', '3.55', '3.45'], 300, 150);

  expect(thresholds.map(({ rate }) => rate)).toEqual(['3.45', '3.55']);
});

it('does not flatten the line for a distant threshold', () => {
  const expectedPoints = createChartLayout(history, [], 300, 150).points;

  expect(createChartLayout(history, ['9'], 300, 150).points).toEqual(expectedPoints);
});

it.each([
  { middleDate: '2027-01-03', expectedCount: 3 },
  { middleDate: '2027-01-02', expectedCount: 2 },
])(
  'labels $expectedCount days when the middle one is $middleDate',
  ({ middleDate, expectedCount }) => {
    const days = ['2027-01-01', middleDate, '2027-01-05'].map((date) => ({ date, rate: '3.5' }));

    expect(getLabeledPoints(createChartLayout(days, [], 300, 150))).toHaveLength(expectedCount);
  },
);
