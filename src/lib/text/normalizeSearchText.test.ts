import { normalizeSearchText } from './normalizeSearchText';

it.each(['Audífonos Bluetooth', 'AUDIFONOS BLUETOOTH', '  audífonos \u00a0 bluetooth\n'])(
  'normalizes %j to "audifonos bluetooth"',
  (text) => {
    expect(normalizeSearchText(text)).toBe('audifonos bluetooth');
  },
);
