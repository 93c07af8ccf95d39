import { COURIER_AD_VALOREM_PCT } from '../../import-guide/categories';
import type { Settings } from '../../settings/settingsSchema';
import { AD_VALOREM_PRESETS_PCT } from '../customsRates';
import type { QuoteContent } from '../quoteInput';
import type { Draft, DraftItem } from './draft';
import { getQuoteFieldKinds } from './draftFields';
import { formatFieldValue, type FieldKind } from './fieldKinds';

export function createBlankItem(id: number): DraftItem {
  return {
    id,
    productName: '',
    quantity: '',
    unitPrice: '',
    salePricePen: '',
    unitWeightKg: '',
    categoryId: null,
  };
}

export function createBlankDraft(settings: Settings): Draft {
  return {
    items: [createBlankItem(0)],
    inputCurrency: settings.defaultCurrency,
    supplier: '',
    notes: '',
    freightUsd: '',
    commissionMode: 'amount',
    commissionValue: '',
    otherCostsUsd: '',
    insuranceMode: 'percent',
    insuranceValue: settings.defaultInsurancePct,
    adValoremPct: COURIER_AD_VALOREM_PCT,
    isCustomAdValorem: false,
    originChargesUsd: '',
    localCostsPen: '',
    paymentExchangeRate: '',
    sellingFeePct: '',
    rateOverride: '',
    storedTerms: null,
  };
}

/** A cost of zero is shown as it is usually typed: blank. */
function formatCost(kind: FieldKind, value: string): string {
  return value === '0' ? '' : formatFieldValue(kind, value);
}

export function createDraftFromContent({
  input,
  supplier,
  notes,
  rateFetchedAt,
}: QuoteContent): Draft {
  const kinds = getQuoteFieldKinds(input);
  return {
    items: input.items.map((item, index) => ({
      id: index,
      productName: item.productName,
      quantity: String(item.quantity),
      unitPrice: formatFieldValue(input.inputCurrency, item.unitPrice),
      salePricePen: formatFieldValue('PEN', item.salePricePen),
      unitWeightKg: formatFieldValue('weight', item.unitWeightKg),
      categoryId: item.categoryId ?? null,
    })),
    inputCurrency: input.inputCurrency,
    supplier,
    notes,
    freightUsd: formatCost(kinds.freightUsd, input.freightUsd),
    commissionMode: input.commissionMode,
    commissionValue: formatCost(kinds.commissionValue, input.commissionValue),
    otherCostsUsd: formatCost(kinds.otherCostsUsd, input.otherCostsUsd),
    insuranceMode: input.insuranceMode,
    insuranceValue: formatCost(kinds.insuranceValue, input.insuranceValue),
    adValoremPct: input.adValoremPct,
    isCustomAdValorem: !AD_VALOREM_PRESETS_PCT.includes(input.adValoremPct),
    originChargesUsd: formatFieldValue(kinds.originChargesUsd, input.originChargesUsd),
    localCostsPen: formatFieldValue(kinds.localCostsPen, input.localCostsPen),
    paymentExchangeRate: formatFieldValue(kinds.paymentExchangeRate, input.paymentExchangeRate),
    sellingFeePct: formatFieldValue(kinds.sellingFeePct, input.sellingFeePct),
    rateOverride: '',
    storedTerms: {
      rateUsed: input.rateUsed,
      rateFetchedAt,
      taxRates: input.taxRates,
      taxRegime: input.taxRegime,
    },
  };
}
