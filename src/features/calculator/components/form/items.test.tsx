import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/renderApp';
import { fillFields, openCalculator } from '../../../../../test/steps/calculator';
import { chooseOption, pressButton } from '../../../../../test/steps/controls';

beforeEach(() => renderApp());

describe('several products', () => {
  beforeEach(async () => {
    await openCalculator('Exempt');
    await fillFields({ 'Product name': 'Lamp', Quantity: '3', 'Unit price': '25', Freight: '40' });
    await pressButton('Add product');
  });

  it('keeps the results while the added product is blank', () => {
    expect(screen.getByLabelText('Total cost: S/ 402.50')).toBeOnTheScreen();
  });

  it("shows each product's share of the cost", async () => {
    await fillFields({ Quantity: '5', 'Unit price': '5' });

    expect(screen.getByText('S/ 367.50')).toBeOnTheScreen();
    expect(screen.getByText('S/ 122.50')).toBeOnTheScreen();
  });

  it('says that the margin is partial when one product has no selling price', async () => {
    await fillFields({ Quantity: '5', 'Unit price': '5', 'Selling price': '49' });

    expect(screen.getByLabelText('Partial margin: 50.00 %')).toBeOnTheScreen();
  });

  it("shows a collapsed product's selling price", async () => {
    await fillFields({ Quantity: '5', 'Unit price': '5', 'Selling price': '49' });

    await pressButton('Collapse product');

    expect(screen.getByText('Sells at S/ 49.00')).toBeOnTheScreen();
  });

  it('expands an incomplete product on Save', async () => {
    await fillFields({ Quantity: '5' });
    await pressButton(/^Lamp/);

    await pressButton('Save');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
    expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
  });

  it('removes a product from the FOB value', async () => {
    await fillFields({ Quantity: '5', 'Unit price': '5' });
    await pressButton(/^Lamp/);

    await pressButton('Remove product');

    expect(screen.getByText('US$ 25.00 of 200')).toBeOnTheScreen();
  });

  it('restores a removed product on Undo', async () => {
    await fillFields({ Quantity: '5', 'Unit price': '5' });
    await pressButton('Remove product');

    await pressButton('Undo');

    expect(screen.getByText('US$ 100.00 of 200')).toBeOnTheScreen();
  });
});

describe('an order of eight products', () => {
  beforeEach(async () => {
    await openCalculator('Exempt');
    for (let number = 1; number <= 8; number += 1) {
      if (number > 1) await pressButton('Add product');
      await fillFields({ Quantity: '1', 'Unit price': '5' });
    }
  });

  it('hides the first rows of the form until they are requested', async () => {
    expect(screen.queryByRole('button', { name: /^Product 1/ })).not.toBeOnTheScreen();

    await pressButton('Show the 2 earlier products');

    expect(screen.getByRole('button', { name: /^Product 1/ })).toBeOnTheScreen();
  });

  it('shows the cost of every product on request', async () => {
    await pressButton('Show all 8');

    expect(screen.getAllByText('1 × S/ 17.50')).toHaveLength(8);
  });
});

describe('categories', () => {
  async function acceptPhoneSuggestion(calculator: 'Exempt' | 'Simplified') {
    await openCalculator(calculator);
    await fillFields({ 'Product name': 'Celular Redmi 13' });
    await pressButton('Phones? Check the restrictions');
  }

  it.each(['Exempt', 'Simplified'] as const)(
    'warns of the permit of an accepted suggestion in %s',
    async (calculator) => {
      await acceptPhoneSuggestion(calculator);

      expect(screen.getByText('Phones: you need a permit from MTC')).toBeOnTheScreen();
    },
  );

  it('drops an accepted suggestion when the name no longer suggests it', async () => {
    await acceptPhoneSuggestion('Exempt');

    await fillFields({ 'Product name': 'Funda de celular' });

    expect(screen.queryByText(/you need a permit/)).not.toBeOnTheScreen();
  });

  it('opens the category in the guide from its warning', async () => {
    await acceptPhoneSuggestion('Exempt');

    await pressButton('See the guide');

    expect(await screen.findByText('Up to 5 phones of approved models.')).toBeOnTheScreen();
  });

  it('keeps the ad valorem rate when a category with its own rate is picked', async () => {
    await openCalculator('Simplified');
    await pressButton('More options');
    await pressButton('Category, No category');

    await chooseOption('Clothing');

    expect(screen.getByRole('button', { name: 'Category, Clothing' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4 %' })).toBeChecked();
  });
});
