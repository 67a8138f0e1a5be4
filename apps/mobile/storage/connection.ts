export type SqlValue = string | number | null;

/** The little that storage needs from a SQLite driver. */
export interface Connection {
  /** Runs statements that take no parameters and return nothing. */
  exec(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}
