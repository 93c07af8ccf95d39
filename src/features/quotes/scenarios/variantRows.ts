import type { TFunction } from 'i18next';

import {
  formatAmount,
  formatExchangeRate,
  formatMoney,
  formatPercent,
  formatQuantity,
  formatUnroundedMoney,
  formatUsd,
} from '../../../lib/money';
import { countUnits, sumOverUnits } from '../../calculator/measureItems';
import type { QuoteInput } from '../../calculator/quoteInput';
import { hasSalePrice } from '../../calculator/saleTerms';
import { createMarginCell, formatOptional, type Cell, type Row, type RowId } from '../figureTable';
import { divideAmongUnits, type Variant } from './variant';

type Translate = TFunction<['quotes', 'calculator']>;

interface InputRow {
  id: RowId;
  formatValue: (variant: Variant, t: Translate) => string;
  /** The item field that the row sums or averages. It can change while the shown text does not. */
  itemField?: 'quantity' | 'unitPrice' | 'salePricePen';
  /** Other rows appear only when some variant changes them. */
  isAlwaysShown?: boolean;
}

/** A single item's price is not rounded, since 0.125 and 0.13 differ over a large quantity. */
function formatUnitPrice({ items, inputCurrency }: QuoteInput): string {
  const price = divideAmongUnits(sumOverUnits(items, 'unitPrice').toFixed(), items);
  const formatPrice = items.length === 1 ? formatUnroundedMoney : formatMoney;
  return formatPrice(price, inputCurrency);
}

function formatSalePrice({ input, totals }: Variant): string {
  return formatOptional(totals.projectedIncomePen, (incomePen) =>
    formatAmount(divideAmongUnits(incomePen, input.items.filter(hasSalePrice))),
  );
}

function formatCharge(mode: QuoteInput['insuranceMode'], value: string, t: Translate): string {
  if (mode === 'amount') return formatUsd(value);
  const percent = formatPercent(value);
  return mode === 'uninsured' ? t('table.notional', { percent }) : percent;
}

const INPUT_ROWS: readonly InputRow[] = [
  {
    id: 'rate',
    isAlwaysShown: true,
    formatValue: ({ input }) => formatExchangeRate(input.rateUsed),
  },
  {
    id: 'paymentRate',
    formatValue: ({ input }) => formatOptional(input.paymentExchangeRate, formatExchangeRate),
  },
  {
    id: 'quantity',
    itemField: 'quantity',
    formatValue: ({ input }) => formatQuantity(countUnits(input.items)),
  },
  { id: 'unitPrice', itemField: 'unitPrice', formatValue: ({ input }) => formatUnitPrice(input) },
  { id: 'originCharges', formatValue: ({ input }) => formatAmount(input.originChargesUsd ?? '0') },
  {
    id: 'freight',
    isAlwaysShown: true,
    formatValue: ({ input }) => formatAmount(input.freightUsd),
  },
  {
    id: 'insurance',
    formatValue: ({ input }, t) => formatCharge(input.insuranceMode, input.insuranceValue, t),
  },
  {
    id: 'commission',
    formatValue: ({ input }, t) => formatCharge(input.commissionMode, input.commissionValue, t),
  },
  { id: 'otherCosts', formatValue: ({ input }) => formatAmount(input.otherCostsUsd) },
  { id: 'localCosts', formatValue: ({ input }) => formatAmount(input.localCostsPen ?? '0') },
  { id: 'adValorem', formatValue: ({ input }) => formatPercent(input.adValoremPct) },
  { id: 'salePrice', itemField: 'salePricePen', isAlwaysShown: true, formatValue: formatSalePrice },
  { id: 'sellingFee', formatValue: ({ input }) => formatPercent(input.sellingFeePct ?? '0') },
];

function buildInputRow(
  { id, formatValue, itemField }: InputRow,
  variants: readonly Variant[],
  t: Translate,
): Row {
  const values = variants.map((variant) => {
    const text = formatValue(variant, t);
    const itemValues = itemField ? variant.input.items.map((item) => item[itemField]) : [];
    return { text, key: [text, ...itemValues].join() };
  });
  return {
    id,
    cells: values.map(({ text, key }) => ({ text, isChanged: key !== values[0]?.key })),
  };
}

/** Marks the inputs that differ from those of the first variant. */
export function buildInputRows(variants: readonly Variant[], t: Translate): Row[] {
  return INPUT_ROWS.flatMap((inputRow) => {
    const row = buildInputRow(inputRow, variants, t);
    return inputRow.isAlwaysShown || row.cells.some((cell) => cell.isChanged) ? [row] : [];
  });
}

/** Marks the taxes of a variant whose route differs from that of the first. */
export function buildResultRows(variants: readonly Variant[]): Row[] {
  const results = variants.map((variant) => variant.totals);
  const buildRow = (id: RowId, createCell: (totals: Variant['totals']) => Cell): Row => ({
    id,
    cells: results.map(createCell),
  });
  const hasTaxes = results.some(({ route }) => route === 'simplified');
  const hasMargin = results.some(({ marginPct }) => marginPct !== null);

  return [
    hasTaxes &&
      buildRow('taxes', (totals) => ({
        text: formatAmount(totals.customsPaymentPen),
        isChanged: totals.route !== results[0]?.route,
      })),
    buildRow('totalCost', (totals) => ({ text: formatAmount(totals.totalCostPen) })),
    buildRow('unitCost', (totals) => ({ text: formatAmount(totals.averageUnitCostPen) })),
    hasMargin &&
      buildRow('profit', (totals) => createMarginCell(totals.marginTotalPen, formatAmount)),
    hasMargin && buildRow('margin', (totals) => createMarginCell(totals.marginPct, formatPercent)),
  ].filter((row) => row !== false);
}
