import { createSlice, isAnyOf, isRejectedWithValue, type PayloadAction } from '@reduxjs/toolkit';

import { toFailure } from '../../api/Failure';
import type { Thunk } from '../../state/thunk';
import { findAccountEmail } from './accountRepository';
import { authApi } from './authApi';

interface Session {
  status: 'signedOut' | 'signedIn' | 'expired';
  /** Empty while signed out. */
  email: string;
  /** How many requests the server has rejected as unauthorized since the last sign-in. */
  rejectionCount: number;
  /**
   * A failed request to delete the account is unconfirmed, since only its response may have been
   * lost. A 401 then confirms the deletion, and a successful read of the store rules it out.
   */
  deletionStatus: 'none' | 'unconfirmed' | 'confirmed';
}

export interface SessionRootState {
  session: Session;
}

const initialState: Session = {
  status: 'signedOut',
  email: '',
  rejectionCount: 0,
  deletionStatus: 'none',
};
const { signIn, signOut, clearSession, deleteAccount } = authApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restoreSession(state, { payload }: PayloadAction<{ hasToken: boolean; email: string | null }>) {
      state.email = payload.email ?? '';
      if (payload.hasToken) state.status = 'signedIn';
      // The system's backup restores the database to a new phone, but not the token.
      else if (payload.email !== null) state.status = 'expired';
    },
    confirmAccountExists(state) {
      if (state.deletionStatus === 'unconfirmed') state.deletionStatus = 'none';
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(signIn.matchFulfilled, (_state, { meta }) => ({
        ...initialState,
        status: 'signedIn',
        email: meta.arg.originalArgs.email,
      }))
      .addMatcher(isAnyOf(signOut.matchFulfilled, clearSession.matchFulfilled), () => initialState)
      .addMatcher(deleteAccount.matchFulfilled, (state) => {
        state.deletionStatus = 'confirmed';
      })
      .addMatcher(deleteAccount.matchRejected, (state, { payload }) => {
        if (toFailure(payload).code !== 'unauthorized') state.deletionStatus = 'unconfirmed';
      })
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        if (state.status === 'signedOut' || toFailure(payload).code !== 'unauthorized') return;
        if (state.deletionStatus === 'none') {
          state.status = 'expired';
          state.rejectionCount += 1;
        } else {
          state.deletionStatus = 'confirmed';
        }
      }),
  selectors: {
    selectSession: (state) => state,
  },
});

export const { confirmAccountExists } = sessionSlice.actions;
export const { selectSession } = sessionSlice.selectors;

export function loadSession(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { services, db }) => {
    // An unreadable keychain costs a sign-in, and must not keep the rest of the app from starting.
    const token = await services.tokenStorage.read().catch(() => null);
    const email = await findAccountEmail(db);
    dispatch(sessionSlice.actions.restoreSession({ hasToken: token !== null, email }));
  };
}
