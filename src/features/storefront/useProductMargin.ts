import { useSelector } from 'react-redux';

import { DEFAULT_TAX_RATES } from '../calculator/customsRates';
import { Decimal, toDecimalString } from '../calculator/decimal';
import { calculateMargin, getSaleTerms } from '../calculator/saleTerms';
import { selectSettings } from '../settings/settingsSlice';

interface ProductMargin {
  amountPen: string;
  percent: string;
}

/** Returns the margin of one unit under the user's tax regime, or null without a price or cost. */
export function useProductMargin(
  pricePen: string | null,
  unitCostPen: string | null,
): ProductMargin | null {
  const { taxRegime } = useSelector(selectSettings);
  if (pricePen === null || unitCostPen === null) return null;

  const terms = getSaleTerms({ taxRegime, taxRates: DEFAULT_TAX_RATES });
  const margin = calculateMargin(new Decimal(pricePen), new Decimal(unitCostPen), terms);
  return (
    margin && {
      amountPen: toDecimalString(margin.amountPen),
      percent: toDecimalString(margin.percent),
    }
  );
}
