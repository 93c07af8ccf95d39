import { assessCustoms, type CustomsAssessment } from './assessCustoms';
import { applyPercent, Decimal, sumDecimals, ZERO } from './decimal';
import { measureItems, type Measures } from './measureItems';
import type { QuoteInput } from './quoteInput';
import type { CostComponent } from './quoteResult';

export interface LandedCost {
  measures: Measures;
  customs: CustomsAssessment;
  /** International freight alone, without insurance. */
  freightPen: Decimal;
  componentsPen: Record<CostComponent, Decimal>;
  totalPen: Decimal;
  taxCreditPen: Decimal;
}

function calculateCommission(input: QuoteInput, fobUsd: Decimal): Decimal {
  return input.commissionMode === 'percent'
    ? applyPercent(fobUsd, input.commissionValue)
    : new Decimal(input.commissionValue);
}

export function calculateLandedCost(input: QuoteInput): LandedCost {
  const measures = measureItems(input.items);
  const customs = assessCustoms(input, measures.value);
  const paymentRate = new Decimal(input.paymentExchangeRate ?? input.rateUsed);

  const goodsPen =
    input.inputCurrency === 'PEN' ? measures.value : paymentRate.times(measures.value);
  const freightPen = paymentRate.times(input.freightUsd);
  const paidInsuranceUsd = input.insuranceMode === 'uninsured' ? ZERO : customs.insuranceUsd;
  const taxCreditUsd = input.taxRegime === 'igvFiler' ? customs.igvUsd.plus(customs.ipmUsd) : ZERO;
  const feesUsd = calculateCommission(input, customs.fobUsd).plus(input.otherCostsUsd);

  const componentsPen = {
    product: goodsPen.plus(paymentRate.times(input.originChargesUsd ?? ZERO)),
    freight: freightPen.plus(paymentRate.times(paidInsuranceUsd)),
    taxes: customs.taxesUsd.minus(taxCreditUsd).times(input.rateUsed),
    other: paymentRate.times(feesUsd).plus(input.localCostsPen ?? ZERO),
  };
  return {
    measures,
    customs,
    freightPen,
    componentsPen,
    totalPen: sumDecimals(Object.values(componentsPen)),
    taxCreditPen: taxCreditUsd.times(input.rateUsed),
  };
}
