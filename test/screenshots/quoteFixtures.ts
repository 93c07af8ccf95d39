import type { Quote } from '../../src/features/quotes/quote';
import { createQuoteDatabase, QuoteScreens } from '../browser/QuoteScreens';
import { test as base } from './fixtures';

export const test = base.extend<{
  openQuotes: (quotes: Quote[], width?: number) => Promise<QuoteScreens>;
}>({
  openQuotes: ({ app, page, language }, use) =>
    use(async (quotes, width) => {
      await app.open({ databasePath: await createQuoteDatabase(quotes), width });
      return new QuoteScreens(page, language);
    }),
});
