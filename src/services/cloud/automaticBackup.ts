import { readJournalSize } from "@/database/backupRecordRepository";
import { isJournalEmpty, readBackupState } from "@/database/backupStateRepository";
import {
  isAutomaticBackupDue,
  MAX_CELLULAR_BACKUP_BYTES,
  TARGET_KINDS,
  type TargetKind,
} from "@/domain/cloud/targetState";
import { AppError } from "@/domain/errors";

import { backUpToTarget, formatRevision } from "./backUpToTarget";
import { isAutomaticBackupSuspended, suspendAutomaticBackup } from "./failures";
import { getTargetState, updateTargetState } from "./targets";
import { runExclusiveOperation, type OperationProgress } from "../backup/exclusiveOperation";
import { getCurrentTime, type ServiceContext } from "../context";

type ProgressListener = (progress: OperationProgress | null) => void;

async function isDue(context: ServiceContext, kind: TargetKind): Promise<boolean> {
  if (isAutomaticBackupSuspended(context, kind)) return false;
  const state = await getTargetState(context, kind);
  const revision = formatRevision(await context.database.read(readBackupState));
  if (!isAutomaticBackupDue(state, revision, getCurrentTime(context).now)) return false;
  return !(await context.database.read(isJournalEmpty));
}

/** Returns false, and marks the target as waiting, when `sizeBytes` is too much for mobile data. */
async function checkConnection(
  context: ServiceContext,
  kind: TargetKind,
  sizeBytes: number,
): Promise<boolean> {
  const state = await getTargetState(context, kind);
  // A waiting target stays so until Wi-Fi, or each change would build the archive to measure it.
  const isLarge = state.isWaitingForWifi || sizeBytes > MAX_CELLULAR_BACKUP_BYTES;
  if (!isLarge || state.isOnDevice) return true;

  const isWaitingForWifi = (await context.network.getConnectionType()) !== "other";
  if (isWaitingForWifi !== state.isWaitingForWifi) {
    await updateTargetState(context, kind, { isWaitingForWifi });
  }
  return !isWaitingForWifi;
}

async function backUpIfDue(
  context: ServiceContext,
  kind: TargetKind,
  onProgress: ProgressListener | undefined,
): Promise<void> {
  if (!(await isDue(context, kind))) return;
  const canUpload = (sizeBytes: number) => checkConnection(context, kind, sizeBytes);
  const { mediaBytes } = await context.database.read(readJournalSize);
  if (!(await canUpload(mediaBytes))) return;

  function reportProgress(progress: OperationProgress | null): void {
    // A backup that the user cancels must not start again after their next edit.
    function cancelBackup(): void {
      suspendAutomaticBackup(context, kind);
      progress?.cancel?.();
    }
    onProgress?.(progress && { ...progress, cancel: cancelBackup });
  }

  await runExclusiveOperation(
    context,
    (operation) => backUpToTarget(context, operation, kind, { canUpload }),
    { isAutomatic: true, onProgress: reportProgress },
  );
}

/** Backs up to each target that is due. A failure becomes that target's status. */
export async function runAutomaticBackups(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<void> {
  for (const kind of TARGET_KINDS) {
    try {
      await backUpIfDue(context, kind, onProgress);
    } catch (error) {
      // An `AppError` is a stored failure, or means that another operation took precedence.
      if (!(error instanceof AppError)) console.error(error);
    }
  }
}
