import Big from 'big.js';
import * as fc from 'fast-check';

import { LATER } from '../../../../test/builders/backup';
import { buildQuote, buildScenario } from '../../../../test/builders/quote';
import {
  buildExemptInput,
  buildItem,
  buildSimplifiedInput,
  PROPERTY_OPTIONS,
  quoteInputArbitrary,
} from '../../../../test/builders/quoteInput';
import { ignoreProgress, translateBackup } from '../../../../test/createTestDevice';
import { createI18n } from '../../../i18n/createI18n';
import { calculateQuote } from '../../calculator/calculateQuote';
import { buildQuotesCsv } from './buildQuotesCsv';

/** Returns each row's cells by header. No text in these tests has a comma or a quote. */
async function buildRows(quotes, t = translateBackup) {
  const text = await buildQuotesCsv(t, quotes, ignoreProgress);
  const [headers, ...rows] = text
    .trim()
    .replaceAll('"', '')
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) =>
    Object.fromEntries(cells.map((cell, index) => [headers[index], cell])),
  );
}

function sumColumn(rows, header: string) {
  return rows.reduce((sum, row) => sum.plus(row[header] || 0), new Big(0)).toFixed(2);
}

it('writes the figures of a quote', async () => {
  const rows = await buildRows([buildQuote({ input: buildSimplifiedInput(), notes: 'Por avión' })]);

  expect(rows).toEqual([
    {
      Quote: '1',
      Date: '2025-01-10',
      Supplier: 'Yiwu Time',
      Route: 'Simplified',
      Product: 'Audífonos Bluetooth',
      Quantity: '50',
      Currency: 'USD',
      'Unit price': '10',
      'Exchange rate': '3.5',
      'Unit cost (S/)': '48.88',
      'Product total cost (S/)': '2443.95',
      'Selling price (S/)': '89',
      'Unit profit (S/)': '40.12',
      'Margin (%)': '45.08',
      'Order FOB (US$)': '500.00',
      'Order freight (US$)': '50.00',
      'Order ad valorem (US$)': '33.50',
      'Order IGV (US$)': '94.68',
      'Order IPM (US$)': '11.84',
      'Order taxes (US$)': '140.02',
      'Order total cost (US$)': '698.27',
      'Order income (S/)': '4450.00',
      'Order profit (S/)': '2006.06',
      Notes: 'Por avión',
    },
  ]);
});

it('translates the headers and the route', async () => {
  const rows = await buildRows([buildQuote()], createI18n('es').getFixedT('es', 'backup'));

  expect(rows).toMatchObject([{ 'Tipo de importación': 'Exonerada', 'Margen (%)': '48.96' }]);
});

it('writes a loss as a negative number', async () => {
  const items = [buildItem({ quantity: 10, unitPrice: '15', salePricePen: '50' })];

  const rows = await buildRows([buildQuote({ input: buildExemptInput({ items }) })]);

  expect(rows).toMatchObject([{ 'Unit profit (S/)': '-11.25', 'Margin (%)': '-22.50' }]);
});

it('leaves the margins empty without a selling price', async () => {
  const rows = await buildRows([buildQuote({ input: buildExemptInput({ items: [buildItem()] }) })]);

  expect(rows).toMatchObject([{ 'Margin (%)': '', 'Order profit (S/)': '' }]);
});

it("escapes a formula in each column of the user's text", async () => {
  const input = buildExemptInput({ items: [buildItem({ productName: '=1+1' })] });

  const rows = await buildRows([buildQuote({ input, supplier: '@yiwu', notes: '-10 %' })]);

  expect(rows).toMatchObject([{ Product: "'=1+1", Supplier: "'@yiwu", Notes: "'-10 %" }]);
});

it('numbers the quotes from the oldest', async () => {
  const rows = await buildRows([
    buildQuote({ supplier: 'Newer', createdAt: LATER }),
    buildQuote({ supplier: 'Older' }),
  ]);

  expect(rows).toMatchObject([
    { Quote: '1', Supplier: 'Older' },
    { Quote: '2', Supplier: 'Newer' },
  ]);
});

it('omits scenarios', async () => {
  const quote = buildQuote();

  expect(await buildRows([quote, buildScenario(quote)])).toHaveLength(1);
});

it("has a row for each item, and columns that sum to the quote's totals", async () => {
  const property = fc.asyncProperty(quoteInputArbitrary, async (input) => {
    const { totalCostPen, taxesUsd } = calculateQuote(input);

    const rows = await buildRows([buildQuote({ input })]);

    expect(rows).toHaveLength(input.items.length);
    expect(sumColumn(rows, 'Product total cost (S/)')).toBe(new Big(totalCostPen).toFixed(2));
    expect(sumColumn(rows, 'Order taxes (US$)')).toBe(new Big(taxesUsd).toFixed(2));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
