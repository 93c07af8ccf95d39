import type { Page } from '@playwright/test';

import { calculator as englishText } from '../../src/i18n/en/calculator';
import { calculator as spanishText } from '../../src/i18n/es/calculator';

type FieldName = keyof typeof spanishText.fields;
type FieldTexts = Partial<Record<FieldName, string>>;

/** Together 380 USD, although each product is under the exempt limit. */
export const THREE_PRODUCTS: FieldTexts[] = [
  { productName: 'Reloj deportivo', quantity: '10', unitPrice: '15', salePricePen: '120' },
  { productName: 'Mochila urbana', quantity: '10', unitPrice: '13', salePricePen: '99' },
  { productName: 'Lámpara LED', quantity: '20', unitPrice: '5', salePricePen: '25' },
];

/** Operates either calculator in the browser, in either language. */
export class CalculatorScreen {
  readonly text: typeof spanishText;

  constructor(
    private readonly page: Page,
    language: 'es' | 'en' = 'en',
  ) {
    this.text = language === 'es' ? spanishText : englishText;
  }

  /** Opens a calculator from the Calculate tab's first page. */
  async open(route: 'exempt' | 'simplified') {
    await this.press(new RegExp(`^${this.text.routes[route]}`));
    await this.getField('freightUsd').waitFor();
  }

  getField(name: FieldName) {
    return this.page.getByRole('textbox', { name: this.text.fields[name] }).first();
  }

  async fill(texts: FieldTexts) {
    for (const [name, text] of Object.entries(texts)) {
      await this.getField(name as FieldName).fill(text);
      await this.getField(name as FieldName).blur();
    }
  }

  async fillProducts(products: FieldTexts[]) {
    for (const [index, product] of products.entries()) {
      if (index > 0) await this.press(this.text.items.add);
      await this.fill(product);
    }
  }

  async press(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async select(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }
}
