import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { EXEMPT_ORDER, fillFields, openCalculator } from '../steps/calculator';
import { deleteRow, pressButton } from '../steps/controls';
import { goBack } from '../steps/navigation';
import { openHistory, saveQuote } from '../steps/quotes';

it('acceptance check 5: deleting the saved quote returns the history to its empty state', async () => {
  const { services } = await renderApp();
  await openCalculator('Exempt');
  await fillFields({ 'Product name': 'Watch', ...EXEMPT_ORDER });
  await saveQuote();
  await goBack();
  await openHistory();

  await deleteRow(/^Watch, S\/ 612\.50, Exempt, 48\.96 %/);

  expect(await screen.findByText('No saved quotes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start a calculation' })).toBeOnTheScreen();
  expect(await services.database.countRows('quotes')).toBe(0);
});

it('acceptance check 7: comparing two suppliers of one product highlights the cheaper one', async () => {
  await renderApp();
  for (const [supplier, unitPrice] of Object.entries({ 'Yiwu Time': '15', 'Canton Tech': '17' })) {
    await openCalculator('Exempt');
    await fillFields({
      ...EXEMPT_ORDER,
      'Product name': 'Watch',
      'Supplier (optional)': supplier,
      'Unit price': unitPrice,
    });
    await saveQuote();
    await goBack();
  }
  await openHistory();

  await pressButton('Compare');
  await pressButton('Watch, 2 quotes');
  await pressButton('Compare 2 quotes');

  expect(await screen.findByLabelText('Lowest cost: Yiwu Time')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /, Lowest cost$/ })).toHaveTextContent('Yiwu Time');
  expect(screen.getByLabelText('Yiwu Time, Unit cost S/: 61.25')).toBeOnTheScreen();
  expect(screen.getByLabelText('Canton Tech, Unit cost S/: 68.25')).toBeOnTheScreen();
  expect(screen.getByText('You save S/ 7.00 per unit against Canton Tech')).toBeOnTheScreen();
});
