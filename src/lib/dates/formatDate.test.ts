import { formatDate } from './formatDate';

it.each([
  { language: 'es', expected: '10 de enero' },
  { language: 'en', expected: '10 January' },
])('formats a calendar date in $language', ({ language, expected }) => {
  expect(formatDate('2025-01-10', 'long', language)).toBe(expected);
});

it('shows a time without an offset as written', () => {
  expect(formatDate('2027-01-07T22:40:00', 'time', 'es')).toBe('22:40');
});
