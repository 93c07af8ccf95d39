import { createI18n } from '../../i18n/createI18n';
import type { Language } from '../../lib/Language';
import type { LocalNotification } from '../../services/Notifications';
import type { AppContext } from '../../state/thunk';
import { formatRateInSoles } from '../exchange-rate/formatRateInSoles';
import { saveSnapshots } from '../exchange-rate/rateRepository';
import { createOfficialSnapshot } from '../exchange-rate/rateSnapshot';
import { claimFiredAlerts, updateAlert, type FiredAlert } from './rateAlertRepository';

function createNotification({ alert, rate }: FiredAlert, language: Language): LocalNotification {
  const t = createI18n(language).getFixedT(language, 'rateAlerts');
  return {
    title: t('notification.title', { rate: formatRateInSoles(rate) }),
    body: t(`notification.${alert.direction}`, { threshold: formatRateInSoles(alert.threshold) }),
    channelName: t('notification.channel'),
    target: { screen: 'rate' },
  };
}

/** Notifies the alerts that the stored rate fires. Without permission, they stay armed. */
export async function notifyFiredAlerts(
  { db, services }: AppContext,
  language: Language,
): Promise<void> {
  const { notifications, clock } = services;
  const canNotify = (await notifications.getPermission()) === 'granted';

  for (const firedAlert of await claimFiredAlerts(db, { now: clock.now(), canNotify })) {
    try {
      await notifications.show(createNotification(firedAlert, language));
    } catch {
      // Re-arming the alert makes the next check notify this crossing.
      const { id, lastFiredAt } = firedAlert.alert;
      await updateAlert(db, id, { armed: 1, lastFiredAt }, clock.now());
    }
  }
}

/** Fetches and stores the latest rate, then notifies the alerts that it fires. */
export async function checkRateAlerts(context: AppContext, language: Language): Promise<void> {
  const record = await context.services.rateSource.fetch();
  await saveSnapshots(context.db, [createOfficialSnapshot(record)]);
  await notifyFiredAlerts(context, language);
}
