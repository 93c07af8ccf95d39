import { useTranslation } from 'react-i18next';

import { formatPen, formatPercent } from '../../lib/money';
import type { QuoteSummary } from './quoteSummary';

export function useQuoteLabels() {
  const { t } = useTranslation(['quotes', 'calculator']);

  /** A scenario's name, or a base quote's products: "Watch and 2 more". */
  function formatName({ scenarioName, productName, itemCount }: QuoteSummary): string {
    if (scenarioName !== null) return scenarioName;
    if (productName === '') return t('untitled');
    if (itemCount === 1) return productName;
    return t('withMoreItems', { name: productName, moreCount: itemCount - 1 });
  }

  /** "Exempt · Yiwu Time". A scenario is listed with its base quote, which names the supplier. */
  function formatDetails({ route, supplier, scenarioName }: QuoteSummary): string {
    const routeName = t(`calculator:routes.${route}`);
    return supplier === '' || scenarioName !== null ? routeName : `${routeName} · ${supplier}`;
  }

  function formatMargin({ marginPct, hasPartialMargin }: QuoteSummary): string | null {
    if (marginPct === null) return null;
    const percent = formatPercent(marginPct);
    return hasPartialMargin ? t('partialMargin', { percent }) : percent;
  }

  /** Follows the order of a row's visible text, which voice control matches. */
  function formatAccessibleName(quote: QuoteSummary): string {
    const margin = formatMargin(quote);
    return [
      formatName(quote),
      formatPen(quote.totalCostPen),
      formatDetails(quote),
      margin && t('history.margin', { margin }),
      quote.scenarioName !== null && t('history.scenario'),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return { formatName, formatDetails, formatMargin, formatAccessibleName };
}
