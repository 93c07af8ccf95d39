import { Decimal, toDecimalString } from './decimal';

export function convertToUsd(amountPen: string, rateUsed: string): string {
  return toDecimalString(new Decimal(amountPen).div(rateUsed));
}
