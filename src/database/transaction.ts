import type { SqlExecutor } from "@/platform/sqlite/types";

export async function runTransaction<Result>(
  sql: SqlExecutor,
  task: () => Promise<Result>,
): Promise<Result> {
  await sql.execute("BEGIN IMMEDIATE");
  try {
    const result = await task();
    await sql.execute("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK itself fails.
    await Promise.allSettled([sql.execute("ROLLBACK")]);
    throw error;
  }
}
