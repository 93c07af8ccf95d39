import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import type { Database, SqlValue } from '../services/Database';

function createDriver(database: Database): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const { rows, rowsAffected } = await database.execute(sql, parameters as SqlValue[]);
      return { rows: rows as Row[], numAffectedRows: BigInt(rowsAffected) };
    },
    streamQuery() {
      throw new Error('streamQuery: the Database interface does not stream rows');
    },
  };
  const executeSql = async (sql: string) => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };

  return {
    async init() {
      await database.open();
      await executeSql('pragma foreign_keys = on');
    },
    acquireConnection: () => Promise.resolve(connection),
    beginTransaction: () => executeSql('begin immediate'),
    commitTransaction: () => executeSql('commit'),
    rollbackTransaction: () => executeSql('rollback'),
    releaseConnection: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
  };
}

/** With SqliteAdapter, Kysely runs one query or transaction at a time on the connection. */
export function createDialect(database: Database): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(database),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
