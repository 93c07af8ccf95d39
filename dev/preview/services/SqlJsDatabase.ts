import initSqlJs, { type Database as Connection } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Database, SqlResult, SqlValue } from '../../../src/services/Database';
import type { DatabaseFile } from './databaseFile';

function runStatement(
  connection: Connection,
  sql: string,
  parameters: readonly SqlValue[] = [],
): SqlResult {
  const statement = connection.prepare(sql, [...parameters]);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return { rows, rowsAffected: connection.getRowsModified() };
  } finally {
    statement.free();
  }
}

function exportFile(connection: Connection): Uint8Array {
  const { rows } = runStatement(connection, 'pragma foreign_keys');
  const bytes = connection.export();
  // An export reopens the database, which resets the pragma.
  runStatement(connection, `pragma foreign_keys = ${Number(rows[0]?.foreign_keys)}`);
  return bytes;
}

/** SQLite in WebAssembly. The whole database is written to file after each committed change. */
export class SqlJsDatabase implements Database {
  private connection: Connection | undefined;
  private isInTransaction = false;

  constructor(private readonly file: DatabaseFile) {}

  async open(): Promise<void> {
    if (this.connection) return;
    const [sqlJs, bytes] = await Promise.all([
      initSqlJs({ locateFile: () => wasmUrl }),
      this.file.read(),
    ]);
    this.connection ??= new sqlJs.Database(bytes);
  }

  async execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult> {
    if (!this.connection) throw new Error(`execute "${sql}": the database is not open`);
    const result = runStatement(this.connection, sql, parameters);

    if (/^\s*begin/i.test(sql)) this.isInTransaction = true;
    if (/^\s*(commit|rollback)\s*$/i.test(sql)) this.isInTransaction = false;
    if (!this.isInTransaction && !/^\s*select/i.test(sql)) {
      await this.file.write?.(exportFile(this.connection));
    }
    return result;
  }
}
