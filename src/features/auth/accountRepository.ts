import type { Db } from '../../database/schema';

export async function findAccountEmail(db: Db): Promise<string | null> {
  const row = await db.selectFrom('account').select('email').executeTakeFirst();
  return row?.email ?? null;
}

export async function saveAccountEmail(db: Db, email: string): Promise<void> {
  await db.replaceInto('account').values({ id: 1, email }).execute();
}

export async function deleteAccountEmail(db: Db): Promise<void> {
  await db.deleteFrom('account').execute();
}
