import { AppError } from "@/domain/errors";
import { createSerialQueue } from "@/domain/serialQueue";
import type { SqlExecutor, SqliteConnection } from "@/platform/sqlite/types";

import { runMigrations } from "./migrate";
import { runTransaction } from "./transaction";

export type DatabaseTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/**
 * One connection behind a queue. Tasks never overlap, so a task sees one consistent state.
 * A task must use its `sql` argument: calling `read` or `write` from inside it deadlocks.
 */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, which rolls back if it throws. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed a row. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Empties the write-ahead log, which still holds the previous content of deleted rows. */
  truncateLog(): Promise<void>;
  close(): Promise<void>;
}

function createDatabase(connection: SqliteConnection): Database {
  const enqueueTask = createSerialQueue();
  const listeners = new Set<() => void>();

  async function runWrite<Result>(task: DatabaseTask<Result>): Promise<Result> {
    let hasChanges = false;
    const sql: SqlExecutor = {
      ...connection,
      async run(statement, parameters) {
        const changedRowCount = await connection.run(statement, parameters);
        hasChanges ||= changedRowCount > 0;
        return changedRowCount;
      },
    };
    const result = await runTransaction(connection, () => task(sql));
    if (hasChanges) listeners.forEach((listener) => listener());
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => runWrite(task)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    truncateLog: () => enqueueTask(() => connection.execute("PRAGMA wal_checkpoint(TRUNCATE)")),
    close: () => enqueueTask(() => connection.close()),
  };
}

/** Opens and migrates the journal. Rejects with `DATABASE_UNAVAILABLE` or `DATABASE_TOO_NEW`. */
export async function openDatabase(connect: () => Promise<SqliteConnection>): Promise<Database> {
  let connection: SqliteConnection | undefined;
  try {
    connection = await connect();
    await runMigrations(connection);
    return createDatabase(connection);
  } catch (error) {
    await connection?.close();
    if (error instanceof AppError) throw error;
    throw new AppError("DATABASE_UNAVAILABLE", "Failed to open the database", { cause: error });
  }
}
