import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useFailureMessage } from '../../i18n/useFailureMessage';
import { useAppDispatch } from '../../state/thunk';
import { getQuoteKind, type Quote } from './quote';
import { removeQuote, type RestoreQuote } from './quoteThunks';

/** Returns a function that deletes a quote, offers Undo, and resolves to whether it succeeded. */
export function useDeleteQuote(): (quote: Pick<Quote, 'id' | 'scenarioName'>) => Promise<boolean> {
  const { t } = useTranslation(['quotes', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getFailureMessage = useFailureMessage();

  /** `restoreQuote` holds the only copy of the quote, so a failure offers it again. */
  async function undoDeletion(restoreQuote: RestoreQuote): Promise<void> {
    try {
      await restoreQuote();
    } catch (error) {
      showToast({
        message: getFailureMessage(error),
        action: { label: t('common:retry'), onPress: () => undoDeletion(restoreQuote) },
      });
    }
  }

  return async (quote) => {
    try {
      const restoreQuote = await dispatch(removeQuote(quote.id));
      // A repeated tap must not replace the first one's Undo.
      if (!restoreQuote) return false;
      showToast({
        message: t(`deleted.${getQuoteKind(quote)}`),
        action: { label: t('common:undo'), onPress: () => undoDeletion(restoreQuote) },
      });
      return true;
    } catch (error) {
      showToast({ message: getFailureMessage(error) });
      return false;
    }
  };
}
