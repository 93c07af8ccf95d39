import { formatContactNumber, parseContactNumber } from './contactNumber';
import { parseHttpsUrl } from './parseHttpsUrl';
import { deriveUsername, parseUsername } from './username';

it.each([
  ['987 654 321', '+51987654321'],
  ['+51 987-654-321', '+51987654321'],
  ['\u202A+51\u00A0987\u2011654\u2011321\u202C', '+51987654321'],
  ['(+51) 987654321', '+51987654321'],
  ['51987654321', '+51987654321'],
  ['+1 305 555 0142', '+13055550142'],
  ['987 654', null],
  ['9876543210', null],
  ['', null],
])('parseContactNumber parses %j as %j', (text, expected) => {
  expect(parseContactNumber(text)).toBe(expected);
});

it('formatContactNumber groups the digits after the country code', () => {
  expect(formatContactNumber('987654321')).toBe('+51 987 654 321');
});

it.each([
  [' @Tecno-Sur ', 'tecno-sur'],
  ['\u200Etecno24', 'tecno24'],
  ['a'.repeat(30), 'a'.repeat(30)],
  ['a'.repeat(31), null],
  ['ab', null],
  ['---', null],
  ['tecno sur', null],
  ['año', null],
  ['../store', null],
])('parseUsername parses %j as %j', (text, expected) => {
  expect(parseUsername(text)).toBe(expected);
});

it.each([
  ['Tecno Sur', 'tecno-sur'],
  ['¡Importaciones Ñaña & Cía.!', 'importaciones-nana-cia'],
  [`${'a'.repeat(29)} b`, 'a'.repeat(29)],
  ['🛍️', null],
])('deriveUsername turns %j into %j', (text, expected) => {
  expect(deriveUsername(text)).toBe(expected);
});

it.each([
  [' https://example.com/libro?id=1 ', 'https://example.com/libro?id=1'],
  ['Https://example.com', 'https://example.com'],
  ['example.com/libro', 'https://example.com/libro'],
  ['http://example.com', null],
  ['javascript:alert(1)', null],
  ['https://example.pe@example.com', null],
  ['libro', null],
])('parseHttpsUrl parses %j as %j', (text, expected) => {
  expect(parseHttpsUrl(text)).toBe(expected);
});
