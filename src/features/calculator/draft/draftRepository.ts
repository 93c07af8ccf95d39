import type { Db } from '../../../database/schema';
import { draftSchema, type Draft } from './draft';

export type DraftsByKey = Record<string, Draft>;

/** Skips a row that does not match the draft schema: it must not keep the app from starting. */
export async function readDrafts(db: Db): Promise<DraftsByKey> {
  const drafts: DraftsByKey = {};
  for (const row of await db.selectFrom('drafts').selectAll().execute()) {
    const { data: draft } = draftSchema.safeParse(JSON.parse(row.content));
    if (draft) {
      drafts[row.key] = draft;
    }
  }
  return drafts;
}

/** Stores the draft under each of `keys`, and deletes the row of a key that has none. */
export async function writeDrafts(
  db: Db,
  drafts: DraftsByKey,
  keys: readonly string[],
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    for (const key of keys) {
      const draft = drafts[key];
      if (draft) {
        await transaction
          .replaceInto('drafts')
          .values({ key, content: JSON.stringify(draft) })
          .execute();
      } else {
        await transaction.deleteFrom('drafts').where('key', '=', key).execute();
      }
    }
  });
}
