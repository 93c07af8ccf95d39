import { differenceInHours } from 'date-fns/differenceInHours';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useNow } from '../../../services/useNow';
import { selectIsOnline } from '../../../state/deviceStatusSlice';
import { useAppDispatch } from '../../../state/thunk';
import { selectCurrentRate, selectReceivedAt, selectRefreshStatus } from '../exchangeRateSlice';
import { isManualRate } from '../rateSnapshot';
import { refreshRate } from '../rateThunks';
import { ManualRateSheet } from './ManualRateSheet';

/** The server reads SUNAT every 30 minutes, so a rate that arrives this old means SUNAT is down. */
const STALE_AGE_HOURS = 2;

function StatusBanner({ onEnterRate }: { onEnterRate: () => void }) {
  const { t } = useTranslation(['exchangeRate', 'common']);
  const dispatch = useAppDispatch();
  const { formatAge } = useDateFormat();
  const now = useNow();
  const snapshot = useSelector(selectCurrentRate);
  const refreshStatus = useSelector(selectRefreshStatus);
  const receivedAt = useSelector(selectReceivedAt);
  const isOnline = useSelector(selectIsOnline);

  if (isOnline && refreshStatus === 'pending') return null;
  if (!snapshot) {
    return (
      <Banner
        tone="warning"
        icon={Pencil}
        title={t('manual.missingTitle')}
        message={t('manual.missingMessage')}
        action={{ label: t('manual.enter'), onPress: onEnterRate }}
      />
    );
  }
  if (isManualRate(snapshot)) {
    return (
      <Banner
        tone="warning"
        icon={Pencil}
        message={t('manual.inUse')}
        action={{ label: t('manual.edit'), onPress: onEnterRate }}
      />
    );
  }

  const age = formatAge(snapshot.fetchedAt, now);
  if (!isOnline) {
    return <Banner tone="warning" icon={WifiOff} message={t('banner.offline', { age })} />;
  }
  const isStaleOnServer =
    receivedAt !== null && differenceInHours(receivedAt, snapshot.fetchedAt) >= STALE_AGE_HOURS;
  if (refreshStatus === 'failed' || isStaleOnServer) {
    return (
      <Banner
        tone="warning"
        icon={Clock}
        message={t('banner.stale', { age })}
        action={{ label: t('common:retry'), onPress: () => dispatch(refreshRate()) }}
      />
    );
  }
  return null;
}

/** Says when the current rate is missing, manual or old. It renders nothing for a current one. */
export function RateStatusBanner() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <StatusBanner onEnterRate={() => setIsSheetOpen(true)} />
      <ManualRateSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
