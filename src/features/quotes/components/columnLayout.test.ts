import { fitColumnWidth, truncateLongWords } from './columnLayout';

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

describe('truncateLongWords', () => {
  it('keeps a text whose words each fit maxWidth', () => {
    expect(truncateLongWords('Shenzhen Audio', 72)).toBe('Shenzhen Audio');
  });

  it('truncates only the words wider than maxWidth', () => {
    expect(truncateLongWords('Importaciones Lima', 72)).toBe('Importac… Lima');
  });
});
