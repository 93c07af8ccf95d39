import { useTranslation } from 'react-i18next';

import { StackHeader } from '../components/StackHeader';
import { ProductChooser } from '../features/quotes/components/comparison/ProductChooser';
import type { PageProps } from './routes';

export function ComparisonProductsPage({ navigation }: PageProps<'ComparisonProducts'>) {
  const { t } = useTranslation('quotes');
  return (
    <>
      <StackHeader title={t('comparison.title')} />
      <ProductChooser
        onSelect={(productName) => navigation.navigate('ComparisonQuotes', { productName })}
        onStartCalculation={() => navigation.navigate('Calculator', { route: 'exempt' })}
      />
    </>
  );
}
