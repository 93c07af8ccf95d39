import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { toFailure, type Failure } from '../api/Failure';
import type { AppContext } from './thunk';

/** The cache of repository and API reads. Each feature injects its own endpoints and tags. */
export const queryApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  // By default an invalidation waits for every pending request, so a slow server would delay lists.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** An operation that declares no argument makes an endpoint that takes none. */
type EndpointArgument<Argument> = unknown extends Argument ? void : Argument;

/** Adapts an operation that returns or throws to an endpoint's queryFn. */
export function createQueryFn<Result, Argument>(
  operation: (context: AppContext, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: EndpointArgument<Argument>,
    { extra }: BaseQueryApi,
  ): Promise<{ data: Result } | { error: Failure }> => {
    try {
      const result = await operation(extra as AppContext, argument as Argument);
      // RTK Query rejects undefined data, which an operation without a result returns.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };
}
