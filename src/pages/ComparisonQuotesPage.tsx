import { useTranslation } from 'react-i18next';

import { StackHeader } from '../components/StackHeader';
import { QuoteChooser } from '../features/quotes/components/comparison/QuoteChooser';
import type { PageProps } from './routes';

export function ComparisonQuotesPage({ navigation, route }: PageProps<'ComparisonQuotes'>) {
  const { t } = useTranslation('quotes');
  const { productName, originQuoteId } = route.params;
  return (
    <>
      <StackHeader title={t('comparison.title')} />
      <QuoteChooser
        productName={productName}
        originQuoteId={originQuoteId}
        onCompare={(quoteIds) => navigation.navigate('Comparison', { productName, quoteIds })}
        onQuoteAnotherSupplier={(quoteId) =>
          navigation.navigate('QuoteCopy', { quoteId, kind: 'anotherSupplier' })
        }
      />
    </>
  );
}
