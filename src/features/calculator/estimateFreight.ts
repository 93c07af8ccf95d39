import { Decimal, ONE, roundToCent, toDecimalString, ZERO } from './decimal';

/** Cubic centimeters per kilogram. */
export const DEFAULT_VOLUMETRIC_DIVISOR = 5000;

export interface FreightEstimateInput {
  pricePerKgUsd: string;
  actualWeightKg: string;
  dimensionsCm?: readonly [length: string, width: string, height: string];
  volumetricDivisor: number;
}

export interface FreightEstimate {
  chargeableWeightKg: string;
  weightBasis: 'actual' | 'volumetric';
  freightUsd: string;
}

export function estimateFreight(input: FreightEstimateInput): FreightEstimate {
  const volumeCm3 = input.dimensionsCm?.reduce((volume, side) => volume.times(side), ONE) ?? ZERO;
  const volumetricWeightKg = volumeCm3.div(input.volumetricDivisor);
  const isVolumetric = volumetricWeightKg.gt(input.actualWeightKg);
  const chargeableWeightKg = isVolumetric ? volumetricWeightKg : new Decimal(input.actualWeightKg);
  return {
    chargeableWeightKg: toDecimalString(chargeableWeightKg),
    weightBasis: isVolumetric ? 'volumetric' : 'actual',
    freightUsd: toDecimalString(roundToCent(chargeableWeightKg.times(input.pricePerKgUsd))),
  };
}
