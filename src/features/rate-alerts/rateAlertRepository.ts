import { v4 as createUuid } from 'uuid';

import type { Db } from '../../database/schema';
import { findLatestOfficialSnapshot } from '../exchange-rate/rateRepository';
import { isConditionMet, type AlertCondition, type RateAlert } from './rateAlert';

export interface FiredAlert {
  /** The alert as it was before it fired. */
  alert: RateAlert;
  rate: string;
}

export function listAlerts(db: Db): Promise<RateAlert[]> {
  return db.selectFrom('rateAlerts').selectAll().orderBy('createdAt').orderBy('id').execute();
}

export async function insertAlert(db: Db, alert: RateAlert): Promise<void> {
  await db.insertInto('rateAlerts').values(alert).execute();
}

export function createAlert(db: Db, condition: AlertCondition, now: Date): Promise<void> {
  const createdAt = now.toISOString();
  return insertAlert(db, {
    ...condition,
    id: createUuid(),
    enabled: 1,
    armed: 1,
    lastFiredAt: null,
    createdAt,
    updatedAt: createdAt,
  });
}

export async function updateAlert(
  db: Db,
  id: string,
  changes: Partial<RateAlert>,
  now: Date,
): Promise<void> {
  await db
    .updateTable('rateAlerts')
    .set({ ...changes, updatedAt: now.toISOString() })
    .where('id', '=', id)
    .execute();
}

export async function deleteAlert(db: Db, id: string): Promise<void> {
  await db.deleteFrom('rateAlerts').where('id', '=', id).execute();
}

/**
 * Compares each enabled alert with SUNAT's newest stored rate. It disarms and returns the armed
 * alerts whose condition is met, and re-arms those whose condition is not. Reading the rate and
 * writing the state in one transaction gives each crossing to exactly one caller. Without canNotify
 * it only re-arms.
 */
export function claimFiredAlerts(
  db: Db,
  { now, canNotify }: { now: Date; canNotify: boolean },
): Promise<FiredAlert[]> {
  return db.transaction().execute(async (transaction) => {
    const snapshot = await findLatestOfficialSnapshot(transaction);
    if (!snapshot) return [];

    const firedAlerts: FiredAlert[] = [];
    for (const alert of await listAlerts(transaction)) {
      if (!alert.enabled) continue;
      const isMet = isConditionMet(alert, snapshot.rate);
      if (isMet && alert.armed && canNotify) {
        await updateAlert(transaction, alert.id, { armed: 0, lastFiredAt: now.toISOString() }, now);
        firedAlerts.push({ alert, rate: snapshot.rate });
      } else if (!isMet && !alert.armed) {
        await updateAlert(transaction, alert.id, { armed: 1 }, now);
      }
    }
    return firedAlerts;
  });
}
