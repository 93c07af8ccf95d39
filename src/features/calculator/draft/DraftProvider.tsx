import { createContext, use, useMemo, type ReactNode } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { selectSettings } from '../../settings/settingsSlice';
import type { QuoteContent } from '../quoteInput';
import type { QuoteRoute, QuoteTotals } from '../quoteResult';
import { createBlankDraft, createDraftFromContent } from './createDraft';
import { createDraftSelectors, type CalculatorRootState } from './createDraftSelectors';
import type { Draft, DraftItem } from './draft';
import { setDraft } from './draftsSlice';
import { changeItem, getItem } from './editDraft';

/** The selectors and actions of the open draft. Editing the draft never changes this object. */
interface DraftEditor extends ReturnType<typeof createDraftSelectors> {
  draftKey: string;
  route: QuoteRoute;
  getDraft: () => Draft;
  changeDraft: (changes: Partial<Draft>) => void;
}

const DraftEditorContext = createContext<DraftEditor | null>(null);

export function useDraftEditor(): DraftEditor {
  const editor = use(DraftEditorContext);
  if (!editor) {
    throw new Error('useDraftEditor: no DraftProvider above this component');
  }
  return editor;
}

/** Subscribes to one value of the open draft. */
export function useDraftValue<Value>(getValue: (draft: Draft) => Value): Value {
  const { selectDraft } = useDraftEditor();
  return useSelector((state: CalculatorRootState) => getValue(selectDraft(state)), shallowEqual);
}

/** Subscribes to one value of the open draft's totals. It is undefined while there is no result. */
export function useTotalsValue<Value>(getValue: (totals: QuoteTotals) => Value): Value | undefined {
  const { selectTotals } = useDraftEditor();
  return useSelector((state: CalculatorRootState) => {
    const totals = selectTotals(state);
    return totals ? getValue(totals) : undefined;
  }, shallowEqual);
}

/** Subscribes to one field of an item, and returns it with its setter. */
export function useItemField<Name extends keyof DraftItem>(itemId: number, name: Name) {
  const { getDraft, changeDraft } = useDraftEditor();
  const value = useDraftValue((draft) => getItem(draft, itemId)[name]);
  const setValue = (nextValue: DraftItem[Name]) =>
    changeDraft(changeItem(getDraft(), itemId, { [name]: nextValue }));
  return [value, setValue] as const;
}

export interface DraftProviderProps {
  /** NEW_QUOTE_DRAFT_KEY, or a key derived from the saved quote that is edited or copied. */
  draftKey: string;
  /**
   * What the calculator shows unless there is an unsaved draft under `draftKey`. It keeps its rate,
   * tax rates and regime. Without it the calculator starts blank, at the current rate and settings.
   */
  initialContent?: QuoteContent;
  /** Makes `initialContent` the start of a new quote, which follows the current rate and settings. */
  isCopy?: boolean;
  /** The calculator to show. The route of the result is decided by `calculateQuote` alone. */
  route: QuoteRoute;
}

export function DraftProvider({
  draftKey,
  initialContent,
  isCopy,
  route,
  children,
}: DraftProviderProps & { children: ReactNode }) {
  const store = useStore<CalculatorRootState>();
  const settings = useSelector(selectSettings);

  const editor = useMemo((): DraftEditor => {
    const initialDraft = initialContent
      ? { ...createDraftFromContent(initialContent), ...(isCopy && { storedTerms: null }) }
      : createBlankDraft(settings);
    const selectors = createDraftSelectors({ draftKey, initialDraft, route });
    const getDraft = () => selectors.selectDraft(store.getState());
    function changeDraft(changes: Partial<Draft>): void {
      const draft = { ...getDraft(), ...changes };
      if (!shallowEqual(draft, getDraft())) {
        store.dispatch(setDraft({ key: draftKey, draft }));
      }
    }
    return { ...selectors, draftKey, route, getDraft, changeDraft };
  }, [store, settings, draftKey, initialContent, isCopy, route]);

  return <DraftEditorContext value={editor}>{children}</DraftEditorContext>;
}
