import { useTranslation } from 'react-i18next';

import { StackHeader } from '../components/StackHeader';
import { QuoteFamilyLoader } from '../features/quotes/components/QuoteFamilyLoader';
import { Scenarios } from '../features/quotes/components/scenarios/Scenarios';
import type { PageProps } from './routes';

export function ScenariosPage({ navigation, route: { params } }: PageProps<'Scenarios'>) {
  const { t } = useTranslation('quotes');
  return (
    <>
      <StackHeader title={t('scenarios.title')} />
      <QuoteFamilyLoader quoteId={params.quoteId} onBack={() => navigation.goBack()}>
        {(family) => (
          <Scenarios
            family={family}
            onOpenScenario={(quoteId) => navigation.navigate('Quote', { quoteId })}
          />
        )}
      </QuoteFamilyLoader>
    </>
  );
}
