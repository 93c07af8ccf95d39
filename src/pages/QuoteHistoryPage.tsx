import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../components/Box';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { TextButton } from '../components/TextButton';
import { QuoteHistory } from '../features/quotes/components/history/QuoteHistory';
import { NoQuotesState } from '../features/quotes/components/NoQuotesState';
import { useListRecentQuotesQuery } from '../features/quotes/quotesApi';
import type { PageProps } from './routes';

export function QuoteHistoryPage({ navigation }: PageProps<'QuoteHistory'>) {
  const { t } = useTranslation('quotes');
  const isEmpty = useListRecentQuotesQuery().data?.length === 0;
  const openQuote = useCallback(
    (quoteId: string) => navigation.navigate('Quote', { quoteId }),
    [navigation],
  );
  const compareButton = (
    <Box paddingHorizontal="s">
      <TextButton
        label={t('savedQuote.compare')}
        onPress={() => navigation.navigate('ComparisonProducts')}
      />
    </Box>
  );

  return (
    <>
      <StackHeader title={t('history.title')} actions={!isEmpty && compareButton} />
      {isEmpty ? (
        <Screen>
          <NoQuotesState
            message={t('empty.message')}
            onStartCalculation={() => navigation.navigate('Calculator', { route: 'exempt' })}
          />
        </Screen>
      ) : (
        <QuoteHistory onOpenQuote={openQuote} />
      )}
    </>
  );
}
