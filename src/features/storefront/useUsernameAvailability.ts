import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';

import { useGetUsernameAvailabilityQuery } from './storefrontQueries';

const DEBOUNCE_MS = 350;

/** Checks username once typing pauses. A failed check has no result: saving checks it again. */
export function useUsernameAvailability(username: string | null) {
  const [debouncedUsername, setDebouncedUsername] = useState(username);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedUsername(username), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [username]);

  const isTyping = username !== debouncedUsername;
  const { currentData, isFetching } = useGetUsernameAvailabilityQuery(
    username === null || isTyping ? skipToken : username,
  );
  return { availability: currentData, isChecking: username !== null && (isTyping || isFetching) };
}
