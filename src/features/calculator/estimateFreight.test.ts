import { estimateFreight } from './estimateFreight';

const parcel = { pricePerKgUsd: '8', actualWeightKg: '3', volumetricDivisor: 5000 };

it('charges the actual weight when there are no dimensions', () => {
  expect(estimateFreight(parcel)).toEqual({
    chargeableWeightKg: '3',
    weightBasis: 'actual',
    freightUsd: '24',
  });
});

it('charges the actual weight of a dense parcel', () => {
  expect(estimateFreight({ ...parcel, dimensionsCm: ['10', '10', '10'] }).freightUsd).toBe('24');
});

it('charges the volumetric weight of a bulky parcel', () => {
  expect(estimateFreight({ ...parcel, dimensionsCm: ['40', '30', '20'] })).toEqual({
    chargeableWeightKg: '4.8',
    weightBasis: 'volumetric',
    freightUsd: '38.4',
  });
});

it('divides the volume by volumetricDivisor', () => {
  const estimate = estimateFreight({
    ...parcel,
    dimensionsCm: ['40', '30', '20'],
    volumetricDivisor: 6000,
  });

  expect(estimate.chargeableWeightKg).toBe('4');
});
