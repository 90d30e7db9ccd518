export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements without parameters. */
  execute(statements: string): Promise<void>;
  /** Runs one statement and returns the number of rows that it changed. */
  run(statement: string, parameters?: SqlValue[]): Promise<number>;
  getAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqliteConnection extends SqlExecutor {
  close(): Promise<void>;
}
