import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import type { Action } from '../components/useExclusiveAction';

interface FatalErrorPageProps {
  cause: 'startupFailed' | 'crashed';
  onRetry: Action;
}

/** Replaces the whole app when it cannot start or render. */
export function FatalErrorPage({ cause, onRetry }: FatalErrorPageProps) {
  const { t } = useTranslation();
  return (
    <>
      <TabHeader title="Arribo" />
      <Screen>
        <ErrorState title={t(`${cause}.title`)} message={t(`${cause}.message`)} onRetry={onRetry} />
      </Screen>
    </>
  );
}
