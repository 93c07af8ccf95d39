import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { selectIsOnline } from '../../../state/deviceStatusSlice';
import type { Shipment } from '../shipment';
import { useLookupFailureMessage } from '../useLookupFailureMessage';

/** Says why the shipment is not current and how old its data is. It renders nothing for a current one. */
export function StaleBanner({ shipment, now }: { shipment: Shipment; now: Date }) {
  const { t } = useTranslation('tracking');
  const { formatAge } = useDateFormat();
  const getFailureMessage = useLookupFailureMessage();
  const isOnline = useSelector(selectIsOnline);
  const age = formatAge(shipment.lastCheckedAt, now);

  if (!isOnline) {
    return <Banner tone="warning" icon={WifiOff} message={t('refresh.offline', { age })} />;
  }
  if (shipment.staleReason === null) return null;
  return (
    <Banner
      tone="warning"
      title={t('refresh.stale', { age })}
      message={getFailureMessage(shipment.staleReason)}
    />
  );
}
