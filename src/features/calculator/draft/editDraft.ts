import { formatExchangeRateInput, parseExchangeRate } from '../../../lib/money';
import { suggestCategory } from '../../import-guide/suggestCategory';
import { changeExchangeRate } from '../changeExchangeRate';
import { MAX_ITEM_COUNT } from '../quoteInput';
import { createBlankItem } from './createDraft';
import type { Draft, DraftItem } from './draft';
import { isFilledItem } from './parseDraft';

/** A selector can run once for an item that was just removed, which then reads as blank. */
export function getItem(draft: Draft, itemId: number): DraftItem {
  return draft.items.find((item) => item.id === itemId) ?? createBlankItem(itemId);
}

export function changeItem(draft: Draft, itemId: number, changes: Partial<DraftItem>): Draft {
  const items = draft.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
  return { ...draft, items };
}

/** Drops a category that the previous name suggested and `productName` does not. */
export function renameItem(draft: Draft, itemId: number, productName: string): Draft {
  const item = getItem(draft, itemId);
  const isStale =
    item.categoryId === suggestCategory(item.productName) &&
    item.categoryId !== suggestCategory(productName);
  return changeItem(draft, itemId, { productName, categoryId: isStale ? null : item.categoryId });
}

export function getNextItemId(draft: Draft): number {
  return Math.max(...draft.items.map((item) => item.id)) + 1;
}

/** Inserts `item` under the next id. A draft with MAX_ITEM_COUNT items is returned unchanged. */
export function insertItem(draft: Draft, item: DraftItem, index = draft.items.length): Draft {
  if (draft.items.length >= MAX_ITEM_COUNT) {
    return draft;
  }
  const items = [...draft.items];
  items.splice(index, 0, { ...item, id: getNextItemId(draft) });
  return { ...draft, items };
}

export function removeItem(draft: Draft, itemId: number): Draft {
  return { ...draft, items: draft.items.filter((item) => item.id !== itemId) };
}

/** `salePricesPen` has one entry per filled item. A null entry keeps the item's price. */
export function applySalePrices(draft: Draft, salePricesPen: readonly (string | null)[]): Draft {
  const filledItems = draft.items.filter(isFilledItem);
  const items = draft.items.map((item) => {
    const salePricePen = salePricesPen[filledItems.indexOf(item)];
    return salePricePen ? { ...item, salePricePen } : item;
  });
  return { ...draft, items };
}

export function restoreSalePrices(draft: Draft, previousItems: readonly DraftItem[]): Draft {
  return previousItems.reduce(
    (current, { id, salePricePen }) => changeItem(current, id, { salePricePen }),
    draft,
  );
}

export function changePaymentRate(draft: Draft, paymentExchangeRate: string): Draft {
  return { ...draft, paymentExchangeRate, unscaledRates: undefined };
}

function parseRates(draft: Draft, baseRate: string | null): Draft['unscaledRates'] {
  const paymentExchangeRate = parseExchangeRate(draft.paymentExchangeRate);
  const rateUsed = parseExchangeRate(draft.rateOverride) ?? baseRate;
  return paymentExchangeRate && rateUsed ? { rateUsed, paymentExchangeRate } : undefined;
}

/** Sets `rateOverride` and scales the payment rate with it. `baseRate` applies while it is unset. */
export function changeRateOverride(
  draft: Draft,
  rateOverride: string,
  baseRate: string | null,
): Draft {
  // Scaling the previous keystroke's result would accumulate rounding errors.
  const unscaledRates = draft.unscaledRates ?? parseRates(draft, baseRate);
  const parsedOverride = parseExchangeRate(rateOverride);
  const nextRate = parsedOverride ?? baseRate;
  if (!unscaledRates || !nextRate) {
    return { ...draft, rateOverride };
  }
  const scaledRates = changeExchangeRate(unscaledRates, nextRate);
  return {
    ...draft,
    rateOverride,
    paymentExchangeRate: formatExchangeRateInput(scaledRates.paymentExchangeRate),
    unscaledRates: parsedOverride ? unscaledRates : undefined,
  };
}

/** Returns null when the draft has several items. */
export function getOnlyItemId({ items }: Draft): number | null {
  return items.length === 1 && items[0] ? items[0].id : null;
}
