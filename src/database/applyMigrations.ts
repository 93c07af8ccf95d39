import { sql } from 'kysely';

import type { Db } from './schema';

/** SQL statements that run in one transaction. */
export type Migration = readonly string[];

/** Runs the migrations that the database lacks. Its user_version counts those that it has. */
export async function applyMigrations(db: Db, migrations: readonly Migration[]): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const appliedCount = rows[0]?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(
      `applyMigrations: user_version ${appliedCount} is newer than ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await db.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `pragma user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
