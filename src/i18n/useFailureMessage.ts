import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toFailure } from '../api/Failure';

/** Returns the one function that turns an error into text for the user. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation('failures');
  return useCallback(
    (error) => {
      const { code, photoFormat } = toFailure(error);
      if (photoFormat) return t('namedPhotoFormat', { photoFormat });
      // A newer server can send a code that this catalog lacks.
      return t([`codes.${code}`, 'codes.internal']);
    },
    [t],
  );
}
