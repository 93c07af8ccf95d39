import { useEffect, useReducer } from 'react';

import { useServices } from './ServicesContext';

const TICK_INTERVAL_MS = 60_000;

/** Returns the clock's time, and renders the component again every minute. */
export function useNow(): Date {
  const { clock, appLifecycle } = useServices();
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(rerender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  // Timers do not run in the background.
  useEffect(() => appLifecycle.subscribe(rerender), [appLifecycle]);

  return clock.now();
}
