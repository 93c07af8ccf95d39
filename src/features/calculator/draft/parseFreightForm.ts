import { parseQuantity } from '../../../lib/money';
import type { FreightEstimateInput } from '../estimateFreight';
import { isBlankText, parseField } from './fieldKinds';

export const FREIGHT_FIELD_KINDS = {
  pricePerKgUsd: 'USD',
  actualWeightKg: 'weight',
  lengthCm: 'length',
  widthCm: 'length',
  heightCm: 'length',
  volumetricDivisor: 'integer',
} as const;

export type FreightForm = Record<keyof typeof FREIGHT_FIELD_KINDS, string>;

/** Returns null unless the price, weight and divisor are valid, with all dimensions or none. */
export function parseFreightForm(form: FreightForm): FreightEstimateInput | null {
  const parseValue = (name: keyof FreightForm) => parseField(FREIGHT_FIELD_KINDS[name], form[name]);
  const pricePerKgUsd = parseValue('pricePerKgUsd');
  const actualWeightKg = parseValue('actualWeightKg');
  const volumetricDivisor = parseQuantity(form.volumetricDivisor);
  if (!pricePerKgUsd || !actualWeightKg || !volumetricDivisor) {
    return null;
  }
  const input = { pricePerKgUsd, actualWeightKg, volumetricDivisor };
  if ([form.lengthCm, form.widthCm, form.heightCm].every(isBlankText)) {
    return input;
  }
  const [length, width, height] = (['lengthCm', 'widthCm', 'heightCm'] as const).map(parseValue);
  return length && width && height ? { ...input, dimensionsCm: [length, width, height] } : null;
}
