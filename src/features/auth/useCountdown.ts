import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Returns the seconds left of durationSeconds, which start when the component mounts. */
export function useCountdown(durationSeconds: number): number {
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Ticks are not counted, since timers stop while the user is in the mail app.
    const endTime = clock.now().getTime() + durationSeconds * 1000;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.round((endTime - clock.now().getTime()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, 1000);
    return () => clearInterval(timer);
  }, [clock, durationSeconds]);

  return remainingSeconds;
}
