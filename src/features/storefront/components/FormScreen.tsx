import History from 'lucide-react-native/icons/history';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import type { Action } from '../../../components/useExclusiveAction';
import type { FormDraftControls } from '../useFormDraft';
import { isUploading, type PhotoList } from '../usePhotoList';
import { FormExitGuard, type FormExitGuardProps } from './FormExitGuard';
import { RequestFailureBanner } from './RequestFailureBanner';

interface FormScreenProps extends Omit<FormExitGuardProps, 'onDiscard'> {
  title: string;
  submitLabel: string;
  onSubmit: Action;
  isSaving: boolean;
  saveError: unknown;
  /** Shown above the submit button. */
  warning?: string;
  /** The form cannot be submitted until all of these are stored. */
  photoList: PhotoList;
  draft: FormDraftControls;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isSaving,
  saveError,
  warning,
  photoList,
  draft,
  hasChanges,
  isFinished,
  children,
}: FormScreenProps) {
  const { t } = useTranslation('storefront');
  const hasRunningUpload = photoList.photos.some(isUploading);
  const hasFailedUpload = photoList.failedPhoto !== undefined;

  useEffect(() => {
    if (isSaving) Keyboard.dismiss();
  }, [isSaving]);

  const footer = (
    <>
      {warning !== undefined && <Banner tone="warning" message={warning} />}
      <RequestFailureBanner error={saveError} />
      {hasFailedUpload && (
        <Text variant="caption" textAlign="center">
          {t('photos.blocksSaving')}
        </Text>
      )}
      <Button
        label={hasRunningUpload ? t('photos.uploading') : submitLabel}
        onPress={onSubmit}
        isLoading={isSaving || isFinished}
        isDisabled={hasRunningUpload || hasFailedUpload}
      />
    </>
  );

  return (
    <>
      <StackHeader title={title} />
      <Screen footer={footer}>
        {/* An edit made during the request would be lost when the form closes. */}
        <Box gap="m" style={{ pointerEvents: isSaving ? 'none' : 'auto' }}>
          {draft.isRestored && (
            <Banner
              tone="info"
              icon={History}
              message={t(draft.wasSubmitted ? 'draft.restoredAfterSubmit' : 'draft.restored')}
              action={{ label: t('draft.discard'), onPress: draft.discardDraft }}
            />
          )}
          {children}
        </Box>
      </Screen>
      <FormExitGuard
        hasChanges={hasChanges || photoList.hasChanges}
        isFinished={isFinished}
        onDiscard={draft.closeDraft}
      />
    </>
  );
}
