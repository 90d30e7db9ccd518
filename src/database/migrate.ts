import { AppError } from "@/domain/errors";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { CREATE_JOURNAL } from "./migrations/001-journal";
import { CREATE_BACKUP_STATE } from "./migrations/002-backup-state";
import { getFirst } from "./queries";
import { runTransaction } from "./transaction";

/** Append only. `user_version` is the number of migrations applied. */
const MIGRATIONS = [CREATE_JOURNAL, CREATE_BACKUP_STATE];

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

export async function runMigrations(sql: SqlExecutor): Promise<void> {
  const row = await getFirst<{ user_version: number }>(sql, "PRAGMA user_version");
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > MIGRATIONS.length) {
    throw new AppError(
      "DATABASE_TOO_NEW",
      `user_version ${appliedCount} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }

  await sql.execute(CONNECTION_PRAGMAS);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(sql, () => sql.execute(`${migration} PRAGMA user_version = ${index + 1}`));
  }
}
