import { getAge } from './getAge';

it.each([
  { instant: '2027-01-09T12:05:00Z', expected: { unit: 'minutes', count: 0 } },
  { instant: '2027-01-09T11:00:01Z', expected: { unit: 'minutes', count: 59 } },
  { instant: '2027-01-09T11:00:00Z', expected: { unit: 'hours', count: 1 } },
  { instant: '2027-01-07T11:00:00Z', expected: { unit: 'days', count: 2 } },
])('returns $expected for $instant at noon on 2027-01-09', ({ instant, expected }) => {
  expect(getAge(instant, new Date('2027-01-09T12:00:00Z'))).toEqual(expected);
});
