import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import type { RefreshOutcome } from './refreshShipments';
import { useLookupFailureMessage } from './useLookupFailureMessage';

/** The symbols min and s are the same in both languages. No-break spaces keep it on one line. */
function formatWait(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const parts = [minutes > 0 && `${minutes}\u00a0min`, seconds > 0 && `${seconds}\u00a0s`];
  return parts.filter(Boolean).join('\u00a0');
}

/** Returns a function that reports a refresh that failed, was partial or was entirely throttled. */
export function useRefreshFeedback(): (outcomes: readonly RefreshOutcome[]) => void {
  const { t } = useTranslation('tracking');
  const showToast = useToast();
  const getFailureMessage = useLookupFailureMessage();
  return (outcomes) => {
    const failure = outcomes.find((outcome) => outcome.type === 'failed');
    const skippedCount = outcomes.filter((outcome) => outcome.type === 'skipped').length;
    if (failure) {
      showToast({ message: getFailureMessage(failure.code) });
    } else if (skippedCount > 0) {
      showToast({ message: t('refresh.skipped', { count: skippedCount }) });
    } else if (outcomes.length > 0 && outcomes.every((outcome) => outcome.type === 'throttled')) {
      const wait = formatWait(Math.min(...outcomes.map(({ waitSeconds }) => waitSeconds)));
      showToast({ message: t('refresh.throttled', { wait }) });
    }
  };
}
