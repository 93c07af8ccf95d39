import type { Thunk } from '../../state/thunk';
import { discardDraft, setDraft, type DraftsRootState } from '../calculator/draft/draftsSlice';
import { COPY_KINDS, getCopyDraftKey } from './copyQuote';
import type { Quote } from './quote';
import { deleteQuote, saveQuotes } from './quoteRepository';
import { quotesApi } from './quotesApi';

/** Resolves once the cache holds the family of `shownQuoteId` as it is after the write. */
export function writeQuotes(quotes: readonly Quote[], shownQuoteId: string): Thunk<Promise<void>> {
  return async (dispatch, _getState, { db }) => {
    await saveQuotes(db, quotes);
    dispatch(quotesApi.util.invalidateTags(['Quote']));
    await dispatch(quotesApi.endpoints.getQuoteFamily.initiate(shownQuoteId, { subscribe: false }));
  };
}

function listDraftKeys({ id }: Quote): string[] {
  return [id, ...COPY_KINDS.map((kind) => getCopyDraftKey(kind, id))];
}

export type RestoreQuote = () => Promise<void>;

/** Deletes a quote with its scenarios and drafts. Resolves to null if it was already deleted. */
export function removeQuote(id: string): Thunk<Promise<RestoreQuote | null>, DraftsRootState> {
  return async (dispatch, getState, { db }) => {
    const deletedQuotes = await deleteQuote(db, id);
    if (deletedQuotes.length === 0) return null;
    const deletedDrafts = deletedQuotes.flatMap(listDraftKeys).flatMap((key) => {
      const draft = getState().drafts[key];
      return draft ? [{ key, draft }] : [];
    });
    for (const { key } of deletedDrafts) dispatch(discardDraft(key));
    dispatch(quotesApi.util.invalidateTags(['Quote']));

    return async () => {
      await dispatch(writeQuotes(deletedQuotes, id));
      for (const deletedDraft of deletedDrafts) dispatch(setDraft(deletedDraft));
    };
  };
}
