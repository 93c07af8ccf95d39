import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '../i18n/useFailureMessage';
import { ErrorState } from './ErrorState';
import type { Action } from './useExclusiveAction';

/** The ErrorState for the error of a query. */
export function FailureState({ error, onRetry }: { error: unknown; onRetry: Action }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  return (
    <ErrorState title={t('loadFailed')} message={getFailureMessage(error)} onRetry={onRetry} />
  );
}
