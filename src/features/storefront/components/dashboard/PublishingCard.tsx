import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { FailureBanner } from '../../../../components/FailureBanner';
import type { Store } from '../../../../services/StorefrontApi';
import { useAppDispatch } from '../../../../state/thunk';
import { setStorePublished } from '../../pendingChangesSlice';
import { ToggleCard } from '../ToggleCard';

export function PublishingCard({ store }: { store: Store }) {
  const { t } = useTranslation('storefront');
  const dispatch = useAppDispatch();
  const [error, setError] = useState<unknown>(null);
  const { published, suspended, username, usernameLocked } = store;

  function changePublished(isOn: boolean): void {
    setError(null);
    dispatch(setStorePublished(store, isOn)).catch(setError);
  }

  function getDescription(): string {
    if (published) return t(suspended ? 'publishing.awaitingRestoration' : 'publishing.published');
    return usernameLocked
      ? t('publishing.unpublished')
      : t('publishing.neverPublished', { username });
  }

  return (
    <>
      {suspended && (
        <Banner tone="negative" title={t('suspended.title')} message={t('suspended.message')} />
      )}
      <ToggleCard
        label={t('publishing.label')}
        description={getDescription()}
        isOn={published}
        onChange={changePublished}
      />
      <FailureBanner error={error} />
    </>
  );
}
