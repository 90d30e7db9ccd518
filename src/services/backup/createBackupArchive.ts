import sumBy from "lodash/sumBy";

import { readBackupState, type BackupState } from "@/database/backupStateRepository";
import { DATA_FILE_NAME } from "@/domain/backup/format";
import type { Instant } from "@/domain/dates";
import { getErrorCode } from "@/domain/errors";
import type { ProgressOptions } from "@/domain/progress";

import { openJournalSnapshot } from "./journalSnapshot";
import { writeDataFile } from "./writeDataFile";
import type { ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";
import { createTemporaryDirectory } from "../storage/temporaryFiles";
import { writeZip } from "../zip/writeZip";

/** An upper bound on the local header, data descriptor and directory record of one entry. */
const ENTRY_OVERHEAD_BYTES = 512;

/** The user can edit during an automatic backup. It then stops, and runs again once they pause. */
const MAX_ATTEMPT_COUNT = 3;

/** `journalId` and `changeCount` describe the journal as the archive holds it. */
export interface BackupArchive extends BackupState {
  exportedAt: Instant;
  sizeBytes: number;
  /** The attachments whose file was not on this phone. Their records are in the archive. */
  missingMediaCount: number;
}

async function writeArchive(
  context: ServiceContext,
  dataUri: string,
  destinationUri: string,
  options: ProgressOptions,
): Promise<BackupArchive> {
  await assertFreeSpace(context);
  const snapshot = await openJournalSnapshot(context.database);
  const summary = await writeDataFile(context, snapshot, dataUri, options.signal);
  const { mediaEntries, dataFileBytes, ...archive } = summary;
  // minizip ends a listing silently at a damaged record. With data.json last, such an archive is
  // refused, and is not mistaken for one whose media is missing.
  const entries = [
    ...mediaEntries,
    { path: DATA_FILE_NAME, fileUri: dataUri, sizeBytes: dataFileBytes },
  ];
  const requiredBytes = sumBy(entries, (entry) => entry.sizeBytes + ENTRY_OVERHEAD_BYTES);
  await assertFreeSpace(context, requiredBytes);

  try {
    await writeZip(context, destinationUri, entries, options);
  } catch (error) {
    // The file of a deleted attachment is unreadable too. This read then throws `JOURNAL_CHANGED`.
    if (getErrorCode(error) === "BACKUP_FILE_UNREADABLE") await snapshot.read(readBackupState);
    throw error;
  }
  return { ...archive, sizeBytes: (await context.fileSystem.getFileSize(destinationUri)) ?? 0 };
}

/**
 * Writes the whole journal to the plain zip `destinationUri`. A failure leaves no file. Rejects
 * with `JOURNAL_CHANGED` when the journal changes during every attempt.
 */
export async function createBackupArchive(
  context: ServiceContext,
  destinationUri: string,
  options: ProgressOptions = {},
): Promise<BackupArchive> {
  const directory = await createTemporaryDirectory(context);
  try {
    const dataUri = directory.getFileUri(DATA_FILE_NAME);
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await writeArchive(context, dataUri, destinationUri, options);
      } catch (error) {
        const canRetry = attemptCount < MAX_ATTEMPT_COUNT;
        if (!canRetry || getErrorCode(error) !== "JOURNAL_CHANGED") throw error;
      }
    }
  } finally {
    await directory.remove().catch(console.error);
  }
}
