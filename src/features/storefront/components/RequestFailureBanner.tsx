import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { toFailure } from '../../../api/Failure';
import { Banner } from '../../../components/Banner';
import { FailureBanner } from '../../../components/FailureBanner';
import { selectSession } from '../../auth/sessionSlice';

/** A FailureBanner that stops asking for a sign-in once the user has signed in again. */
export function RequestFailureBanner({ error, onRetry }: ComponentProps<typeof FailureBanner>) {
  const { t } = useTranslation(['storefront', 'common']);
  const { status } = useSelector(selectSession);
  const hasSignedInAgain = toFailure(error).code === 'unauthorized' && status === 'signedIn';
  if (!hasSignedInAgain) return <FailureBanner error={error} onRetry={onRetry} />;

  return (
    <Banner
      tone="info"
      message={t('signedInAgain')}
      action={onRetry && { label: t('common:retry'), onPress: onRetry }}
    />
  );
}
