import Package from 'lucide-react-native/icons/package';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { FailureState } from '../components/FailureState';
import { Screen } from '../components/Screen';
import { ListSkeleton } from '../components/Skeleton';
import { ShipmentDetail } from '../features/tracking/components/ShipmentDetail';
import { useGetShipmentQuery } from '../features/tracking/trackingApi';
import { openCalculatorFromPicker } from './quoteNavigation';
import type { PageProps } from './routes';

export function ShipmentDetailPage({ navigation, route }: PageProps<'ShipmentDetail'>) {
  const { t } = useTranslation(['tracking', 'common']);
  const { shipmentId } = route.params;
  const { currentData: saved, error, refetch } = useGetShipmentQuery(shipmentId);
  const closePage = () => navigation.goBack();

  if (saved) {
    return (
      <ShipmentDetail
        key={shipmentId}
        {...saved}
        onOpenQuote={(quoteId) => navigation.navigate('Quote', { quoteId }, { pop: true })}
        onStartCalculation={() => openCalculatorFromPicker(navigation)}
        onClose={closePage}
      />
    );
  }

  const missingState = (
    <EmptyState
      icons={[Package, PackageSearch]}
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
      action={{ label: t('common:back'), onPress: closePage }}
    />
  );
  const placeholder = saved === null ? missingState : <ListSkeleton />;
  return <Screen>{error ? <FailureState error={error} onRetry={refetch} /> : placeholder}</Screen>;
}
