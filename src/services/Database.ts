export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, unknown>[];
  /** The number of rows that an INSERT, UPDATE or DELETE changed. */
  rowsAffected: number;
}

/** One connection to the device's SQLite database. */
export interface Database {
  /** Opens the connection unless it is open. It can be called again after it rejects. */
  open(): Promise<void>;
  /** Runs one statement. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
}
