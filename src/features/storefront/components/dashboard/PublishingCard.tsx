import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { useFailureMessage } from '../../../../i18n/useFailureMessage';
import type { Store } from '../../../../services/StorefrontApi';
import { useAppDispatch } from '../../../../state/thunk';
import { setStorePublished } from '../../pendingChangesSlice';
import { ToggleCard } from '../ToggleCard';
import { SuspensionBanner } from './SuspensionBanner';

interface FailedChange {
  published: boolean;
  error: unknown;
}

export function PublishingCard({ store }: { store: Store }) {
  const { t } = useTranslation('storefront');
  const dispatch = useAppDispatch();
  const getFailureMessage = useFailureMessage();
  const [failedChange, setFailedChange] = useState<FailedChange | null>(null);
  const { published, suspended, username, usernameLocked } = store;

  function changePublished(isOn: boolean): void {
    setFailedChange(null);
    dispatch(setStorePublished(store, isOn)).catch((error: unknown) =>
      setFailedChange({ published: isOn, error }),
    );
  }

  function getDescription(): string {
    if (published) return t(suspended ? 'publishing.awaitingRestoration' : 'publishing.published');
    return usernameLocked
      ? t('publishing.unpublished')
      : t('publishing.neverPublished', { username });
  }

  return (
    <>
      {suspended && <SuspensionBanner store={store} />}
      <ToggleCard
        label={t('publishing.label')}
        description={getDescription()}
        isOn={published}
        onChange={changePublished}
      />
      {/* The refresh after a timeout can show that the server applied the change. */}
      {failedChange && failedChange.published !== published && (
        <Banner
          tone="negative"
          message={t(published ? 'publishing.unpublishFailed' : 'publishing.publishFailed', {
            reason: getFailureMessage(failedChange.error),
          })}
        />
      )}
    </>
  );
}
