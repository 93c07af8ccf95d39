import {
  hasConflictingCurrency,
  parseAmount,
  parseExchangeRate,
  parseLength,
  parsePercent,
  parseQuantity,
  parseWeight,
} from '.';

describe('parseAmount', () => {
  it.each([
    ['12,5', '12.5'],
    ['12.5', '12.5'],
    [' 12.50 ', '12.5'],
    ['12,', '12'],
    ['12.', '12'],
    ['.5', '0.5'],
    ['0', '0'],
    ['$1,659.84', '1659.84'],
    ['1.659,84', '1659.84'],
    ['1\u00a0659,84', '1659.84'],
    ['S/. 120.50', '120.5'],
    ['s/120', '120'],
    ['US $12.34', '12.34'],
    ['\u200e$12.99', '12.99'],
    ['$15.00 USD\n', '15'],
    ['89 soles', '89'],
    ['1,250', '1250'],
    ['0,125', '0.125'],
    ['1.250', '1.25'],
    ['1250,500', '1250.5'],
    ['1,2500', '1.25'],
    ['1.250.000', '1250000'],
    ['0.00000001', '0.00000001'],
    ['10,000,000', '10000000'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '.',
    '$',
    '-5',
    '1e3',
    '1.2.3',
    '1,2,3',
    '1,23.4',
    '12 5',
    '€5',
    'S/ 5 USD',
    '10,000,000.01',
  ])('returns null for %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });

  it('returns null for text over the length limit', () => {
    expect(parseAmount(`0.${'1'.repeat(10_000)}`)).toBeNull();
  });
});

describe('hasConflictingCurrency', () => {
  it.each([
    ['S/ 120', 'USD', true],
    ['120 soles', 'USD', true],
    ['$15', 'PEN', true],
    ['US$ 15', 'USD', false],
    ['S/. 120', 'PEN', false],
    ['15', 'PEN', false],
  ] as const)('for %j in a %s field returns %s', (text, currency, expected) => {
    expect(hasConflictingCurrency(text, currency)).toBe(expected);
  });
});

describe('parseQuantity', () => {
  it.each([
    [' 10 ', 10],
    ['1,000', 1000],
    ['1 000', 1000],
    ['1000000', 1_000_000],
  ])('parses %j as %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each(['', '0', '1.000', '1,5', '-1', '1e3', '1000001'])('returns null for %j', (text) => {
    expect(parseQuantity(text)).toBeNull();
  });
});

describe('parseExchangeRate', () => {
  it.each(['3,456', '3.456', 'S/ 3.456'])('parses %j as 3.456', (text) => {
    expect(parseExchangeRate(text)).toBe('3.456');
  });

  it.each(['', '345', '0.29', '10.001', 'US$ 3.456'])('returns null for %j', (text) => {
    expect(parseExchangeRate(text)).toBeNull();
  });
});

describe('parsePercent', () => {
  it.each(['1,5', '1.5 %', '1,500'])('parses %j as 1.5', (text) => {
    expect(parsePercent(text)).toBe('1.5');
  });

  it.each(['', '%', '-1', '100.1', '$5'])('returns null for %j', (text) => {
    expect(parsePercent(text)).toBeNull();
  });
});

describe('parseWeight', () => {
  it.each(['1,250', '1.25 kg', '1.25KG'])('parses %j as 1.25', (text) => {
    expect(parseWeight(text)).toBe('1.25');
  });

  it.each(['', '2 lb', '250 g', '10001'])('returns null for %j', (text) => {
    expect(parseWeight(text)).toBeNull();
  });
});

describe('parseLength', () => {
  it.each(['30,5', '30.5 cm'])('parses %j as 30.5', (text) => {
    expect(parseLength(text)).toBe('30.5');
  });

  it.each(['', '12 in', '1001'])('returns null for %j', (text) => {
    expect(parseLength(text)).toBeNull();
  });
});

it.each([parseAmount, parseExchangeRate, parseLength, parsePercent, parseQuantity, parseWeight])(
  '%p ignores the direction marks around a pasted number',
  (parse) => {
    expect(String(parse('\u202a5\u202c'))).toBe('5');
  },
);
