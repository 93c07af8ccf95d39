import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../state/thunk';
import type { DraftsByKey } from './draftRepository';
import { DRAFT_WRITE_DELAY_MS, persistDrafts, type DraftsRootState } from './draftsSlice';

function listChangedKeys(previous: DraftsByKey, current: DraftsByKey): string[] {
  return Object.keys({ ...previous, ...current }).filter((key) => previous[key] !== current[key]);
}

/** Writes changed drafts to SQLite when typing pauses and when the app leaves the foreground. */
export function useDraftPersistence(): void {
  const { t } = useTranslation('calculator');
  const store = useStore<DraftsRootState>();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { appLifecycle } = useServices();

  useEffect(() => {
    let flushedDrafts = store.getState().drafts;
    let failedKeys: string[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushDrafts(): void {
      clearTimeout(timer);
      const { drafts } = store.getState();
      const isRetry = failedKeys.length > 0;
      const keys = [...new Set([...failedKeys, ...listChangedKeys(flushedDrafts, drafts)])];
      if (keys.length === 0) {
        return;
      }
      flushedDrafts = drafts;
      failedKeys = [];
      dispatch(persistDrafts(keys)).catch(() => {
        failedKeys.push(...keys);
        if (!isRetry) {
          showToast({ message: t('draft.writeFailed') });
        }
      });
    }

    const unsubscribeFromStore = store.subscribe(() => {
      if (store.getState().drafts !== flushedDrafts) {
        clearTimeout(timer);
        timer = setTimeout(flushDrafts, DRAFT_WRITE_DELAY_MS);
      }
    });
    const unsubscribeFromLifecycle = appLifecycle.subscribe(flushDrafts);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
      flushDrafts();
    };
  }, [store, dispatch, appLifecycle, showToast, t]);
}
