import { openDatabase } from '../database/openDatabase';
import { loadStoredRates } from '../features/exchange-rate/rateThunks';
import { checkRateAlerts } from '../features/rate-alerts/checkRateAlerts';
import { rateAlertsApi } from '../features/rate-alerts/rateAlertsApi';
import { readSettings } from '../features/settings/readSettings';
import { resolveLanguage } from '../features/settings/resolveLanguage';
import { checkShipments } from '../features/tracking/checkShipments';
import { trackingApi } from '../features/tracking/trackingApi';
import type { Services } from '../services/Services';
import type { Thunk } from '../state/thunk';

/** The hourly task. On Android it also runs headless, with no store and no mounted app. */
export async function runBackgroundTask(services: Services): Promise<void> {
  const context = { services, db: await openDatabase(services.database) };
  const settings = await readSettings(services.settingsStorage);
  const language = resolveLanguage(settings.language, services.device.getLocale());
  // A step that fails, usually for lack of a network, runs again in the next task.
  await Promise.allSettled([checkRateAlerts(context, language), checkShipments(context, language)]);
}

/** Shows a mounted app what the task wrote to the database. */
export function reloadBackgroundChanges(): Thunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(rateAlertsApi.util.invalidateTags(['RateAlert']));
    dispatch(trackingApi.util.invalidateTags(['Shipment']));
    await dispatch(loadStoredRates());
  };
}
