import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { StackHeader } from '../components/StackHeader';
import { compareSuppliers } from '../features/quotes/comparison/compareSuppliers';
import { MissingRateScreen } from '../features/quotes/components/comparison/MissingRateScreen';
import { ShareComparisonButton } from '../features/quotes/components/comparison/ShareComparisonButton';
import { SupplierComparison } from '../features/quotes/components/comparison/SupplierComparison';
import { UnavailableQuoteScreen } from '../features/quotes/components/UnavailableQuoteScreen';
import { selectCurrentTerms } from '../features/quotes/currentTerms';
import { useListQuotesByIdQuery } from '../features/quotes/quotesApi';
import type { PageProps } from './routes';

export function ComparisonPage({ navigation, route: { params } }: PageProps<'Comparison'>) {
  const { t } = useTranslation('quotes');
  const terms = useSelector(selectCurrentTerms);
  const query = useListQuotesByIdQuery(params.quoteIds);
  const comparison = terms && query.data && compareSuppliers(query.data, params.productName, terms);

  function renderBody() {
    if (comparison) return <SupplierComparison comparison={comparison} />;
    if (!terms) return <MissingRateScreen />;
    return <UnavailableQuoteScreen query={query} onBack={() => navigation.goBack()} />;
  }

  return (
    <>
      <StackHeader
        title={t('comparison.title')}
        actions={comparison && <ShareComparisonButton comparison={comparison} />}
      />
      {renderBody()}
    </>
  );
}
