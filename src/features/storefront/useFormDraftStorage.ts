import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useToast } from '../../components/Toast';
import { useAppDispatch } from '../../state/thunk';
import { selectSession } from '../auth/sessionSlice';
import { EMPTY_DRAFT, readFormDraft, writeFormDraft, type FormDraft } from './formDraftRepository';

/** The stored draft of the form `key`, for the account that opened the form. */
export function useFormDraftStorage(key: string) {
  const { t } = useTranslation('calculator');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { email } = useSelector(selectSession);
  const [id] = useState({ email, key });
  const storedDraftRef = useRef(EMPTY_DRAFT);
  const isClosedRef = useRef(false);
  const hasReportedFailureRef = useRef(false);

  async function readDraft(): Promise<FormDraft> {
    // An unreadable draft must not keep the form from working.
    storedDraftRef.current = await dispatch((_dispatch, _getState, { db, services }) =>
      readFormDraft(db, id, services.clock.now()),
    ).catch(() => EMPTY_DRAFT);
    return storedDraftRef.current;
  }

  /** Never rejects: a failure is shown once, in a toast. */
  async function writeDraft(draft: FormDraft): Promise<void> {
    const previousDraft = storedDraftRef.current;
    if (isClosedRef.current || isEqual(draft, previousDraft)) return;
    storedDraftRef.current = draft;
    await dispatch((_dispatch, _getState, { db }) => writeFormDraft(db, id, draft)).catch(() => {
      storedDraftRef.current = previousDraft;
      if (!hasReportedFailureRef.current) showToast({ message: t('draft.writeFailed') });
      hasReportedFailureRef.current = true;
    });
  }

  /** Deletes the draft and ignores later writes, which the form makes as it unmounts. */
  function closeDraft(): void {
    void writeDraft(EMPTY_DRAFT);
    isClosedRef.current = true;
  }

  return { readDraft, writeDraft, closeDraft };
}
