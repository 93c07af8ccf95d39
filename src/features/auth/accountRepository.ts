import type { Db } from '../../database/schema';

export async function findAccountEmail(db: Db): Promise<string | null> {
  const row = await db.selectFrom('account').select('email').executeTakeFirst();
  return row?.email ?? null;
}

export async function saveAccountEmail(db: Db, email: string): Promise<void> {
  await db.replaceInto('account').values({ id: 1, email }).execute();
}

/** Deletes the unsaved edits of the store's forms, for every account. */
export async function deleteFormDrafts(db: Db): Promise<void> {
  await db.deleteFrom('formDrafts').execute();
}

export async function deleteAccountData(db: Db): Promise<void> {
  await deleteFormDrafts(db);
  await db.deleteFrom('account').execute();
}
