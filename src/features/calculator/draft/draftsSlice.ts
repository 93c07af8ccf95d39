import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Thunk } from '../../../state/thunk';
import type { Draft } from './draft';
import { readDrafts, writeDrafts, type DraftsByKey } from './draftRepository';

/** The key of the new quote, which both calculators share. */
export const NEW_QUOTE_DRAFT_KEY = 'new';

/** The pause in typing after which changed drafts are written to SQLite. */
export const DRAFT_WRITE_DELAY_MS = 500;

export interface DraftsRootState {
  drafts: DraftsByKey;
}

const initialState: DraftsByKey = {};

/** Holds a draft from its first edit until it is saved or discarded. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDrafts: (_state, action: PayloadAction<DraftsByKey>) => action.payload,
    setDraft(state, action: PayloadAction<{ key: string; draft: Draft }>) {
      // Immer does not traverse a value that is already frozen.
      state[action.payload.key] = freeze(action.payload.draft);
    },
    discardDraft(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { setDraft, discardDraft } = draftsSlice.actions;

export function loadDrafts(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { db }) => {
    dispatch(draftsSlice.actions.setDrafts(await readDrafts(db)));
  };
}

export function persistDrafts(keys: readonly string[]): Thunk<Promise<void>, DraftsRootState> {
  return (_dispatch, getState, { db }) => writeDrafts(db, getState().drafts, keys);
}
