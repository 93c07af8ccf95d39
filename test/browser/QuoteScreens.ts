import type { Page } from '@playwright/test';

import type { Quote } from '../../src/features/quotes/quote';
import { saveQuotes } from '../../src/features/quotes/quoteRepository';
import { quotes as englishText } from '../../src/i18n/en/quotes';
import { quotes as spanishText } from '../../src/i18n/es/quotes';
import { createDatabaseFile } from './createDatabaseFile';

const SWIPE_DISTANCE = 160;

export function createQuoteDatabase(quotes: readonly Quote[]) {
  return createDatabaseFile((db) => saveQuotes(db, quotes));
}

/** Operates the quote screens in the browser, in either language. */
export class QuoteScreens {
  readonly text: typeof englishText;

  constructor(
    readonly page: Page,
    language: 'es' | 'en' = 'en',
  ) {
    this.text = language === 'es' ? spanishText : englishText;
  }

  /** Returns the first button whose name starts with `namePrefix`. */
  getButton(namePrefix: string) {
    const name = new RegExp(`^${RegExp.escape(namePrefix)}`);
    return this.page.getByRole('button', { name }).first();
  }

  async press(...namePrefixes: string[]) {
    for (const namePrefix of namePrefixes) await this.getButton(namePrefix).click();
  }

  getCompareButton(quoteCount: number) {
    return this.getButton(
      this.text.comparison.compareSelected.replace('{{quoteCount}}', `${quoteCount}`),
    );
  }

  getSearchField() {
    return this.page.getByRole('textbox', { name: this.text.search });
  }

  async goBack() {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).last().click();
  }

  async swipeLeft(namePrefix: string) {
    const row = this.getButton(namePrefix);
    await row.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await row.boundingBox();
    const start = { x: x + width - 20, y: y + height / 2 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(start.x - SWIPE_DISTANCE, start.y, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Presses the action that `swipeLeft` revealed. Each closed row has a covered one. */
  async pressRevealedDelete(namePrefix: string) {
    const row = this.getButton(namePrefix);
    // Waits for the end of the row's animation.
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.click(x + width + 20, y + height / 2);
  }
}
