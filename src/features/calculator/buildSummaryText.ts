import type { TFunction } from 'i18next';

import { formatPen, formatPercent, formatUsd } from '../../lib/money';
import { formatRateInSoles } from '../exchange-rate/formatRateInSoles';
import { formatOrderLine, getItemName } from './itemText';
import { listCostShares } from './listCostShares';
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

function describeCosts(t: Translate, result: QuoteResult): string {
  return joinLines([
    ...listCostShares(result).map(
      ({ component, amountPen }) => `${t(`components.${component}`)}: ${formatPen(amountPen)}`,
    ),
    `*${t('figures.totalCost')}: ${formatPen(result.totalCostPen)}* (${formatUsd(result.totalCostUsd)})`,
  ]);
}

function describeCustoms(t: Translate, result: QuoteResult): string {
  return joinLines([
    `${t('figures.fob')}: ${formatUsd(result.fobUsd)}`,
    result.route === 'simplified' &&
      `${t('figures.customsPayment')}: ${formatPen(result.customsPaymentPen)}`,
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
      describeCosts(t, quote.result),
      describeCustoms(t, quote.result),
      includesMargin && describeMargin(t, quote.result),
      t('summary.footer', { rate: formatRateInSoles(quote.input.rateUsed) }),
    ],
    '\n\n',
  );
}
