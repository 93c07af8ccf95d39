import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectSession } from './sessionSlice';

/** Calls onRejection each time the server rejects a request because the session has ended. */
export function useSessionRejection(onRejection: () => void): void {
  const { rejectionCount } = useSelector(selectSession);
  const previousCountRef = useRef(rejectionCount);

  useEffect(() => {
    if (rejectionCount > previousCountRef.current) onRejection();
    previousCountRef.current = rejectionCount;
  }, [rejectionCount, onRejection]);
}
