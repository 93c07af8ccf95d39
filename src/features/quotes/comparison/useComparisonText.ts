import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../../../i18n/useDateFormat';
import { formatPen, formatQuantity } from '../../../lib/money';
import { normalizeSearchText } from '../../../lib/text/normalizeSearchText';
import { formatRateInSoles } from '../../exchange-rate/formatRateInSoles';
import type { Comparison, Offer } from './compareSuppliers';

/** The sentences that the comparison screen and its shared message have in common. */
export function useComparisonText(comparison: Comparison) {
  const { productName, terms, offers, lowestCostPen, winners, saving } = comparison;
  const { t } = useTranslation(['quotes', 'settings']);
  const { formatDate } = useDateFormat();

  /** Adds the time of saving to a supplier that has several offers. */
  function formatSupplier({ supplier, createdAt }: Offer): string {
    const name = supplier || t('noSupplier');
    const supplierKey = normalizeSearchText(supplier);
    const sameSupplierOffers = offers.filter(
      (offer) => normalizeSearchText(offer.supplier) === supplierKey,
    );
    if (sameSupplierOffers.length === 1) return name;
    return `${name} (${formatDate(createdAt, 'short')}, ${formatDate(createdAt, 'time')})`;
  }

  const verdict = t(winners.length === 1 ? 'comparison.lowestCost' : 'comparison.tie');
  const savingText = saving
    ? t('comparison.saving', {
        amount: formatPen(saving.unitAmountPen),
        supplier: formatSupplier(saving.runnerUp),
      })
    : t('comparison.noSaving', { amount: formatPen(lowestCostPen) });
  const termsText = [
    t('comparison.terms', {
      rate: formatRateInSoles(terms.rateUsed),
      regime: t(`settings:taxRegime.${terms.taxRegime}.label`),
    }),
    ...(offers.some((offer) => offer.hasOtherProducts) ? [t('comparison.sharedCosts')] : []),
  ].join(' ');
  const warnings = offers
    .filter((offer) => offer.exceedsSimplifiedLimit)
    .map((offer) => t('comparison.overLimit', { supplier: formatSupplier(offer) }));

  /** Uses WhatsApp's *bold*. It leaves out the margins, since it may go to a supplier. */
  function buildSharedText(): string {
    const offerLines = offers.map((offer) => {
      const figures = t('comparison.sharedOffer', {
        unitCost: formatPen(offer.unitCostPen),
        quantity: formatQuantity(offer.quantity),
        totalCost: formatPen(offer.totalCostPen),
      });
      return `• ${formatSupplier(offer)}: ${figures}`;
    });
    return [
      [`*${t('comparison.sharedHeading', { product: productName })}*`],
      offerLines,
      [`*${verdict}: ${winners.map(formatSupplier).join(', ')}*`, savingText],
      [...warnings, termsText, t('comparison.sharedFooter')],
    ]
      .map((lines) => lines.join('\n'))
      .join('\n\n');
  }

  return { formatSupplier, verdict, savingText, termsText, warnings, buildSharedText };
}
