import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/createFakeServices';
import { createRateRecord } from '../../test/fakes/FakeRateSource';
import { renderApp } from '../../test/renderApp';
import { openTab, typeInField } from '../../test/steps/controls';

async function renderRatePage() {
  const services = createFakeServices();
  services.clock.setTime('2027-01-09T15:00:00Z');
  services.rateSource.history = [createRateRecord(3.535, new Date('2027-01-08T15:00:00Z'))];
  await renderApp(services);
  await openTab('Rate');
  await screen.findByText('SUNAT · 9 January');
}

it('shows the sell rate, the buy rate and the daily change', async () => {
  await renderRatePage();

  expect(screen.getByText('S/ 3.500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Buy: S/ 3.490')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down 0.99 % since 8 January')).toBeOnTheScreen();
});

it('says how few days the chart has', async () => {
  await renderRatePage();

  expect(screen.getByText(/^There are 2 days of history/)).toBeOnTheScreen();
});

it("shows a day's rate under the finger", async () => {
  await renderRatePage();
  const chart = screen.getByLabelText('Sell rate, from 3.500 to 3.535');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 20 } });

  expect(screen.getByText('8 Jan · S/ 3.535', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('steps through the days with a screen reader', async () => {
  await renderRatePage();
  const chart = screen.getByRole('adjustable');

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '8 Jan · S/ 3.535' });
});

it.each([
  { typedLabel: 'Dollars', text: '1,250', convertedLabel: 'Soles', expected: '4,375.00' },
  { typedLabel: 'Soles', text: 'S/. 700', convertedLabel: 'Dollars', expected: '200.00' },
])(
  'converts $text from $typedLabel to $convertedLabel',
  async ({ typedLabel, text, convertedLabel, expected }) => {
    await renderRatePage();

    await typeInField(typedLabel, text);

    expect(screen.getByLabelText(convertedLabel)).toHaveDisplayValue(expected);
  },
);

it('gives no conversion for an amount pasted in the other currency', async () => {
  await renderRatePage();

  await typeInField('Dollars', 'S/ 50');
  await fireEvent(screen.getByLabelText('Dollars'), 'blur');

  expect(screen.getByText('That amount is in the other currency.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Soles')).toHaveDisplayValue('');
});
