import { readBackupState, type BackupState } from "@/database/backupStateRepository";
import type { Database } from "@/database/database";
import { AppError } from "@/domain/errors";

export interface JournalSnapshot {
  state: BackupState;
  /** Rejects with `JOURNAL_CHANGED` once the journal differs from `state`. */
  read: Database["read"];
}

/**
 * Gives many short reads the consistency of one transaction. One long database task would make
 * every screen and every save wait for the whole journal to be read.
 */
export async function openJournalSnapshot(database: Database): Promise<JournalSnapshot> {
  const state = await database.read(readBackupState);
  return {
    state,
    read: (task) =>
      database.read(async (sql) => {
        const { changeCount } = await readBackupState(sql);
        if (changeCount === state.changeCount) return task(sql);
        const message = `changeCount is ${changeCount}, expected ${state.changeCount}`;
        throw new AppError("JOURNAL_CHANGED", message);
      }),
  };
}
