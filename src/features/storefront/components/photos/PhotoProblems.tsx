import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { useFailureToast } from '../../../../components/useFailureToast';
import { useServices } from '../../../../services/ServicesContext';
import type { PhotoList } from '../../usePhotoList';
import { RequestFailureBanner } from '../RequestFailureBanner';

/** Says why the picker or an upload failed, and what to do. */
export function PhotoProblems({ photoList }: { photoList: PhotoList }) {
  const { t } = useTranslation(['storefront', 'common']);
  const { device } = useServices();
  const showFailure = useFailureToast();
  const { pickerProblem, uploadError, retryUploads } = photoList;
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => device.openSettings().catch(showFailure),
  };

  return (
    <>
      {pickerProblem && (
        <Banner
          tone="warning"
          message={t(`photos.problems.${pickerProblem}`)}
          action={pickerProblem === 'permissionDenied' ? settingsAction : undefined}
        />
      )}
      <RequestFailureBanner error={uploadError} onRetry={retryUploads} />
    </>
  );
}
