import { getInitials } from './store';

describe('getInitials', () => {
  it.each([
    ['Tecno Sur Importaciones', 'TS'],
    ['Importaciones y Distribuciones', 'ID'],
    ['Ana & Luis', 'AL'],
    ['ñusta', 'Ñ'],
    ['✨ ¡Oferta 24!', 'O2'],
    ['✨', ''],
  ])('abbreviates "%s" as "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
