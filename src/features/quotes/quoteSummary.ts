import type { QuoteRow } from '../../database/tables/quotes';
import { calculateQuoteTotals } from '../calculator/calculateQuote';
import { listProductNames, type Quote } from './quote';

export const SUMMARY_COLUMNS = [
  'id',
  'scenarioName',
  'supplier',
  'createdAt',
  'productName',
  'itemCount',
  'route',
  'totalCostPen',
  'taxesUsd',
  'customsPaymentPen',
  'marginPct',
  'hasPartialMargin',
] as const;

/** What a list shows of a quote. It is stored with the quote. */
export type QuoteSummary = Pick<QuoteRow, (typeof SUMMARY_COLUMNS)[number]>;

export function summarizeQuote({
  id,
  scenarioName,
  supplier,
  createdAt,
  input,
}: Quote): QuoteSummary {
  const totals = calculateQuoteTotals(input);
  return {
    id,
    scenarioName,
    supplier,
    createdAt,
    productName: listProductNames(input)[0] ?? '',
    itemCount: input.items.length,
    route: totals.route,
    totalCostPen: totals.totalCostPen,
    taxesUsd: totals.taxesUsd,
    customsPaymentPen: totals.customsPaymentPen,
    marginPct: totals.marginPct,
    hasPartialMargin: totals.hasPartialMargin ? 1 : 0,
  };
}
