import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { fillFields, openCalculator } from '../../test/steps/calculator';
import { pressButton } from '../../test/steps/controls';

beforeEach(() => renderApp());

it("opens from the calculator's ad valorem card with the courier rate", async () => {
  await openCalculator('Simplified');

  await pressButton('Which one applies?');

  expect(await screen.findByText('Ad valorem by courier or post')).toBeOnTheScreen();
});

it('opens from Calculate home', async () => {
  await pressButton(/^Before you buy/);

  expect(await screen.findByText('The basics')).toBeOnTheScreen();
});

describe('opened from More', () => {
  beforeEach(async () => {
    await fireEvent.press(screen.getByRole('tab', { name: 'More' }));
    await pressButton('Import guide');
  });

  it('shows the review date', () => {
    expect(screen.getByText(/Reviewed on 9 January 2027/)).toBeOnTheScreen();
  });

  it('lists only the categories that match the search', async () => {
    await fillFields({ 'Search for a product or term': 'LABIAL' });

    expect(
      screen.getByRole('button', { name: 'Cosmetics, Needs a permit from DIGEMID' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Phones')).not.toBeOnTheScreen();
  });

  it('explains a customs term that matches the search', async () => {
    await fillFields({ 'Search for a product or term': 'cif' });

    expect(screen.getByRole('heading', { name: 'CIF value' })).toBeOnTheScreen();
  });

  it('says that an unlisted product may still need a permit', async () => {
    await fillFields({ 'Search for a product or term': 'bicycle' });

    expect(screen.getByText(/may still need a permit/)).toBeOnTheScreen();
  });

  it("shows the courier's rate before the product's own", async () => {
    await pressButton(/^Clothing/);

    const rates = screen.getAllByText(/^\d+ %$/).map((element) => element.props.children);
    expect(rates).toEqual(['4 %', '11 %']);
  });

  it('shows no duty for a prohibited category', async () => {
    await pressButton(/^Used car parts/);

    expect(screen.getByText('Import prohibited')).toBeOnTheScreen();
    expect(screen.queryByText('By courier')).not.toBeOnTheScreen();
  });

  it('explains importing without a RUC', async () => {
    await pressButton(/^Importing without a RUC/);

    expect(screen.getByText(/three imports a year/)).toBeOnTheScreen();
  });
});
