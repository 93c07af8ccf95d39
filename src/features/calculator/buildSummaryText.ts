import type { TFunction } from 'i18next';

import { formatPen, formatPercent, formatUsd } from '../../lib/money';
import { formatRateInSoles } from '../exchange-rate/formatRateInSoles';
import { getCostLabel } from './getCostLabel';
import { formatOrderLine, getItemName } from './itemText';
import { listCostShares } from './listCostShares';
import type { QuoteInput } from './quoteInput';
import { isLoss, type CalculatedQuote, type QuoteResult } from './quoteResult';

export interface SummaryOptions {
  /** Blank leaves the supplier out. */
  supplier: string;
  /** Also controls the selling prices, from which a reader could derive the margin. */
  includesMargin: boolean;
}

type Translate = TFunction<'calculator'>;
type Line = string | false | null | undefined;

function joinLines(lines: Line[], separator = '\n'): string {
  return lines.filter(Boolean).join(separator);
}

function describeItems(
  t: Translate,
  { input, result }: CalculatedQuote,
  includesMargin: boolean,
): string {
  return joinLines(
    input.items.flatMap((item, index) => {
      const { unitCostPen, marginPct } = result.items[index] ?? {};
      return [
        `• ${getItemName(t, item, index)}: ${formatOrderLine(item, input.inputCurrency)}`,
        unitCostPen && `   ${t('figures.unitCost')}: ${formatPen(unitCostPen)}`,
        includesMargin &&
          item.salePricePen &&
          marginPct &&
          `   ${t('summary.sale', { price: formatPen(item.salePricePen), margin: formatPercent(marginPct) })}`,
      ];
    }),
  );
}

function describeCosts(t: Translate, { input, result }: CalculatedQuote): string {
  return joinLines([
    ...listCostShares(result).map(
      ({ component, amountPen }) =>
        `${getCostLabel(t, component, { input, result })}: ${formatPen(amountPen)}`,
    ),
    `*${t('figures.totalCost')}: ${formatPen(result.totalCostPen)}* (${formatUsd(result.totalCostUsd)})`,
  ]);
}

function describeCustoms(t: Translate, { input, result }: CalculatedQuote): string {
  const isTaxed = result.route === 'simplified';
  return joinLines([
    `${t('figures.fob')}: ${formatUsd(result.fobUsd)}`,
    isTaxed && `${t('figures.customsPayment')}: ${formatPen(result.customsPaymentPen)}`,
    isTaxed &&
      input.taxRegime === 'igvFiler' &&
      t('summary.taxCredit', { amount: formatPen(result.taxCreditPen) }),
    t(`summary.route.${result.exceedsSimplifiedLimit ? 'fullDeclaration' : result.route}`),
  ]);
}

function describeMargin(
  t: Translate,
  { marginTotalPen, marginPct, hasPartialMargin }: QuoteResult,
): Line {
  if (!marginTotalPen || !marginPct) {
    return null;
  }
  const label = t(isLoss(marginTotalPen) ? 'figures.totalLoss' : 'figures.totalProfit');
  return joinLines([
    `*${label}: ${formatPen(marginTotalPen)}* (${formatPercent(marginPct)})`,
    hasPartialMargin && t('hero.partialMargin'),
  ]);
}

function describeRates(t: Translate, { rateUsed, paymentExchangeRate }: QuoteInput): string {
  const rate = formatRateInSoles(rateUsed);
  return paymentExchangeRate
    ? t('summary.footerWithPaymentRate', {
        rate,
        paymentRate: formatRateInSoles(paymentExchangeRate),
      })
    : t('summary.footer', { rate });
}

/** Builds a quote's summary as a chat message. WhatsApp shows text between asterisks in bold. */
export function buildSummaryText(
  t: Translate,
  quote: CalculatedQuote,
  { supplier, includesMargin }: SummaryOptions,
): string {
  return joinLines(
    [
      joinLines([`*${t('summary.heading')}*`, supplier && t('summary.supplier', { supplier })]),
      describeItems(t, quote, includesMargin),
      describeCosts(t, quote),
      describeCustoms(t, quote),
      includesMargin && describeMargin(t, quote.result),
      describeRates(t, quote.input),
    ],
    '\n\n',
  );
}
