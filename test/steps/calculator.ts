import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './controls';

/** The fields of acceptance check 1, by label. */
export const EXEMPT_ORDER = {
  Quantity: '10',
  'Unit price': '15',
  Freight: '20',
  Commission: '5',
  'Selling price per unit (optional)': '120',
};

/** A FOB of 500 USD with 50 USD of freight. */
export const SIMPLIFIED_ORDER = { Quantity: '50', 'Unit price': '10', Freight: '50' };

/** Opens a calculator from the Calculate tab's first page. */
export async function openCalculator(name: 'Exempt' | 'Simplified') {
  await pressButton(new RegExp(`^${name}`));
  await screen.findByText('Shipping and costs');
}

/** Replaces the text of each field and leaves it. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = screen.getByLabelText(label);
    await fireEvent.changeText(field, text);
    await fireEvent(field, 'blur');
  }
}

/** Replaces the text of a field that keeps the focus, which delays the breakdown. */
export async function typeWithoutBlur(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await fireEvent(field, 'focus');
  // fireEvent stops at the first handler, whereas a native focus event bubbles to the form.
  await fireEvent(screen.getByText('Shipping and costs'), 'focus');
  await fireEvent.changeText(field, text);
}
