import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/renderApp';
import {
  EXEMPT_ORDER,
  fillFields,
  openCalculator,
  SIMPLIFIED_ORDER,
} from '../../../../../test/steps/calculator';
import { chooseOption, pressButton, pressSwitch } from '../../../../../test/steps/controls';

beforeEach(() => renderApp());

describe('exempt calculator', () => {
  beforeEach(() => openCalculator('Exempt'));

  it('shows on blur how an amount was read', async () => {
    await fillFields({ Freight: '1,250' });

    expect(screen.getByLabelText('Freight')).toHaveDisplayValue('1250.00');
  });

  it('shows no error while a field is being typed in', async () => {
    await fireEvent(screen.getByLabelText('Freight'), 'focus');

    await fireEvent.changeText(screen.getByLabelText('Freight'), '.');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('shows an error and no result for an amount in the other currency', async () => {
    await fillFields({ ...EXEMPT_ORDER, Freight: 'S/ 70' });

    expect(screen.getByRole('alert')).toHaveTextContent('This amount is in dollars, not soles.');
    expect(screen.queryByText('Total cost')).not.toBeOnTheScreen();
  });

  it('marks the blank required fields on Save', async () => {
    await pressButton('Save');

    expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
  });

  it('expands More options on Save when it hides an invalid field', async () => {
    await pressButton('More options');
    await fillFields({ ...EXEMPT_ORDER, 'Selling fee': '120' });
    await pressButton('More options');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a percentage from 0 to 100.');
  });

  it('converts a price typed in soles', async () => {
    await chooseOption('Prices in soles');

    await fillFields({ Quantity: '1', 'Unit price': '350' });

    expect(screen.getByText('US$ 100.00 of 200')).toBeOnTheScreen();
  });

  it('takes the commission as a percentage of FOB', async () => {
    await fillFields(EXEMPT_ORDER);

    await chooseOption('Commission as a percentage of FOB');

    expect(screen.getByText('US$ 177.50')).toBeOnTheScreen();
  });

  it('shows no total and no Save when origin charges take FOB over 200', async () => {
    await pressButton('More options');

    await fillFields({ Quantity: '1', 'Unit price': '189', 'Origin charges': '13.23' });

    expect(screen.getByText('US$ 202.23 of 200')).toBeOnTheScreen();
    expect(screen.queryByText('Total cost')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('explains a customs term', async () => {
    await pressButton('What is “FOB value”?');

    expect(screen.getByText(/It decides whether your order pays taxes/)).toBeOnTheScreen();
  });
});

describe('simplified calculator', () => {
  beforeEach(() => openCalculator('Simplified'));

  it('suggests the exempt route and shows no taxes at 200 USD', async () => {
    await fillFields({ Quantity: '1', 'Unit price': '200' });

    expect(screen.getByText('This order pays no taxes')).toBeOnTheScreen();
    expect(screen.queryByText('Customs taxes')).not.toBeOnTheScreen();
  });

  it('applies a custom ad valorem rate', async () => {
    await chooseOption('Other');

    await fillFields({ ...SIMPLIFIED_ORDER, 'Ad valorem rate': '20' });

    expect(screen.getByLabelText('Ad valorem 20 %: US$ 111.65')).toBeOnTheScreen();
  });

  it('replaces a declared insurance with the default percentage of FOB when uninsured', async () => {
    await chooseOption('Insurance in dollars');
    await fillFields({ ...SIMPLIFIED_ORDER, Insurance: '50' });
    await pressButton('More options');

    await pressSwitch('Uninsured shipment');

    expect(screen.getByLabelText('CIF value: US$ 557.50')).toBeOnTheScreen();
  });

  const FIELD_LABELS = [
    'Product name',
    'Supplier (optional)',
    'Insurance',
    'Other costs',
    ...Object.keys(EXEMPT_ORDER),
  ];

  /** FieldInput builds a new style array on each render, which identifies that render. */
  function getRenderTokens() {
    return FIELD_LABELS.map((label) => screen.getByLabelText(label).props.style);
  }

  it.each(['Product name', 'Unit price', 'Freight'])(
    'renders no other field on a keystroke in %s',
    async (label) => {
      await fillFields(SIMPLIFIED_ORDER);
      const tokensBefore = getRenderTokens();

      await fireEvent.changeText(screen.getByLabelText(label), '12');

      const tokensAfter = getRenderTokens();
      expect(
        FIELD_LABELS.filter((_label, index) => tokensAfter[index] !== tokensBefore[index]),
      ).toEqual([label]);
    },
  );
});
