import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { useFailureToast } from '../../../../components/useFailureToast';
import { useFailureMessage } from '../../../../i18n/useFailureMessage';
import { useServices } from '../../../../services/ServicesContext';
import { isRejected, type PhotoList } from '../../usePhotoList';
import { RequestFailureBanner } from '../RequestFailureBanner';

/** Says why the picker or an upload failed, and what to do. */
export function PhotoProblems({ photoList }: { photoList: PhotoList }) {
  const { t } = useTranslation(['storefront', 'common']);
  const { device } = useServices();
  const showFailure = useFailureToast();
  const getFailureMessage = useFailureMessage();
  const { pickerProblem, failedPhoto, removePhoto, retryUploads } = photoList;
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
      {failedPhoto && isRejected(failedPhoto) ? (
        <Banner
          tone="negative"
          message={getFailureMessage(failedPhoto.error)}
          action={{ label: t('photos.remove'), onPress: () => removePhoto(failedPhoto.key) }}
        />
      ) : (
        <RequestFailureBanner error={failedPhoto?.error} onRetry={retryUploads} />
      )}
    </>
  );
}
