export type SqlValue = string | number | Uint8Array | null;

export type SqlStatement = [sql: string] | [sql: string, params: SqlValue[]];

export interface DatabaseConnection {
  /** Runs one statement and resolves to its rows. */
  execute: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
  /** Runs `statements` in one transaction. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
}

/** The app's SQLite file, kept across restarts. */
export interface Database {
  open: () => Promise<DatabaseConnection>;
}
