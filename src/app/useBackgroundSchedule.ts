import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../state/thunk';
import { reloadBackgroundChanges, runBackgroundTask } from './runBackgroundTask';

export function useBackgroundSchedule(): void {
  const dispatch = useAppDispatch();
  const services = useServices();

  useEffect(() => {
    async function runTask(): Promise<void> {
      await runBackgroundTask(services);
      await dispatch(reloadBackgroundChanges());
    }
    services.backgroundScheduler.schedule(runTask).catch(() => {
      // The user can forbid background work. Foreground refreshes still evaluate the alerts.
    });
  }, [dispatch, services]);
}
