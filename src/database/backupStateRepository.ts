import { AppError } from "@/domain/errors";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { getFirst } from "./queries";

export interface BackupState {
  /** 12 random lowercase hexadecimal digits. Install, restore and delete-all each generate one. */
  journalId: string;
  /** Increases with every change to data that a backup holds. It is never reset. */
  changeCount: number;
}

export async function readBackupState(sql: SqlExecutor): Promise<BackupState> {
  const state = await getFirst<BackupState>(
    sql,
    "SELECT journal_id AS journalId, change_count AS changeCount FROM backup_state",
  );
  if (!state) throw new AppError("DATABASE_UNAVAILABLE", "Table backup_state has no row");
  return state;
}

export async function regenerateJournalId(sql: SqlExecutor): Promise<void> {
  await sql.run("UPDATE backup_state SET journal_id = lower(hex(randomblob(6)))");
}

/** Returns true when there is no letter and no entry. */
export async function isJournalEmpty(sql: SqlExecutor): Promise<boolean> {
  const row = await getFirst(sql, "SELECT 1 FROM letters UNION ALL SELECT 1 FROM entries LIMIT 1");
  return row === null;
}
