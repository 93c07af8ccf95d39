import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toFailure } from '../../../api/Failure';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useLanguage } from '../../../i18n/useLanguage';
import { useRequestSignInCodeMutation, useSignInMutation } from '../authApi';
import { applyCodeEdit, CODE_LENGTH, RESEND_DELAY_SECONDS } from '../signInCode';
import { CodeInput } from './CodeInput';
import type { SentCode } from './EmailForm';
import { ResendButton } from './ResendButton';
import { SignInFailureBanner } from './SignInFailureBanner';
import { StepHeading } from './StepHeading';

interface CodeFormProps extends SentCode {
  onSignedIn: () => void;
}

export function CodeForm({ email, resendDelaySeconds, onSignedIn }: CodeFormProps) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const showToast = useToast();
  const [digits, setDigits] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const [failure, setFailure] = useState<unknown>(null);
  const [signIn, { isLoading, isSuccess }] = useSignInMutation();
  const [requestCode] = useRequestSignInCodeMutation();
  // A code works once, and autofill can report it twice before the next render.
  const isSubmittedRef = useRef(false);
  const isCodeRejected = toFailure(failure).code === 'invalid_sign_in_code';

  // An effect runs after the pages below have rendered, so they never show the former account.
  useEffect(() => {
    if (isSuccess) onSignedIn();
  }, [isSuccess, onSignedIn]);

  async function submitCode(code: string): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    setFailure(null);
    const { error } = await signIn({ email, code });
    if (!error) return;
    isSubmittedRef.current = false;
    setFailure(error);
  }

  function changeText(text: string): void {
    const nextDigits = applyCodeEdit(digits, text);
    if (isSubmittedRef.current || nextDigits === digits) return;
    setDigits(nextDigits);
    setFailure(null);
    if (nextDigits.length === CODE_LENGTH) void submitCode(nextDigits);
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ email, language });
    setFailure(error);
    if (error) return;
    setDigits('');
    setResendCount(resendCount + 1);
    showToast({ message: t('code.resent') });
  }

  return (
    <Screen>
      <Box gap="l" padding="s">
        <StepHeading icon={Mail} title={t('code.title')} message={t('code.message', { email })} />
        <CodeInput digits={digits} hasError={isCodeRejected} onChangeText={changeText} />
        <SignInFailureBanner error={failure} />
        <Box flexDirection="row" alignItems="center" minHeight={24}>
          <ResendButton
            key={resendCount}
            delaySeconds={resendCount === 0 ? resendDelaySeconds : RESEND_DELAY_SECONDS}
            onResend={resendCode}
          />
        </Box>
        <Button
          label={t('signIn')}
          onPress={() => submitCode(digits)}
          isLoading={isLoading || isSuccess}
          // Submitting a rejected code again would spend another of its attempts.
          isDisabled={digits.length < CODE_LENGTH || isCodeRejected}
        />
        <Text variant="caption">{t('code.help')}</Text>
      </Box>
    </Screen>
  );
}
