import type { TFunction } from 'i18next';

import { formatAmount, formatExchangeRateInput, formatPen, formatUsd } from '../../../../lib/money';
import type { TermId } from '../../../import-guide/articles';
import type { CalculatedQuote } from '../../quoteResult';

export interface TaxRowText {
  label: string;
  value: string;
  /** The row's formula with the quote's numbers. */
  formula: string;
  termId?: TermId;
}

export function describeTaxRows(t: TFunction<'calculator'>, { input, result }: CalculatedQuote) {
  const { adValoremPct, taxRates } = input;
  const values = {
    fob: formatAmount(result.fobUsd),
    freight: formatAmount(input.freightUsd),
    insurance: formatAmount(result.insuranceUsd),
    cif: formatAmount(result.cifUsd),
    adValorem: formatAmount(result.adValoremUsd),
    ipm: formatAmount(result.ipmUsd),
    igv: formatAmount(result.igvUsd),
  };
  const insuranceFormula = t(`formulas.insurance.${input.insuranceMode}`, {
    ...values,
    percent: input.insuranceValue,
  });

  return {
    cif: {
      label: t('taxes.cif'),
      value: formatUsd(result.cifUsd),
      formula: `${t('formulas.cif', values)}\n${insuranceFormula}`,
      termId: 'cif',
    },
    adValorem: {
      label: t('taxes.adValorem', { percent: adValoremPct }),
      value: formatUsd(result.adValoremUsd),
      formula: t('formulas.adValorem', { ...values, percent: adValoremPct }),
      termId: 'adValorem',
    },
    ipm: {
      label: t('taxes.ipm', { percent: taxRates.ipmPct }),
      value: formatUsd(result.ipmUsd),
      formula: t('formulas.salesTax', { ...values, percent: taxRates.ipmPct }),
      termId: 'ipm',
    },
    igv: {
      label: t('taxes.igv', { percent: taxRates.igvPct }),
      value: formatUsd(result.igvUsd),
      formula: t('formulas.salesTax', { ...values, percent: taxRates.igvPct }),
      termId: 'igv',
    },
    total: {
      label: t('taxes.total'),
      value: formatUsd(result.taxesUsd),
      formula: t('formulas.total', values),
    },
    payment: {
      label: t('figures.customsPayment'),
      value: formatPen(result.customsPaymentPen),
      formula: t('formulas.payment', {
        taxes: formatUsd(result.taxesUsd),
        rate: formatExchangeRateInput(input.rateUsed),
      }),
      termId: 'payment',
    },
  } satisfies Record<string, TaxRowText>;
}
