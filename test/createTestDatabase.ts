import { openDatabase } from '../src/database/openDatabase';
import { FakeDatabase } from './fakes/FakeDatabase';

/** Returns Kysely over a migrated in-memory SQLite database. */
export function createTestDatabase(database = new FakeDatabase()) {
  return openDatabase(database);
}
