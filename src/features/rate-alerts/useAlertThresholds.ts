import { useListAlertsQuery } from './rateAlertsApi';

/** Returns the distinct thresholds of the enabled alerts. */
export function useAlertThresholds(): string[] {
  const { data: alerts = [] } = useListAlertsQuery();
  return [...new Set(alerts.filter(({ enabled }) => enabled).map(({ threshold }) => threshold))];
}
