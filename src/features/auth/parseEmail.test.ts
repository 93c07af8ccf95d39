import { parseEmail } from './parseEmail';

it.each([
  [' Ventas@Example.COM ', 'ventas@example.com'],
  ['ventas@example.com\n', 'ventas@example.com'],
  ['\u202Aventas@example.com\u202C', 'ventas@example.com'],
  ['ana.rojas+tienda@correo.example.pe', 'ana.rojas+tienda@correo.example.pe'],
])('parses %j as %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

it.each([
  '',
  'ventas',
  'ventas@example',
  'ven tas@example.com',
  'ventas@example,com',
  'a@example.com, b@example.com',
])('rejects %j', (text) => {
  expect(parseEmail(text)).toBeNull();
});
