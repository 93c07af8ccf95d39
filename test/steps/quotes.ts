import { screen } from '@testing-library/react-native';

import type { Quote } from '../../src/features/quotes/quote';
import { listQuotes, saveQuotes } from '../../src/features/quotes/quoteRepository';
import { createFakeServices } from '../createFakeServices';
import { createTestDatabase } from '../createTestDatabase';
import { renderApp } from '../renderApp';
import { pressButton } from './controls';

/** Renders the app over a database that holds `quotes`. */
export async function renderWithQuotes(quotes: readonly Quote[], services = createFakeServices()) {
  const db = await createTestDatabase(services.database);
  await saveQuotes(db, quotes);
  return { ...(await renderApp(services)), readQuotes: () => listQuotes(db, { limit: 1000 }) };
}

/** Saves the open calculator and waits for the saved quote's page. */
export async function saveQuote() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

/** Opens the quote or scenario whose row matches `name`. */
export async function openQuote(name: RegExp) {
  await pressButton(name);
  await screen.findByText('Shipping and costs');
}

export async function openHistory() {
  await pressButton('Quote history');
}
