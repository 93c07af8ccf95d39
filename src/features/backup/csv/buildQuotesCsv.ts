import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';

import { calculateQuote } from '../../calculator/calculateQuote';
import type { QuoteResult } from '../../calculator/quoteResult';
import { roundShares } from '../../calculator/roundShares';
import type { Quote } from '../../quotes/quote';
import type { ReportProgress } from '../progress';
import { formatAmountCell, formatCsv, formatTextCell } from './formatCsv';

const ITEM_COLUMNS = [
  'quoteNumber',
  'date',
  'supplier',
  'route',
  'productName',
  'quantity',
  'inputCurrency',
  'unitPrice',
  'rateUsed',
  'unitCostPen',
  'totalCostPen',
  'salePricePen',
  'marginUnitPen',
  'marginPct',
] as const;

/** Filled in a quote's first row only, so that the sum of a column counts each quote once. */
const ORDER_COLUMNS = [
  'fobUsd',
  'freightUsd',
  'adValoremUsd',
  'igvUsd',
  'ipmUsd',
  'taxesUsd',
  'totalCostUsd',
  'projectedIncomePen',
  'marginTotalPen',
] as const;

type ItemCells = Record<(typeof ITEM_COLUMNS)[number], string>;

function buildItemCells(
  t: TFunction<'backup'>,
  { input, supplier, createdAt }: Quote,
  result: QuoteResult,
  quoteNumber: number,
): ItemCells[] {
  const itemCosts = result.items.map((item) => item.totalCostPen);
  const roundedItemCosts = roundShares(itemCosts, result.totalCostPen);
  const quoteCells = {
    quoteNumber: String(quoteNumber),
    date: formatISO(new Date(createdAt), { representation: 'date' }),
    supplier: formatTextCell(supplier),
    route: formatTextCell(t(`routes.${result.route}`, { ns: 'calculator' })),
    inputCurrency: input.inputCurrency,
    rateUsed: input.rateUsed,
  };
  return input.items.map((item, index) => ({
    ...quoteCells,
    productName: formatTextCell(item.productName),
    quantity: String(item.quantity),
    unitPrice: item.unitPrice,
    unitCostPen: formatAmountCell(result.items[index]?.unitCostPen ?? null),
    totalCostPen: roundedItemCosts[index] ?? '',
    salePricePen: item.salePricePen ?? '',
    marginUnitPen: formatAmountCell(result.items[index]?.marginUnitPen ?? null),
    marginPct: formatAmountCell(result.items[index]?.marginPct ?? null),
  }));
}

function buildQuoteRows(t: TFunction<'backup'>, quote: Quote, quoteNumber: number): string[][] {
  const result = calculateQuote(quote.input);
  const orderAmounts = { ...result, freightUsd: quote.input.freightUsd };
  const orderCells = [
    ...ORDER_COLUMNS.map((column) => formatAmountCell(orderAmounts[column])),
    formatTextCell(quote.notes),
  ];
  return buildItemCells(t, quote, result, quoteNumber).map((itemCells, index) => [
    ...ITEM_COLUMNS.map((column) => itemCells[column]),
    ...orderCells.map((cell) => (index === 0 ? cell : '')),
  ]);
}

/** Writes a row for each item, oldest quote first. Scenarios would repeat an order, so have none. */
export async function buildQuotesCsv(
  t: TFunction<'backup'>,
  quotes: readonly Quote[],
  reportProgress: ReportProgress,
): Promise<string> {
  const baseQuotes = quotes
    .filter(({ parentQuoteId }) => parentQuoteId === null)
    .map((quote) => ({ quote, createdAtMs: Date.parse(quote.createdAt) }))
    .sort((left, right) => left.createdAtMs - right.createdAtMs);
  const columns = [...ITEM_COLUMNS, ...ORDER_COLUMNS, 'notes'] as const;
  const rows = [columns.map((column) => formatTextCell(t(`csvColumns.${column}`)))];

  for (const [index, { quote }] of baseQuotes.entries()) {
    rows.push(...buildQuoteRows(t, quote, index + 1));
    await reportProgress((index + 1) / baseQuotes.length);
  }
  return formatCsv(rows);
}
