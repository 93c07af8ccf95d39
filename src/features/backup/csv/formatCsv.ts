import Big from 'big.js';

/** Without it, Excel reads the file in the system's code page and corrupts accented letters. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Matches where a formula could start. That includes after a semicolon: an Excel whose list
 * separator is the semicolon starts a cell there, even inside this file's quotes.
 */
const FORMULA_START = /(^|;)(?=[ "]*[=+\-@＝＋－＠])/g;

// eslint-disable-next-line no-control-regex -- A spreadsheet can skip a control character before "=".
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f]+/g;

/** Returns a quoted, single-line cell that a spreadsheet cannot evaluate. */
export function formatTextCell(text: string): string {
  const line = text.replace(WHITESPACE_AND_CONTROLS, ' ').trim();
  return `"${line.replace(FORMULA_START, "$1'").replaceAll('"', '""')}"`;
}

/** Returns "-1234.50": no symbol, no grouping and an ASCII minus. Null is an empty cell. */
export function formatAmountCell(value: string | null): string {
  // Rounding precedes toFixed so that -0.001 does not print as a negative zero.
  return value === null ? '' : new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

/** Joins rows of formatted cells. */
export function formatCsv(rows: readonly string[][]): string {
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.join(',')}\r\n`).join('');
}
