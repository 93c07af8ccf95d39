import { formatAmountCell, formatCsv, formatTextCell } from './formatCsv';

it.each([
  ['Lámpara 5" ñ, LED', '"Lámpara 5"" ñ, LED"'],
  ['line 1\r\nline 2', '"line 1 line 2"'],
  ['USB-C + cable', '"USB-C + cable"'],
])('quotes the text %j', (text, expected) => {
  expect(formatTextCell(text)).toBe(expected);
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+51 987 654 321', `"'+51 987 654 321"`],
  ['-10 %', `"'-10 %"`],
  ['@tienda', `"'@tienda"`],
  ['＝1+1', `"'＝1+1"`],
  ['\t\r\u0000 =1+1', `"'=1+1"`],
  ['a;=1+1', `"a;'=1+1"`],
  ['a;"=1+1', `"a;'""=1+1"`],
])('escapes the formula in %j', (text, expected) => {
  expect(formatTextCell(text)).toBe(expected);
});

it.each([
  ['1234567.005', '1234567.01'],
  ['-22.5', '-22.50'],
  ['-0.001', '0.00'],
  [null, ''],
])('writes the amount %s as %j', (value, expected) => {
  expect(formatAmountCell(value)).toBe(expected);
});

it('starts with a byte order mark and ends rows with CRLF', () => {
  expect(
    formatCsv([
      ['1', '2'],
      ['3', ''],
    ]),
  ).toBe('\ufeff1,2\r\n3,\r\n');
});
