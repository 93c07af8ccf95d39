import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { RouteCards } from '../features/calculator/components/RouteCards';
import { RateStatusBanner } from '../features/exchange-rate/components/RateStatusBanner';
import { RateSummaryCard } from '../features/exchange-rate/components/RateSummaryCard';
import { refreshRate } from '../features/exchange-rate/rateThunks';
import { RecentQuotes } from '../features/quotes/components/RecentQuotes';
import { useAppDispatch } from '../state/thunk';
import type { PageProps } from './routes';

export function CalculateHomePage({ navigation }: PageProps<'CalculateHome'>) {
  const { t } = useTranslation(['common', 'quotes', 'importGuide']);
  const dispatch = useAppDispatch();
  const openHistory = () => navigation.navigate('QuoteHistory');
  return (
    <>
      <TabHeader
        title={t('tabs.calculate')}
        actions={
          <IconButton icon={History} label={t('quotes:history.open')} onPress={openHistory} />
        }
      />
      <Screen onRefresh={() => dispatch(refreshRate())}>
        <RateStatusBanner />
        <RateSummaryCard onPress={() => navigation.navigate('Tabs', { screen: 'RateTab' })} />
        <RouteCards onSelect={(route) => navigation.navigate('Calculator', { route })} />
        <RecentQuotes
          onOpenQuote={(quoteId) => navigation.navigate('Quote', { quoteId })}
          onShowAll={openHistory}
        />
        <ListCard>
          <ListRow
            icon={BookOpen}
            tone="info"
            title={t('importGuide:shortcut.title')}
            subtitle={t('importGuide:shortcut.summary')}
            onPress={() => navigation.navigate('ImportGuide')}
          />
        </ListCard>
      </Screen>
    </>
  );
}
