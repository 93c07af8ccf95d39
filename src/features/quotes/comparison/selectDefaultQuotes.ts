import { normalizeSearchText } from '../../../lib/text/normalizeSearchText';
import type { Quote } from '../quote';
import { MAX_COMPARED_COUNT } from './compareSuppliers';

/** Returns the id of each supplier's first quote in `quotes`, up to the comparison's limit. */
export function selectDefaultQuotes(quotes: readonly Quote[]): string[] {
  const idsBySupplier = new Map<string, string>();
  for (const { id, supplier } of quotes) {
    const supplierKey = normalizeSearchText(supplier) || id;
    if (!idsBySupplier.has(supplierKey)) idsBySupplier.set(supplierKey, id);
  }
  return [...idsBySupplier.values()].slice(0, MAX_COMPARED_COUNT);
}
