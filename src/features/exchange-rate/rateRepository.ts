import type { Db } from '../../database/schema';
import { MANUAL_SOURCE, type RateSnapshot } from './rateSnapshot';

export const HISTORY_DAY_COUNT = 30;

export interface StoredRates {
  /** SUNAT's newest snapshots, oldest first. */
  history: RateSnapshot[];
  manual: RateSnapshot | null;
}

/** Upserts by id. A response that arrives late does not replace one that was fetched after it. */
export async function saveSnapshots(db: Db, snapshots: readonly RateSnapshot[]): Promise<void> {
  if (snapshots.length === 0) return;
  await db
    .insertInto('rateSnapshots')
    .values(snapshots)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((builder) => ({
          rate: builder.ref('excluded.rate'),
          buyRate: builder.ref('excluded.buyRate'),
          date: builder.ref('excluded.date'),
          source: builder.ref('excluded.source'),
          fetchedAt: builder.ref('excluded.fetchedAt'),
        }))
        .whereRef('excluded.fetchedAt', '>=', 'rateSnapshots.fetchedAt'),
    )
    .execute();
}

export async function saveManualSnapshot(db: Db, snapshot: RateSnapshot): Promise<void> {
  await db.replaceInto('rateSnapshots').values(snapshot).execute();
}

function selectOfficialSnapshots(db: Db) {
  return db
    .selectFrom('rateSnapshots')
    .selectAll()
    .where('source', '!=', MANUAL_SOURCE)
    .orderBy('date', 'desc');
}

export function findLatestOfficialSnapshot(db: Db): Promise<RateSnapshot | undefined> {
  return selectOfficialSnapshots(db).limit(1).executeTakeFirst();
}

export async function readStoredRates(db: Db): Promise<StoredRates> {
  const newestSnapshots = await selectOfficialSnapshots(db).limit(HISTORY_DAY_COUNT).execute();
  const manual = await db
    .selectFrom('rateSnapshots')
    .selectAll()
    .where('id', '=', MANUAL_SOURCE)
    .executeTakeFirst();
  return { history: newestSnapshots.reverse(), manual: manual ?? null };
}
