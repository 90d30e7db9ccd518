import { getErrorCode } from "@/domain/errors";
import type { ProgressOptions } from "@/domain/progress";

import type { Operation } from "./exclusiveOperation";
import { prepareRestore, type PreparedRestore, type RestoreComparison } from "./prepareRestore";
import type { ServiceContext } from "../context";

/** Writes the archive to restore to `destinationUri`, as `BackupTarget.get` does. */
export type ArchiveSource = (destinationUri: string, options: ProgressOptions) => Promise<void>;

export interface RestorePrompts {
  /** `rejectedKey` is the previous answer, if there was one. Resolves to null on Cancel. */
  requestRecoveryKey(rejectedKey: string | undefined): Promise<string | null>;
  confirmRestore(comparison: RestoreComparison): Promise<boolean>;
}

async function prepareWithKeyPrompt(
  context: ServiceContext,
  operation: Operation,
  archiveUri: string,
  prompts: RestorePrompts,
  recoveryKey?: string,
): Promise<PreparedRestore | null> {
  try {
    const options = { ...operation.startStep("validating"), recoveryKey };
    return await prepareRestore(context, archiveUri, { ...options, shouldRemoveArchive: true });
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== "BACKUP_KEY_REQUIRED" && code !== "BACKUP_KEY_WRONG") throw error;
    const typedKey = await operation.waitForUser(() => prompts.requestRecoveryKey(recoveryKey));
    if (typedKey === null) return null;
    return prepareWithKeyPrompt(context, operation, archiveUri, prompts, typedKey);
  }
}

/** Fetches, validates, confirms and commits a backup. Returns false if the user declines. */
export async function restoreBackup(
  context: ServiceContext,
  operation: Operation,
  fetchArchive: ArchiveSource,
  prompts: RestorePrompts,
): Promise<boolean> {
  const archiveUri = operation.directory.getFileUri("backup.zip");
  await fetchArchive(archiveUri, operation.startStep("downloading"));
  const restore = await prepareWithKeyPrompt(context, operation, archiveUri, prompts);
  if (!restore) return false;

  try {
    const isConfirmed = await operation.waitForUser(() => prompts.confirmRestore(restore));
    if (isConfirmed) await restore.commit(operation.startStep("restoring"));
    return isConfirmed;
  } finally {
    await restore.discard();
  }
}
