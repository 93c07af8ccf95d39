import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { RouteCards } from '../features/calculator/components/RouteCards';
import { RateStatusBanner } from '../features/exchange-rate/components/RateStatusBanner';
import { RateSummaryCard } from '../features/exchange-rate/components/RateSummaryCard';
import { refreshRate } from '../features/exchange-rate/rateThunks';
import { useAppDispatch } from '../state/thunk';
import type { PageProps } from './routes';

export function CalculateHomePage({ navigation }: PageProps<'CalculateHome'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <TabHeader title={t('tabs.calculate')} />
      <Screen onRefresh={() => dispatch(refreshRate())}>
        <RateStatusBanner />
        <RateSummaryCard onPress={() => navigation.navigate('Tabs', { screen: 'RateTab' })} />
        <RouteCards onSelect={(route) => navigation.navigate('Calculator', { route })} />
      </Screen>
    </>
  );
}
