import Big from 'big.js';

import { changeExchangeRate } from '../../calculator/changeExchangeRate';
import type { QuoteInput, QuoteItemInput } from '../../calculator/quoteInput';
import { hasSalePrice } from '../../calculator/saleTerms';

const PRESET_IDS = ['dollarUp', 'freightUp', 'salePriceDown', 'doubleQuantity'] as const;
const AMOUNT_DECIMAL_PLACES = 2;
const RATE_DECIMAL_PLACES = 3;

export type PresetId = (typeof PRESET_IDS)[number];

function scaleValue(value: string, factor: string, decimalPlaces = AMOUNT_DECIMAL_PLACES): string {
  return new Big(value).times(factor).round(decimalPlaces, Big.roundHalfUp).toFixed();
}

function lowerSalePrice(item: QuoteItemInput): QuoteItemInput {
  return item.salePricePen ? { ...item, salePricePen: scaleValue(item.salePricePen, '0.9') } : item;
}

function doubleQuantity(item: QuoteItemInput): QuoteItemInput {
  return { ...item, quantity: item.quantity * 2 };
}

/** Changes the one input that the preset names. Doubling the quantity keeps the freight. */
export function applyPreset(input: QuoteInput, presetId: PresetId): QuoteInput {
  switch (presetId) {
    case 'dollarUp':
      return changeExchangeRate(input, scaleValue(input.rateUsed, '1.05', RATE_DECIMAL_PLACES));
    case 'freightUp':
      return { ...input, freightUsd: scaleValue(input.freightUsd, '1.2') };
    case 'salePriceDown':
      return { ...input, items: input.items.map(lowerSalePrice) };
    case 'doubleQuantity':
      return { ...input, items: input.items.map(doubleQuantity) };
  }
}

/** Leaves out the presets that would change nothing in `input`. */
export function listPresets(input: QuoteInput): PresetId[] {
  return PRESET_IDS.filter((presetId) => {
    if (presetId === 'freightUp') return new Big(input.freightUsd).gt(0);
    if (presetId === 'salePriceDown') return input.items.some(hasSalePrice);
    return true;
  });
}
