import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { RateStatusBanner } from '../../exchange-rate/components/RateStatusBanner';
import { getDraftOrigin } from '../draft/draft';
import { useDraftEditor, useDraftValue } from '../draft/DraftProvider';
import { useDiscardDraft } from '../draft/useDiscardDraft';

/** Offers to discard a draft that was typed before this screen opened. */
function ResumedDraftBanner() {
  const { t } = useTranslation('calculator');
  const isEdited = useSelector(useDraftEditor().selectIsEdited);
  const origin = useDraftValue(getDraftOrigin);
  const discardAction = useDiscardDraft();
  const [isResumed, setIsResumed] = useState(isEdited);
  if (isResumed && !isEdited) {
    setIsResumed(false);
  }
  return (
    isResumed && (
      <Banner
        tone="info"
        icon={History}
        message={t(`draft.${origin}.resumed`)}
        action={discardAction}
      />
    )
  );
}

export function DraftBanners() {
  const followsCurrentRate = useDraftValue(getDraftOrigin) === 'new';
  return (
    <>
      {followsCurrentRate && <RateStatusBanner />}
      <ResumedDraftBanner />
    </>
  );
}
