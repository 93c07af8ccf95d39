import { fitColumnWidth, wrapLabel } from './columnLayout';

describe('fitColumnWidth', () => {
  it('widens the columns that fit so that none is partly visible', () => {
    expect(fitColumnWidth(180, 70, 7)).toBe(90);
  });

  it('divides visibleWidth among the columns when all fit', () => {
    expect(fitColumnWidth(300, 70, 2)).toBe(150);
  });

  it('returns minColumnWidth when no column fits', () => {
    expect(fitColumnWidth(60, 70, 2)).toBe(70);
  });
});

describe('wrapLabel', () => {
  it('fills each line up to maxWidth', () => {
    expect(wrapLabel('Dólar a 3.700', 72, 3)).toEqual(['Dólar a', '3.700']);
  });

  it('keeps a word wider than maxWidth on one line', () => {
    expect(wrapLabel('Importaciones Lima', 72, 3)).toEqual(['Importaciones', 'Lima']);
  });

  it('puts the remaining words on the last line', () => {
    expect(wrapLabel('Shenzhen Huaqiang Audio Ltd.', 72, 2)).toEqual([
      'Shenzhen',
      'Huaqiang Audio Ltd.',
    ]);
  });
});
