import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../../components/Banner';
import { FailureBanner } from '../../../../components/FailureBanner';
import { selectIsOnline } from '../../../../state/deviceStatusSlice';

/** Says why the store on screen may be out of date: the device is offline, or a refresh failed. */
export function ConnectionBanner(props: ComponentProps<typeof FailureBanner>) {
  const { t } = useTranslation('storefront');
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? (
    <FailureBanner {...props} />
  ) : (
    <Banner tone="warning" icon={WifiOff} message={t('offline')} />
  );
}
