import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Currency } from '../../../lib/money';
import type { QuoteInput, QuoteItemInput } from '../quoteInput';
import type { Draft, DraftItem } from './draft';
import {
  getItemFieldKinds,
  getQuoteFieldKinds,
  isRequiredField,
  type FieldPath,
} from './draftFields';
import { isBlankText, parseField, type FieldKind } from './fieldKinds';

/** The inputs of a quote that are not typed in the calculator. */
export interface DraftTerms extends Pick<QuoteInput, 'taxRates' | 'taxRegime'> {
  /** Null until the device has a rate. */
  rateUsed: string | null;
  rateFetchedAt: string | null;
}

export interface ParsedDraft {
  /** Null when there is an invalid field or no exchange rate. */
  input: QuoteInput | null;
  /** The fields that are malformed, or required and blank. */
  invalidFields: FieldPath[];
}

function parseFields<Name extends FieldPath['name']>(
  kinds: Record<Name, FieldKind>,
  texts: Record<NoInfer<Name>, string>,
) {
  const values: Partial<Record<Name, string>> = {};
  const invalidNames: Name[] = [];
  for (const name of Object.keys(kinds) as Name[]) {
    const value = parseField(kinds[name], texts[name]);
    if (value !== null) {
      values[name] = value;
    } else if (isRequiredField(name) || !isBlankText(texts[name])) {
      invalidNames.push(name);
    }
  }
  return { values, invalidNames };
}

/** Memoized by item identity, so that a keystroke parses only the item that it changed. */
export const parseItem = weakMapMemoize((item: DraftItem, inputCurrency: Currency) => {
  const { values, invalidNames } = parseFields(getItemFieldKinds(inputCurrency), item);
  const { quantity, unitPrice, ...optionalValues } = values;
  const input: QuoteItemInput | null =
    quantity && unitPrice
      ? {
          productName: item.productName.trim(),
          quantity: Number(quantity),
          unitPrice,
          ...optionalValues,
          ...(item.categoryId && { categoryId: item.categoryId }),
        }
      : null;
  return { input, invalidFields: invalidNames.map((name) => ({ name, itemId: item.id })) };
});

/** An item without any text is left out of the quote, so adding one does not hide the results. */
export function isFilledItem(item: DraftItem): boolean {
  return ![
    item.productName,
    item.quantity,
    item.unitPrice,
    item.salePricePen,
    item.unitWeightKg,
  ].every(isBlankText);
}

function parseItems({ items, inputCurrency }: Draft) {
  const filledItems = items.filter(isFilledItem);
  const inputs: QuoteItemInput[] = [];
  const invalidFields: FieldPath[] = [];
  for (const item of filledItems.length > 0 ? filledItems : items.slice(0, 1)) {
    const parsedItem = parseItem(item, inputCurrency);
    if (parsedItem.input) inputs.push(parsedItem.input);
    invalidFields.push(...parsedItem.invalidFields);
  }
  return { inputs, invalidFields };
}

export function parseDraft(draft: Draft, terms: DraftTerms): ParsedDraft {
  const parsedItems = parseItems(draft);
  const { values, invalidNames } = parseFields(getQuoteFieldKinds(draft), draft);
  const invalidFields = [...parsedItems.invalidFields, ...invalidNames.map((name) => ({ name }))];
  const { rateOverride, adValoremPct, ...costs } = values;
  const rateUsed = rateOverride ?? terms.rateUsed;
  if (invalidFields.length > 0 || !adValoremPct || !rateUsed) {
    return { input: null, invalidFields };
  }

  const input: QuoteInput = {
    items: parsedItems.inputs,
    inputCurrency: draft.inputCurrency,
    commissionMode: draft.commissionMode,
    insuranceMode: draft.insuranceMode,
    freightUsd: '0',
    commissionValue: '0',
    otherCostsUsd: '0',
    insuranceValue: '0',
    ...costs,
    adValoremPct,
    rateUsed,
    taxRates: terms.taxRates,
    ...(terms.taxRegime && { taxRegime: terms.taxRegime }),
  };
  return { input, invalidFields };
}
