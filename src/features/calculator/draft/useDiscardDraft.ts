import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/Toast';
import type { LabeledAction } from '../../../components/useExclusiveAction';
import { useAppDispatch } from '../../../state/thunk';
import { getDraftOrigin } from './draft';
import { useDraftEditor, useDraftValue } from './DraftProvider';
import { discardDraft, setDraft } from './draftsSlice';
import { useSubmission } from './SubmissionProvider';

/** Returns the action that discards the open draft and offers Undo. */
export function useDiscardDraft(): LabeledAction {
  const { t } = useTranslation(['calculator', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { draftKey, getDraft } = useDraftEditor();
  const { setRejectedFields } = useSubmission();
  const origin = useDraftValue(getDraftOrigin);

  function discardWithUndo(): void {
    const draft = getDraft();
    dispatch(discardDraft(draftKey));
    setRejectedFields([]);
    showToast({
      message: t(`draft.${origin}.discarded`),
      action: {
        label: t('common:undo'),
        onPress: () => dispatch(setDraft({ key: draftKey, draft })),
      },
    });
  }

  return { label: t(`draft.${origin}.discard`), onPress: discardWithUndo };
}
