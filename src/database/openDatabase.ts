import { Kysely } from 'kysely';

import type { Database } from '../services/Database';
import { applyMigrations } from './applyMigrations';
import { createDialect } from './createDialect';
import { migrations } from './migrations';
import type { DatabaseSchema, Db } from './schema';

const connections = new WeakMap<Database, Promise<Db>>();

async function connectAndMigrate(database: Database): Promise<Db> {
  const db = new Kysely<DatabaseSchema>({ dialect: createDialect(database) });
  try {
    await applyMigrations(db, migrations);
    return db;
  } catch (error) {
    connections.delete(database);
    throw error;
  }
}

/**
 * Opens and migrates database. The app and the background task get the same Kysely instance, since
 * its lock is what keeps their transactions apart. A call after a failure retries.
 */
export function openDatabase(database: Database): Promise<Db> {
  const connection = connections.get(database) ?? connectAndMigrate(database);
  connections.set(database, connection);
  return connection;
}
