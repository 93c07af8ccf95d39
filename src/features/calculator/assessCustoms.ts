import { FOB_LIMITS_USD } from './customsRates';
import { applyPercent, Decimal, roundToCent, ZERO } from './decimal';
import type { QuoteInput } from './quoteInput';
import type { QuoteRoute } from './quoteResult';

interface Taxes {
  adValoremUsd: Decimal;
  ipmUsd: Decimal;
  igvUsd: Decimal;
}

export interface CustomsAssessment extends Taxes {
  route: QuoteRoute;
  exceedsSimplifiedLimit: boolean;
  fobUsd: Decimal;
  insuranceUsd: Decimal;
  cifUsd: Decimal;
  taxesUsd: Decimal;
}

const NO_TAXES: Taxes = { adValoremUsd: ZERO, ipmUsd: ZERO, igvUsd: ZERO };

function calculateInsurance(input: QuoteInput, fobUsd: Decimal): Decimal {
  switch (input.insuranceMode) {
    case 'amount':
      return new Decimal(input.insuranceValue);
    case 'percent':
      return applyPercent(fobUsd.plus(input.freightUsd), input.insuranceValue);
    case 'uninsured':
      return applyPercent(fobUsd, input.insuranceValue);
  }
}

function calculateTaxes(input: QuoteInput, cifUsd: Decimal): Taxes {
  const adValoremUsd = roundToCent(applyPercent(cifUsd, input.adValoremPct));
  const taxBaseUsd = cifUsd.plus(adValoremUsd);
  return {
    adValoremUsd,
    ipmUsd: roundToCent(applyPercent(taxBaseUsd, input.taxRates.ipmPct)),
    igvUsd: roundToCent(applyPercent(taxBaseUsd, input.taxRates.igvPct)),
  };
}

/** Decides the route and the taxes. `goodsValue` is in the quote's `inputCurrency`. */
export function assessCustoms(input: QuoteInput, goodsValue: Decimal): CustomsAssessment {
  const goodsUsd = input.inputCurrency === 'PEN' ? goodsValue.div(input.rateUsed) : goodsValue;
  const fobUsd = goodsUsd.plus(input.originChargesUsd ?? ZERO);
  const declaredFobUsd = roundToCent(fobUsd);
  const isExempt = declaredFobUsd.lte(FOB_LIMITS_USD.exempt);
  const insuranceUsd = isExempt ? ZERO : calculateInsurance(input, fobUsd);
  const cifUsd = fobUsd.plus(input.freightUsd).plus(insuranceUsd);
  const taxes = isExempt ? NO_TAXES : calculateTaxes(input, cifUsd);
  return {
    route: isExempt ? 'exempt' : 'simplified',
    exceedsSimplifiedLimit: declaredFobUsd.gt(FOB_LIMITS_USD.simplified),
    fobUsd,
    insuranceUsd,
    cifUsd,
    ...taxes,
    taxesUsd: taxes.adValoremUsd.plus(taxes.ipmUsd).plus(taxes.igvUsd),
  };
}
