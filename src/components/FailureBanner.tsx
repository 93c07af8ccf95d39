import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '../i18n/useFailureMessage';
import { Banner } from './Banner';
import type { Action } from './useExclusiveAction';

interface FailureBannerProps {
  /** The error of a query or mutation. Nothing renders without one. */
  error: unknown;
  onRetry?: Action;
}

export function FailureBanner({ error, onRetry }: FailureBannerProps) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  if (!error) return null;
  return (
    <Banner
      tone="negative"
      message={getFailureMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
