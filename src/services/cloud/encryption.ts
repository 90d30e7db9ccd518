import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import type { TargetKind } from "@/domain/cloud/targetState";
import { AppError } from "@/domain/errors";

import { resumeAutomaticBackup } from "./failures";
import { updateTargetState } from "./targets";
import { runExclusiveOperation } from "../backup/exclusiveOperation";
import type { ServiceContext } from "../context";
import { writeFileBytes } from "../storage/fileContents";
import { createTemporaryDirectory } from "../storage/temporaryFiles";

/** Rejects with `RECOVERY_KEY_UNAVAILABLE`. A backup never falls back to a plain archive. */
export async function readRecoveryKey({ secureStore }: ServiceContext): Promise<string> {
  const recoveryKey = await secureStore.get(SECRET_KEYS.recoveryKey).catch((cause: unknown) => {
    throw new AppError("RECOVERY_KEY_UNAVAILABLE", "secureStore.get failed", { cause });
  });
  if (!recoveryKey) throw new AppError("RECOVERY_KEY_UNAVAILABLE", "No recovery key is stored");
  return recoveryKey;
}

/**
 * Records the user's choice for `kind`: a `recoveryKey` that they have saved, or null for plain
 * backups. Both targets share the key, and it stays stored because earlier backups may need it.
 */
export function chooseEncryption(
  context: ServiceContext,
  kind: TargetKind,
  recoveryKey: string | null,
): Promise<void> {
  return runExclusiveOperation(context, async () => {
    if (recoveryKey !== null) await context.secureStore.set(SECRET_KEYS.recoveryKey, recoveryKey);
    await updateTargetState(context, kind, {
      encryption: recoveryKey === null ? "plain" : "encrypted",
      lastBackupRevision: null,
    });
    resumeAutomaticBackup(context, kind);
  });
}

/** Opens the share sheet with a text file that holds `recoveryKey`. */
export async function shareRecoveryKey(
  context: ServiceContext,
  recoveryKey: string,
): Promise<void> {
  const text = `Dear Later recovery key\n\n${recoveryKey}\n\nIt opens your encrypted backups. Keep it apart from them.\n`;
  const directory = await createTemporaryDirectory(context);
  const fileUri = directory.getFileUri("Dear Later recovery key.txt");
  await writeFileBytes(context.fileSystem, fileUri, new TextEncoder().encode(text));
  await context.documents.share(fileUri, "text/plain");
}
