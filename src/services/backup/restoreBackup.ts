import { normalizeRecoveryKey } from "@/domain/backup/recoveryKey";
import { SECRET_KEYS } from "@/domain/backup/secretKeys";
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
): Promise<(PreparedRestore & { typedKey: string | undefined }) | null> {
  try {
    const options = { ...operation.startStep("validating"), recoveryKey };
    const restore = await prepareRestore(context, archiveUri, {
      ...options,
      shouldRemoveArchive: true,
    });
    return { ...restore, typedKey: recoveryKey };
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== "BACKUP_KEY_REQUIRED" && code !== "BACKUP_KEY_WRONG") throw error;
    const typedKey = await operation.waitForUser(() => prompts.requestRecoveryKey(recoveryKey));
    if (typedKey === null) return null;
    return prepareWithKeyPrompt(context, operation, archiveUri, prompts, typedKey);
  }
}

/** A new phone then encrypts with the key that the user has already saved. */
async function storeKeyIfAbsent({ secureStore }: ServiceContext, typedKey: string): Promise<void> {
  if ((await secureStore.get(SECRET_KEYS.recoveryKey)) !== null) return;
  await secureStore.set(SECRET_KEYS.recoveryKey, normalizeRecoveryKey(typedKey));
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
    if (!(await operation.waitForUser(() => prompts.confirmRestore(restore)))) return false;
    await restore.commit(operation.startStep("restoring"));
    if (restore.typedKey) await storeKeyIfAbsent(context, restore.typedKey).catch(console.error);
    return true;
  } finally {
    await restore.discard();
  }
}
