import { NEW_QUOTE_DRAFT_KEY } from '../features/calculator/draft/draftsSlice';
import { QuoteEditor } from '../features/quotes/components/editor/QuoteEditor';
import { createNewQuoteHandlers } from './quoteNavigation';
import type { PageProps } from './routes';

export function CalculatorPage({ navigation, route: { params } }: PageProps<'Calculator'>) {
  return (
    <QuoteEditor
      {...createNewQuoteHandlers(navigation)}
      draftKey={NEW_QUOTE_DRAFT_KEY}
      defaultRoute={params.route}
    />
  );
}
