export type SqlValue = string | number | null | Uint8Array;

/** What a query function needs: the database, or a transaction on it. Parameters are a bare `?`. */
export interface Sql {
  /** Runs one statement and returns its rows. */
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs one statement and returns how many rows it changed. */
  run(statement: string, params?: readonly SqlValue[]): Promise<number>;
  /** Runs several statements without parameters. */
  exec(script: string): Promise<void>;
}

/** One SQLite connection, as a driver provides it. */
export interface Connection extends Sql {
  close(): Promise<void>;
}

/** Opens the database file of that name, creating it when there is none. */
export type OpenConnection = (name: string) => Promise<Connection>;

/** The database files, by the names that `OpenConnection` takes. */
export interface DatabaseFiles {
  /** What `ATTACH` needs to open one. */
  pathOf(name: string): string;
  /** Removes a closed database with its logs. A missing one is no error. */
  remove(name: string): Promise<void>;
}

export const filesOfDatabase = (name: string): string[] =>
  ['-wal', '-shm', '-journal', ''].map((ending) => name + ending);

/** A connection whose calls run one at a time, in the order they were made. */
export interface Database extends Connection {
  /**
   * Commits when `work` resolves and rolls back when it rejects. Every other call waits meanwhile,
   * so `work` must use `tx` and never the database itself.
   */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
}
