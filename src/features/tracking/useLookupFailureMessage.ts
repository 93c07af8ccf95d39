import type { Failure } from '../../api/Failure';
import { useFailureMessage } from '../../i18n/useFailureMessage';

/** Returns the function that explains why a lookup failed. */
export function useLookupFailureMessage(): (code: Failure['code']) => string {
  const getFailureMessage = useFailureMessage();
  return (code) => {
    // The per-client limit on lookups lasts a day, so the general "wait a little" would mislead.
    const shownCode = code === 'rate_limited' ? 'tracking_quota_exceeded' : code;
    return getFailureMessage({ isFailure: true, code: shownCode, message: '' } satisfies Failure);
  };
}
