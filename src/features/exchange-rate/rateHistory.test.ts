import { getDailyChange, getLimaDate, getRecentHistory } from './rateHistory';

it("changes the date at Lima's midnight", () => {
  expect(getLimaDate(new Date('2027-01-10T04:59:59Z'))).toBe('2027-01-09');
  expect(getLimaDate(new Date('2027-01-10T05:00:00Z'))).toBe('2027-01-10');
});

it('keeps the 30 days that end today', () => {
  const history = [{ date: '2026-12-10' }, { date: '2026-12-11' }, { date: '2027-01-09' }];

  expect(getRecentHistory(history, '2027-01-09')).toEqual(history.slice(1));
});

it.each([
  { rate: '3.535', expected: { direction: 'up', percent: '1' } },
  { rate: '3.43', expected: { direction: 'down', percent: '2' } },
  { rate: '3.5', expected: { direction: 'flat', percent: '0' } },
])('reports the change from 3.5 to $rate', ({ rate, expected }) => {
  const history = [
    { date: '2027-01-08', rate: '3.5' },
    { date: '2027-01-09', rate },
  ];

  expect(getDailyChange(history)).toEqual({ ...expected, previousDate: '2027-01-08' });
});

it('reports no change for a single day', () => {
  expect(getDailyChange([{ date: '2027-01-09', rate: '3.5' }])).toBeNull();
});
