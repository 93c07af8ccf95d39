import type { Currency } from '../../../lib/money';
import type { Draft } from './draft';

export function getQuoteFieldKinds(draft: Pick<Draft, 'commissionMode' | 'insuranceMode'>) {
  return {
    freightUsd: 'USD',
    insuranceValue: draft.insuranceMode === 'amount' ? 'USD' : 'percent',
    otherCostsUsd: 'USD',
    commissionValue: draft.commissionMode === 'amount' ? 'USD' : 'percent',
    adValoremPct: 'adValorem',
    originChargesUsd: 'USD',
    localCostsPen: 'PEN',
    sellingFeePct: 'percent',
    paymentExchangeRate: 'exchangeRate',
    rateOverride: 'exchangeRate',
  } as const;
}

export function getItemFieldKinds(inputCurrency: Currency) {
  return {
    quantity: 'integer',
    unitPrice: inputCurrency,
    salePricePen: 'PEN',
    unitWeightKg: 'weight',
  } as const;
}

export type QuoteFieldName = keyof ReturnType<typeof getQuoteFieldKinds>;
export type ItemFieldName = keyof ReturnType<typeof getItemFieldKinds>;

/** Identifies a number field of a draft. */
export interface FieldPath {
  name: QuoteFieldName | ItemFieldName;
  itemId?: number;
}

export function isRequiredField(name: FieldPath['name']): boolean {
  return name === 'quantity' || name === 'unitPrice' || name === 'adValoremPct';
}
