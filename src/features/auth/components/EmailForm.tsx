import AtSign from 'lucide-react-native/icons/at-sign';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod/v3';

import { toFailure } from '../../../api/Failure';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { createFormResolver } from '../../../components/createFormResolver';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useExclusiveAction } from '../../../components/useExclusiveAction';
import { useLanguage } from '../../../i18n/useLanguage';
import { useRequestSignInCodeMutation } from '../authApi';
import { parseEmail } from '../parseEmail';
import { selectSession } from '../sessionSlice';
import { RESEND_DELAY_SECONDS } from '../signInCode';
import { SignInFailureBanner } from './SignInFailureBanner';
import { StepHeading } from './StepHeading';

export interface SentCode {
  email: string;
  resendDelaySeconds: number;
}

export function EmailForm({ onCodeSent }: { onCodeSent: (sentCode: SentCode) => void }) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const session = useSelector(selectSession);
  const [requestCode] = useRequestSignInCodeMutation();
  const [requestError, setRequestError] = useState<unknown>(null);
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { email: session.email },
    resolver: createFormResolver(
      z.object({
        email: z
          .string()
          .transform(parseEmail)
          .pipe(z.string({ message: t('email.invalid') })),
      }),
    ),
  });

  async function sendCode({ email }: { email: string }): Promise<void> {
    setRequestError(null);
    const { error } = await requestCode({ email, language });
    if (!error) return onCodeSent({ email, resendDelaySeconds: RESEND_DELAY_SECONDS });

    // So short a wait means that a code was just sent, before a timeout or a step back.
    const { code, retryAfterSeconds = Infinity } = toFailure(error);
    if (code === 'rate_limited' && retryAfterSeconds <= RESEND_DELAY_SECONDS) {
      return onCodeSent({ email, resendDelaySeconds: retryAfterSeconds });
    }
    setRequestError(error);
  }

  const { runAction: submitForm, isRunning } = useExclusiveAction(handleSubmit(sendCode));
  const heading = session.status === 'expired' ? 'expired' : 'email';

  return (
    <Screen>
      <Box gap="l" padding="s">
        <StepHeading
          icon={AtSign}
          title={t(`${heading}.title`)}
          message={t(`${heading}.message`)}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('email.label')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={session.email === ''}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        <SignInFailureBanner error={requestError} />
        <Button label={t('email.submit')} onPress={submitForm} isLoading={isRunning} />
        {heading === 'email' && <Text variant="caption">{t('email.privacy')}</Text>}
      </Box>
    </Screen>
  );
}
