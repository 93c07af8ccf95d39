import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectSession } from '../auth/sessionSlice';
import { applyPendingChanges, selectPendingChanges } from './pendingChangesSlice';
import { useGetStorefrontQuery } from './storefrontQueries';

/** `storefront` is null for an account without a store, and undefined until it is known. */
export function useStorefront() {
  const { status, email } = useSelector(selectSession);
  const pendingChanges = useSelector(selectPendingChanges);
  const { currentData, error, isFetching, refetch } = useGetStorefrontQuery(email, {
    skip: status === 'signedOut',
    refetchOnFocus: status === 'signedIn',
    refetchOnReconnect: status === 'signedIn',
  });
  const storefront = useMemo(
    () => currentData && applyPendingChanges(currentData, pendingChanges),
    [currentData, pendingChanges],
  );
  return { storefront, error: isFetching ? undefined : error, refetch };
}
