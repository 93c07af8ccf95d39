import { NEW_QUOTE_DRAFT_KEY } from '../features/calculator/draft/draftsSlice';
import { QuoteEditor } from '../features/quotes/components/editor/QuoteEditor';
import { createNewQuoteHandlers } from './quoteNavigation';
import type { PageProps } from './routes';

export function CalculatorPage({ navigation, route: { params } }: PageProps<'Calculator'>) {
  const { onSaved, ...handlers } = createNewQuoteHandlers(navigation);
  return (
    <QuoteEditor
      {...handlers}
      onSaved={params.closesOnSave ? () => navigation.goBack() : onSaved}
      draftKey={NEW_QUOTE_DRAFT_KEY}
      defaultRoute={params.route}
    />
  );
}
