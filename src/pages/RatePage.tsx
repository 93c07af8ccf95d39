import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { ConverterCard } from '../features/exchange-rate/components/ConverterCard';
import { RateChartCard } from '../features/exchange-rate/components/RateChartCard';
import { RateDetailCard } from '../features/exchange-rate/components/RateDetailCard';
import { RateStatusBanner } from '../features/exchange-rate/components/RateStatusBanner';
import { refreshRate } from '../features/exchange-rate/rateThunks';
import { AlertsCard } from '../features/rate-alerts/components/AlertsCard';
import { useAlertThresholds } from '../features/rate-alerts/useAlertThresholds';
import { useAppDispatch } from '../state/thunk';

export function RatePage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const thresholds = useAlertThresholds();
  return (
    <>
      <TabHeader title={t('tabs.rate')} />
      <Screen onRefresh={() => dispatch(refreshRate())}>
        <RateStatusBanner />
        <RateDetailCard />
        <RateChartCard thresholds={thresholds} />
        <AlertsCard />
        <ConverterCard />
      </Screen>
    </>
  );
}
