import { test } from '@playwright/test';

import { createTestDatabase } from '../createTestDatabase';
import { FakeDatabase } from '../fakes/FakeDatabase';

/** Writes a migrated SQLite file with the rows that insertRows adds, and returns its path. */
export async function createDatabaseFile(
  insertRows: (database: Awaited<ReturnType<typeof createTestDatabase>>) => Promise<unknown>,
) {
  const connection = new FakeDatabase();
  await insertRows(await createTestDatabase(connection));
  const filePath = test.info().outputPath(`${crypto.randomUUID()}.sqlite`);
  await connection.execute('vacuum into ?', [filePath]);
  return filePath;
}
