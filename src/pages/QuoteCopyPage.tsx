import { QuoteCopyEditor } from '../features/quotes/components/editor/QuoteCopyEditor';
import { QuoteFamilyLoader } from '../features/quotes/components/QuoteFamilyLoader';
import { createNewQuoteHandlers } from './quoteNavigation';
import type { PageProps } from './routes';

export function QuoteCopyPage({ navigation, route: { params } }: PageProps<'QuoteCopy'>) {
  return (
    <QuoteFamilyLoader quoteId={params.quoteId} onBack={() => navigation.goBack()}>
      {({ quote }) => (
        <QuoteCopyEditor {...createNewQuoteHandlers(navigation)} quote={quote} kind={params.kind} />
      )}
    </QuoteFamilyLoader>
  );
}
