const { resolveApiBaseUrl } = require('./resolveApiBaseUrl');

it.each([undefined, ''])('defaults %p to localhost in a debug build', (value) => {
  expect(resolveApiBaseUrl(value, 'debug')).toBe('http://localhost:8080');
});

it('accepts HTTP in a debug build', () => {
  expect(resolveApiBaseUrl('http://192.168.1.20:8080', 'debug')).toBe('http://192.168.1.20:8080');
});

it('rejects an address without a scheme in a debug build', () => {
  expect(() => resolveApiBaseUrl('localhost:8080', 'debug')).toThrow('got "localhost:8080"');
});

it.each([undefined, '', 'http://arribo.example', 'arribo.example'])(
  'rejects %p in a release build',
  (value) => {
    expect(() => resolveApiBaseUrl(value, 'release')).toThrow('https:// in a release build');
  },
);

it.each([
  [' HTTPS://Arribo.example/ ', 'https://arribo.example'],
  ['https://arribo.example:8443/api/', 'https://arribo.example:8443/api'],
])('normalizes %p to %p', (value, expected) => {
  expect(resolveApiBaseUrl(value, 'release')).toBe(expected);
});
