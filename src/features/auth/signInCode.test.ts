import { applyCodeEdit, parseSignInCode } from './signInCode';

describe('parseSignInCode', () => {
  it.each([
    ['482 913', '482913'],
    ['482-913\n', '482913'],
    ['012345', '012345'],
    ['Tu código es 482913. Vence en 10 minutos.', '482913'],
    ['48291', null],
    ['4829135', null],
  ])('parses %j as %j', (text, expected) => {
    expect(parseSignInCode(text)).toBe(expected);
  });
});

describe('applyCodeEdit', () => {
  it.each([
    ['appends a typed digit', '48', '482', '482'],
    ['deletes a digit', '482913', '48291', '48291'],
    ['ignores a letter', '48', '48a', '48'],
    ['starts a new code with a seventh digit', '482913', '4829135', '5'],
    ['replaces typed digits with a pasted code', '11', '11482 913', '482913'],
    ['replaces a wrong code with a pasted code', '111111', '111111482913', '482913'],
  ])('%s', (_title, previousDigits, text, expected) => {
    expect(applyCodeEdit(previousDigits, text)).toBe(expected);
  });
});
