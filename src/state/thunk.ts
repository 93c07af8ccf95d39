import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';

import type { Db } from '../database/schema';
import type { Services } from '../services/Services';

/** What thunks, queries and the background task operate on. */
export interface AppContext {
  services: Services;
  db: Db;
}

/** A state of never accepts a thunk that is typed on any slice. */
export type AppDispatch = ThunkDispatch<never, AppContext, UnknownAction>;

export type Thunk<Result = void, State = unknown> = (
  dispatch: AppDispatch,
  getState: () => State,
  context: AppContext,
) => Result;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
