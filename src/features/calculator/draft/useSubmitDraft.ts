import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { useToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import type { QuoteContent } from '../quoteInput';
import type { CalculatorRootState } from './createDraftSelectors';
import { useDraftEditor } from './DraftProvider';
import { useSubmission } from './SubmissionProvider';

/**
 * Returns a function that passes the content of the open draft to `onValid` and returns its result.
 * If the draft cannot be saved, that function shows the reason and returns null.
 */
export function useSubmitDraft(): (onValid: (content: QuoteContent) => unknown) => unknown {
  const { t } = useTranslation('calculator');
  const store = useStore<CalculatorRootState>();
  const { clock } = useServices();
  const showToast = useToast();
  const { selectDraft, selectParsedDraft, selectTerms, selectTotals } = useDraftEditor();
  const { setRejectedFields } = useSubmission();

  return (onValid) => {
    const state = store.getState();
    const { input, invalidFields } = selectParsedDraft(state);
    setRejectedFields(invalidFields);
    if (invalidFields.length > 0) {
      return null;
    }
    if (!input) {
      showToast({ message: t('rejected.noRate') });
      return null;
    }
    if (selectTotals(state)?.exceedsSimplifiedLimit) {
      showToast({ message: t('rejected.overLimit') });
      return null;
    }
    Keyboard.dismiss();
    const { supplier, notes } = selectDraft(state);
    const rateFetchedAt = selectTerms(state).rateFetchedAt ?? clock.now().toISOString();
    return onValid({ input, supplier: supplier.trim(), notes: notes.trim(), rateFetchedAt });
  };
}
