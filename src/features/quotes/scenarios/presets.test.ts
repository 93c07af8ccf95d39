import { buildExemptInput, buildQuoteInput } from '../../../../test/builders/quoteInput';
import { findSaveRejection } from '../quote';
import { applyPreset, listPresets } from './presets';

const [item] = buildExemptInput().items;

it.each([
  ['dollarUp', { rateUsed: '3.675' }],
  ['freightUp', { freightUsd: '24' }],
  ['salePriceDown', { items: [{ ...item, salePricePen: '108' }] }],
  ['doubleQuantity', { items: [{ ...item, quantity: 20 }] }],
])('%s changes only its own input', (presetId, expectedChanges) => {
  expect(applyPreset(buildExemptInput(), presetId)).toEqual(buildExemptInput(expectedChanges));
});

it('dollarUp scales paymentExchangeRate in proportion', () => {
  const input = applyPreset(buildExemptInput({ paymentExchangeRate: '3.6' }), 'dollarUp');

  expect(input.paymentExchangeRate).toBe('3.78');
});

it('omits the freight and price presets for an order without freight or a selling price', () => {
  expect(listPresets(buildQuoteInput())).toEqual(['dollarUp', 'doubleQuantity']);
});

it('rejects a preset that takes rateUsed out of its range', () => {
  const input = applyPreset(buildExemptInput({ rateUsed: '9.9' }), 'dollarUp');

  expect(findSaveRejection(input)).toBe('outOfRange');
});
