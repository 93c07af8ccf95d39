import type { Thunk } from '../../state/thunk';
import { discardDraft, setDraft, type DraftsRootState } from '../calculator/draft/draftsSlice';
import type { QuoteContent } from '../calculator/quoteInput';
import { COPY_KINDS, getCopyDraftKey } from './copyQuote';
import { findSaveRejection, type Quote, type SaveRejection } from './quote';
import { deleteQuote, listScenarios, restoreQuotes, saveQuotes } from './quoteRepository';
import { quotesApi } from './quotesApi';
import {
  createScenario,
  findFreeScenarioName,
  hasScenarioWithInput,
  MAX_SCENARIO_COUNT,
  type ScenarioIdentity,
} from './scenarios/scenario';

/** Resolves once the cache holds the family of `shownQuoteId` as it is after the write. */
export function writeQuotes(quotes: readonly Quote[], shownQuoteId: string): Thunk<Promise<void>> {
  return async (dispatch, _getState, { db }) => {
    await saveQuotes(db, quotes);
    dispatch(quotesApi.util.invalidateTags(['Quote']));
    await dispatch(quotesApi.endpoints.getQuoteFamily.initiate(shownQuoteId, { subscribe: false }));
  };
}

/**
 * Saves a scenario that no form has validated, or resolves to the reason why it cannot. It reads the
 * stored scenarios, since a second tap can arrive before the first one's result is rendered.
 */
export function addScenario(
  content: QuoteContent,
  identity: ScenarioIdentity,
): Thunk<Promise<SaveRejection | 'alreadyAdded' | 'scenarioLimit' | null>> {
  return async (dispatch, _getState, { db, services }) => {
    const scenarios = await listScenarios(db, identity.parentQuoteId);
    if (hasScenarioWithInput(scenarios, content.input)) return 'alreadyAdded';
    if (scenarios.length >= MAX_SCENARIO_COUNT) return 'scenarioLimit';
    const rejection = findSaveRejection(content.input);
    if (rejection) return rejection;

    const scenarioName = findFreeScenarioName(scenarios, 1, (number) =>
      number === 1 ? identity.scenarioName : `${identity.scenarioName} (${number})`,
    );
    const scenario = createScenario(content, { ...identity, scenarioName }, services.clock.now());
    await dispatch(writeQuotes([scenario], identity.parentQuoteId));
    return null;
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
      await restoreQuotes(db, deletedQuotes);
      for (const deletedDraft of deletedDrafts) dispatch(setDraft(deletedDraft));
      dispatch(quotesApi.util.invalidateTags(['Quote']));
    };
  };
}
