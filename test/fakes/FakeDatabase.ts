import { DatabaseSync } from 'node:sqlite';

import type { Database, SqlValue } from '../../src/services/Database';

/** Real SQLite in memory, with failures on request. */
export class FakeDatabase implements Database {
  /** While it is true, open rejects. */
  failsToOpen = false;
  /** While it is set, each statement that matches it rejects. */
  failingStatement: RegExp | null = null;
  readonly executedStatements: string[] = [];

  private pendingRelease: Promise<void> | null = null;
  // Foreign keys start disabled, as they do on the phone.
  private readonly connection = new DatabaseSync(':memory:', {
    enableForeignKeyConstraints: false,
  });

  async open() {
    if (this.failsToOpen) throw new Error('SQLITE_CANTOPEN: injected failure');
  }

  async execute(sql: string, parameters: readonly SqlValue[] = []) {
    if (this.pendingRelease) await this.pendingRelease;
    if (this.failingStatement?.test(sql)) throw new Error('SQLITE_FULL: injected failure');
    this.executedStatements.push(sql);

    const statement = this.connection.prepare(sql);
    if (statement.columns().length === 0) {
      return { rows: [], rowsAffected: Number(statement.run(...parameters).changes) };
    }
    // node:sqlite returns objects of another realm, which Jest's strict equality rejects.
    const rows = Array.from(statement.all(...parameters), (row) => ({ ...row }));
    return { rows, rowsAffected: /\breturning\b/i.test(sql) ? rows.length : 0 };
  }

  /** Blocks every statement until the returned function is called. */
  holdStatements() {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.pendingRelease = promise;
    return resolve;
  }

  async countRows(table: string) {
    const { rows } = await this.execute(`select count(*) as count from "${table}"`);
    return Number(rows[0]?.count);
  }
}
