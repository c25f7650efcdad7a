export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. The caller serialises access to it. */
export interface Database {
  /** Runs one statement and returns its rows. Blobs are Uint8Arrays. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Commits every statement or none. `statements` must not be empty. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseLocation {
  directory: string;
  fileName: string;
}

export interface DatabaseProvider {
  /** Rejects when `mustExist` is set and the database file is missing. */
  open(
    location: DatabaseLocation,
    options: { mustExist: boolean },
  ): Promise<Database>;
}
