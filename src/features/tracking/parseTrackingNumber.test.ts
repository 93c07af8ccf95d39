import { findTrackingNumber, parseTrackingNumber } from './parseTrackingNumber';

it.each([
  ['1234567891', '1234567891'],
  [' 12 3456 7891\n', '1234567891'],
  ['jd01-4600-0012', 'JD0146000012'],
  ['\u202a12\u00a03456\u20137891\u202c', '1234567891'],
  ['9'.repeat(39), '9'.repeat(39)],
])('normalizes %j', (text, expected) => {
  expect(parseTrackingNumber(text)).toBe(expected);
});

it.each(['', '123 456 789', '9'.repeat(40), '1234567891/..', '123456789ß', 'Guía: 1234567891'])(
  'returns null for %j',
  (text) => {
    expect(parseTrackingNumber(text)).toBeNull();
  },
);

describe('findTrackingNumber', () => {
  it.each([
    ['DHL 1234567891', '1234567891'],
    ['Hola, tu guía es 12 3456 7891. Llega el 12/01.', '1234567891'],
    ['https://www.dhl.com/pe-es/home/rastreo.html?tracking-id=1234567891&submit=1', '1234567891'],
    ['00 3404 3416 1094 0153', '003404341610940153'],
    ['Guías: 1234567891, 2345678902', null],
  ])('reads %j as %j', (text, expected) => {
    expect(findTrackingNumber(text)).toBe(expected);
  });
});
