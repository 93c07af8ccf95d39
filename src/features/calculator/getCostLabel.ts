import type { TFunction } from 'i18next';

import { ZERO } from './decimal';
import type { CalculatedQuote, CostComponent } from './quoteResult';

/** The freight's label names insurance only when the importer pays for one. */
export function getCostLabel(
  t: TFunction<'calculator'>,
  component: CostComponent,
  { input, result }: CalculatedQuote,
): string {
  const isInsured = input.insuranceMode !== 'uninsured' && ZERO.lt(result.insuranceUsd);
  return t(`components.${component === 'freight' && isInsured ? 'insuredFreight' : component}`);
}
