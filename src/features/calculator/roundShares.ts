import { Decimal, sumDecimals } from './decimal';

/**
 * Rounds non-negative `shares` of `total` so that they add up to `total` rounded half up.
 * Uses the largest remainder method, with ties to the lowest index.
 */
export function roundShares(shares: readonly string[], total: string, decimalPlaces = 2): string[] {
  const step = new Decimal(`1e-${decimalPlaces}`);
  const entries = shares.map((share, index) => {
    const floor = new Decimal(share).round(decimalPlaces, Decimal.roundDown);
    return { index, floor, remainder: new Decimal(share).minus(floor) };
  });
  const missingStepCount = new Decimal(total)
    .round(decimalPlaces, Decimal.roundHalfUp)
    .minus(sumDecimals(entries.map(({ floor }) => floor)))
    .div(step)
    .toNumber();
  const roundedUpEntries = new Set(
    [...entries]
      .sort((left, right) => right.remainder.cmp(left.remainder) || left.index - right.index)
      .slice(0, missingStepCount),
  );
  return entries.map((entry) =>
    (roundedUpEntries.has(entry) ? entry.floor.plus(step) : entry.floor).toFixed(decimalPlaces),
  );
}
