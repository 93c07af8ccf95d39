import { useCallback } from 'react';

import { useFailureMessage } from '../i18n/useFailureMessage';
import { useToast } from './Toast';

/** Returns a function that reports the error of an action that has no form to show it in. */
export function useFailureToast(): (error: unknown) => void {
  const showToast = useToast();
  const getFailureMessage = useFailureMessage();
  return useCallback(
    (error) => showToast({ message: getFailureMessage(error) }),
    [showToast, getFailureMessage],
  );
}
