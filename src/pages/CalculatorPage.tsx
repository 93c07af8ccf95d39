import { NEW_QUOTE_DRAFT_KEY } from '../features/calculator/draft/draftsSlice';
import { QuoteEditor } from '../features/quotes/components/editor/QuoteEditor';
import { createNewQuoteHandlers, createPickerQuoteHandlers } from './quoteNavigation';
import type { PageProps } from './routes';

export function CalculatorPage({ navigation, route: { params } }: PageProps<'Calculator'>) {
  const handlers = params.closesOnSave
    ? createPickerQuoteHandlers(navigation)
    : createNewQuoteHandlers(navigation);
  return <QuoteEditor {...handlers} draftKey={NEW_QUOTE_DRAFT_KEY} defaultRoute={params.route} />;
}
