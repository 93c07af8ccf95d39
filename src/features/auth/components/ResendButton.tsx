import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { NumericText } from '../../../components/NumericText';
import { TextButton } from '../../../components/TextButton';
import { useExclusiveAction, type Action } from '../../../components/useExclusiveAction';
import { useCountdown } from '../useCountdown';

/** "0:42" */
function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface ResendButtonProps {
  delaySeconds: number;
  onResend: Action;
}

/** A countdown that turns into the button that requests another code. */
export function ResendButton({ delaySeconds, onResend }: ResendButtonProps) {
  const { t } = useTranslation('auth');
  const remainingSeconds = useCountdown(delaySeconds);
  const { runAction, isRunning } = useExclusiveAction(onResend);

  if (remainingSeconds === 0 && !isRunning) {
    return <TextButton icon={RefreshCw} label={t('code.resend')} onPress={runAction} />;
  }
  return (
    <NumericText variant="caption" flexShrink={1}>
      {isRunning
        ? t('code.resending')
        : t('code.resendIn', { time: formatCountdown(remainingSeconds) })}
    </NumericText>
  );
}
