import { Decimal, toDecimalString, ZERO } from './decimal';
import { COST_COMPONENTS, type CostComponent, type QuoteTotals } from './quoteResult';
import { roundShares } from './roundShares';

export interface CostShare {
  component: CostComponent;
  /** In whole cents that add up to the shown total. */
  amountPen: string;
  /** In whole numbers that add up to 100. */
  percent: string;
}

/** Returns the components of the total cost that are not zero, rounded for display. */
export function listCostShares({ costComponentsPen, totalCostPen }: QuoteTotals): CostShare[] {
  const components = COST_COMPONENTS.filter((component) => ZERO.lt(costComponentsPen[component]));
  const amounts = components.map((component) => costComponentsPen[component]);
  const percents = amounts.map((amount) =>
    toDecimalString(new Decimal(amount).times(100).div(totalCostPen)),
  );
  const shownAmounts = roundShares(amounts, totalCostPen);
  const shownPercents = roundShares(percents, '100', 0);
  return components.map((component, index) => ({
    component,
    amountPen: shownAmounts[index] ?? '0',
    percent: shownPercents[index] ?? '0',
  }));
}
