import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import {
  EXEMPT_ORDER,
  fillFields,
  openCalculator,
  typeWithoutBlur,
} from '../../../../test/steps/calculator';
import { pressButton, pressSwitch } from '../../../../test/steps/controls';

async function openPreview() {
  const { services } = await renderApp();
  await openCalculator('Exempt');
  await fillFields({ ...EXEMPT_ORDER, 'Supplier (optional)': 'Yiwu Time' });
  await pressButton('Share summary');
  return services.share;
}

it('shares the cost without supplier or margin by default', async () => {
  const share = await openPreview();

  await pressButton('Share');

  expect(share.sharedTexts).toEqual([expect.stringContaining('*Total cost: S/ 612.50*')]);
  expect(share.sharedTexts[0]).not.toMatch(/Yiwu Time|48\.96|120\.00/);
});

it('shows a preview before anything is shared', async () => {
  const share = await openPreview();

  expect(screen.getByText('Total cost: S/ 612.50')).toBeOnTheScreen();
  expect(share.sharedTexts).toEqual([]);
});

it.each([
  ['Include supplier', 'Supplier: Yiwu Time'],
  ['Include selling price and margin', 'margin 48.96 %'],
])('shares more when "%s" is switched on', async (name, expectedText) => {
  const share = await openPreview();

  await pressSwitch(name);
  await pressButton('Share');

  expect(share.sharedTexts).toEqual([expect.stringContaining(expectedText)]);
});

it('shows an error in the preview when the share sheet fails', async () => {
  const share = await openPreview();
  jest.spyOn(share, 'shareText').mockRejectedValueOnce(new Error('no activity'));

  await pressButton('Share');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t share the summary/);
});

it('shares the last keystroke before the breakdown has rendered it', async () => {
  const { services } = await renderApp();
  await openCalculator('Exempt');
  await fillFields(EXEMPT_ORDER);
  await typeWithoutBlur('Freight', '30');
  await pressButton('Share summary');

  await pressButton('Share');

  expect(services.share.sharedTexts).toEqual([expect.stringContaining('*Total cost: S/ 647.50*')]);
});
