import {
  isConditionMet,
  isSameCondition,
  MAX_ALERT_COUNT,
  type RateAlert,
} from '../../rate-alerts/rateAlert';
import { createMergePlan, type MergeOutcome, type MergePlan } from './mergePlan';

function findMatches(alerts: readonly RateAlert[], incoming: RateAlert): RateAlert[] {
  return alerts.filter((alert) => alert.id === incoming.id || isSameCondition(alert, incoming));
}

function getOutcome(alerts: readonly RateAlert[], incoming: RateAlert): MergeOutcome {
  const [match, secondMatch] = findMatches(alerts, incoming);
  if (!match) return alerts.length < MAX_ALERT_COUNT ? 'added' : 'skipped';
  // One match has the id and the other has the condition, which an update would duplicate.
  if (secondMatch) return 'kept';
  return incoming.updatedAt > match.updatedAt ? 'updated' : 'kept';
}

/** A crossing from before the restore is not notified. The alert re-arms when the rate moves back. */
function disarmIfMet(alert: RateAlert, currentRate: string | undefined): RateAlert {
  const isMet = currentRate !== undefined && isConditionMet(alert, currentRate);
  return isMet ? { ...alert, armed: 0 } : alert;
}

/** Matches by id or by condition, so that no crossing is notified by two alerts. */
export function planRateAlerts(
  localAlerts: readonly RateAlert[],
  incomingAlerts: readonly RateAlert[],
  currentRate: string | undefined,
): MergePlan<RateAlert> {
  const plan = createMergePlan<RateAlert>();
  const unwrittenAlerts = new Set(incomingAlerts);
  let alerts = localAlerts;
  const isWritable = (alert: RateAlert) => ['added', 'updated'].includes(getOutcome(alerts, alert));

  // Each search starts over, since an update can free the condition that blocked an earlier alert.
  let incoming = incomingAlerts.find(isWritable);
  while (incoming) {
    const [match] = findMatches(alerts, incoming);
    const merged = disarmIfMet({ ...incoming, id: match?.id ?? incoming.id }, currentRate);
    plan[match ? 'updated' : 'added'].push(merged);
    alerts = [...alerts.filter((alert) => alert !== match), merged];
    unwrittenAlerts.delete(incoming);
    incoming = incomingAlerts.find(isWritable);
  }
  for (const alert of unwrittenAlerts) plan[getOutcome(alerts, alert)].push(alert);
  return plan;
}
