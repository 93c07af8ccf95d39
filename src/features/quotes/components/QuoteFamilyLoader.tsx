import type { ReactNode } from 'react';

import type { QuoteFamily } from '../quote';
import { useGetQuoteFamilyQuery } from '../quotesApi';
import { UnavailableQuoteScreen } from './UnavailableQuoteScreen';

interface QuoteFamilyLoaderProps {
  quoteId: string;
  onBack: () => void;
  children: (family: QuoteFamily) => ReactNode;
}

/** Fills a page with its loading, error or missing state until the quote is available. */
export function QuoteFamilyLoader({ quoteId, onBack, children }: QuoteFamilyLoaderProps) {
  const query = useGetQuoteFamilyQuery(quoteId);
  if (query.currentData) return children(query.currentData);
  return <UnavailableQuoteScreen query={query} onBack={onBack} />;
}
