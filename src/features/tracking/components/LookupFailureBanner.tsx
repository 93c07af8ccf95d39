import { useTranslation } from 'react-i18next';

import { toFailure } from '../../../api/Failure';
import { Banner } from '../../../components/Banner';
import { useLookupFailureMessage } from '../useLookupFailureMessage';
import { useOpenOnDhl } from '../useOpenOnDhl';

interface LookupFailureBannerProps {
  error: unknown;
  trackingNumber: string;
}

/** Explains why a new number was not saved. */
export function LookupFailureBanner({ error, trackingNumber }: LookupFailureBannerProps) {
  const { t } = useTranslation('tracking');
  const getFailureMessage = useLookupFailureMessage();
  const openOnDhl = useOpenOnDhl();
  const { code } = toFailure(error);

  if (code === 'shipment_not_found') {
    return (
      <Banner tone="negative" title={getFailureMessage(code)} message={t('form.notFoundHint')} />
    );
  }
  const openAction = { label: t('detail.openOnDhl'), onPress: () => openOnDhl(trackingNumber) };
  return (
    <Banner
      tone="negative"
      message={getFailureMessage(code)}
      action={code === 'network' ? undefined : openAction}
    />
  );
}
