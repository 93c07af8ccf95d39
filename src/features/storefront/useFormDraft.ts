import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { DRAFT_WRITE_DELAY_MS } from '../calculator/draft/draftsSlice';
import { EMPTY_DRAFT, isDraftEmpty, type FormDraft } from './formDraftRepository';
import { useFormDraftStorage } from './useFormDraftStorage';
import type { PhotoList } from './usePhotoList';

/** The server deletes an unused upload after 24 hours. The last hour is left for saving the form. */
export const DRAFT_PHOTO_TTL_MS = 23 * 3_600_000;

interface FormDraftOptions<Values extends FieldValues> {
  key: string;
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>;
  photoList: PhotoList;
  /** The values of read-only fields. They replace edits made before the fields were locked. */
  lockedValues?: Partial<Values>;
}

export type FormDraftControls = ReturnType<typeof useFormDraft>;

/** Keeps a form's unsaved edits on the device, and restores them when the form `key` opens again. */
export function useFormDraft<Values extends FieldValues>({
  key,
  form: { getValues, reset, subscribe },
  photoList,
  lockedValues,
}: FormDraftOptions<Values>) {
  const { t } = useTranslation(['storefront', 'common']);
  const showToast = useToast();
  const { appLifecycle, clock } = useServices();
  const { readDraft, writeDraft, closeDraft } = useFormDraftStorage(key);
  const [initialValues] = useState(() => getValues());
  const [openedAt] = useState(() => clock.now().getTime());
  const [restoredDraft, setRestoredDraft] = useState(EMPTY_DRAFT);
  const idempotencyKeyRef = useRef<string>(undefined);

  function buildDraft(): FormDraft {
    const values = Object.fromEntries(
      Object.entries(getValues()).filter(([name, value]) => !isEqual(value, initialValues[name])),
    );
    const draft: FormDraft = { values };
    if (!isEqual(photoList.storedIds, photoList.initialIds)) {
      const expiresAt = restoredDraft.photos?.expiresAt ?? openedAt + DRAFT_PHOTO_TTL_MS;
      draft.photos = { ids: photoList.storedIds, expiresAt };
    }
    if (idempotencyKeyRef.current) draft.idempotencyKey = idempotencyKeyRef.current;
    return draft;
  }

  function applyDraft(draft: FormDraft): void {
    reset({ ...initialValues, ...draft.values, ...lockedValues }, { keepDefaultValues: true });
    photoList.resetPhotos(draft.photos?.ids);
    idempotencyKeyRef.current = draft.idempotencyKey;
    setRestoredDraft(draft);
  }

  /** Stores the draft with its key, so that a retry after a restart sends the same one. */
  async function persistIdempotencyKey(): Promise<string> {
    const idempotencyKey = idempotencyKeyRef.current ?? createUuid();
    idempotencyKeyRef.current = idempotencyKey;
    await writeDraft(buildDraft());
    return idempotencyKey;
  }

  function discardDraft(): void {
    const draft = buildDraft();
    applyDraft(EMPTY_DRAFT);
    showToast({
      message: t('draft.discarded'),
      action: {
        label: t('common:undo'),
        onPress: () => {
          applyDraft(draft);
          // The toast can outlive the form.
          void writeDraft(draft);
        },
      },
    });
  }

  const restoreDraft = useEffectEvent(() => {
    void readDraft().then((draft) => {
      if (!isDraftEmpty(draft)) applyDraft(draft);
    });
  });
  const flushDraft = useEffectEvent(() => void writeDraft(buildDraft()));

  useEffect(() => restoreDraft(), []);

  useEffect(() => flushDraft(), [photoList.photos]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(() => flushDraft(), DRAFT_WRITE_DELAY_MS);
      },
    });
    // The camera and the gallery send the app to the background, where Android can end it.
    const unsubscribeFromLifecycle = appLifecycle.subscribe(() => flushDraft());
    return () => {
      clearTimeout(timer);
      unsubscribeFromForm();
      unsubscribeFromLifecycle();
      flushDraft();
    };
  }, [appLifecycle, subscribe]);

  return {
    isRestored: !isDraftEmpty(restoredDraft),
    wasSubmitted: restoredDraft.idempotencyKey !== undefined,
    persistIdempotencyKey,
    discardDraft,
    closeDraft,
  };
}
