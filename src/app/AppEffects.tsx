import { useDraftPersistence } from '../features/calculator/draft/useDraftPersistence';
import { useRateRefresh } from '../features/exchange-rate/useRateRefresh';
import { useForegroundRateAlerts } from '../features/rate-alerts/useForegroundRateAlerts';
import { usePushedShipments } from '../features/tracking/usePushedShipments';
import { useBackgroundSchedule } from './useBackgroundSchedule';
import { useDeviceStatusSync } from './useDeviceStatusSync';
import { useRealtimeConnection } from './useRealtimeConnection';

/** Runs the app-wide effects in a leaf, so that their state changes render no page. */
export function AppEffects() {
  useDeviceStatusSync();
  useRealtimeConnection();
  useBackgroundSchedule();
  useRateRefresh();
  useDraftPersistence();
  useForegroundRateAlerts();
  usePushedShipments();
  return null;
}
