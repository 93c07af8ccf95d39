import { useTranslation } from 'react-i18next';

import { toFailure } from '../../../api/Failure';
import { Banner } from '../../../components/Banner';
import { FailureBanner } from '../../../components/FailureBanner';

/** A FailureBanner that also says how long a rate limit lasts, which can be up to a day. */
export function SignInFailureBanner({ error }: { error: unknown }) {
  const { t } = useTranslation('auth');
  const { code, retryAfterSeconds } = toFailure(error);
  if (code !== 'rate_limited' || !retryAfterSeconds) return <FailureBanner error={error} />;

  const minutes = Math.ceil(retryAfterSeconds / 60);
  const message =
    minutes <= 60
      ? t('rateLimited.minutes', { minutes })
      : t('rateLimited.hours', { hours: Math.ceil(minutes / 60) });
  return <Banner tone="negative" message={message} />;
}
