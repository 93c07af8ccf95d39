import { openAsync, type DB } from '@op-engineering/op-sqlite';

import type { Database } from '../Database';

/** Android's backup rules, in android/app/src/main/res/xml, name this file too. */
const DATABASE_FILE_NAME = 'arribo.sqlite';

export function createDatabase(): Database {
  let connection: Promise<DB> | null = null;

  return {
    async open() {
      connection ??= openAsync({ name: DATABASE_FILE_NAME });
      try {
        await connection;
      } catch (error) {
        connection = null;
        throw error;
      }
    },
    async execute(sql, parameters) {
      if (!connection) throw new Error(`execute SQL: ${DATABASE_FILE_NAME} is not open`);
      const { rows, rowsAffected } = await (await connection).execute(sql, [...parameters]);
      return { rows, rowsAffected };
    },
  };
}
