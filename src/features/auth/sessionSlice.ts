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
}

export interface SessionRootState {
  session: Session;
}

const initialState: Session = { status: 'signedOut', email: '', rejectionCount: 0 };
const { signIn, signOut, deleteAccount } = authApi.endpoints;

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
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(signIn.matchFulfilled, (_state, { meta }) => ({
        status: 'signedIn',
        email: meta.arg.originalArgs.email,
        rejectionCount: 0,
      }))
      .addMatcher(isAnyOf(signOut.matchFulfilled, deleteAccount.matchFulfilled), () => initialState)
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        if (state.status === 'signedOut' || toFailure(payload).code !== 'unauthorized') return;
        state.status = 'expired';
        state.rejectionCount += 1;
      }),
  selectors: {
    selectSession: (state) => state,
  },
});

export const { selectSession } = sessionSlice.selectors;

export function loadSession(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { services, db }) => {
    // An unreadable keychain costs a sign-in, and must not keep the rest of the app from starting.
    const token = await services.tokenStorage.read().catch(() => null);
    const email = await findAccountEmail(db);
    dispatch(sessionSlice.actions.restoreSession({ hasToken: token !== null, email }));
  };
}
