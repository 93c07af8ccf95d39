import { Decimal, roundToCent, toDecimalString, ZERO } from './decimal';
import { COST_COMPONENTS, type CostComponent, type QuoteResult } from './quoteResult';
import { roundShares } from './roundShares';

interface CostShare {
  component: CostComponent;
  /** In whole cents that add up to the shown total. */
  amountPen: string;
  /** In whole numbers that add up to 100. */
  percent: string;
}

/** Returns the components of the total cost that are not zero, rounded for display. */
export function listCostShares({ costComponentsPen, totalCostPen }: QuoteResult): CostShare[] {
  const components = COST_COMPONENTS.filter((component) => ZERO.lt(costComponentsPen[component]));
  // The taxes are shown again as the customs payment, so they must round as that figure does.
  const amountsPen = {
    ...costComponentsPen,
    taxes: roundToCent(new Decimal(costComponentsPen.taxes)).toFixed(),
  };
  const shownAmounts = roundShares(
    components.map((component) => amountsPen[component]),
    totalCostPen,
  );
  const percents = components.map((component) =>
    toDecimalString(new Decimal(costComponentsPen[component]).times(100).div(totalCostPen)),
  );
  const shownPercents = roundShares(percents, '100', 0);
  return components.map((component, index) => ({
    component,
    amountPen: shownAmounts[index] ?? '0',
    percent: shownPercents[index] ?? '0',
  }));
}
