import { isJournalEmpty, type BackupState } from "@/database/backupStateRepository";
import type { TargetKind } from "@/domain/cloud/targetState";
import {
  createVersionName,
  selectAbandonedUploads,
  selectExpiredVersions,
  type StoredVersion,
} from "@/domain/cloud/versions";
import { AppError } from "@/domain/errors";
import type { ProgressOptions } from "@/domain/progress";

import type { CloudTarget } from "./cloudTarget";
import { readRecoveryKey } from "./encryption";
import { recordFailureOf } from "./failures";
import { getTargetState, openTarget, updateTargetState } from "./targets";
import { createBackupArchive } from "../backup/createBackupArchive";
import type { Operation } from "../backup/exclusiveOperation";
import type { ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";

interface BackupOptions {
  /** Asked once the archive exists. On false, nothing is uploaded. */
  canUpload?(sizeBytes: number): Promise<boolean>;
}

export function formatRevision({ journalId, changeCount }: BackupState): string {
  return `${journalId}:${changeCount}`;
}

/** On iOS, the zip library ignores read and write errors, and reports success for a short file. */
async function assertEncryptedEntry(
  { archives }: ServiceContext,
  archiveUri: string,
  expectedBytes: number,
): Promise<void> {
  function throwFailure(cause?: unknown): never {
    const message = `archiveUri ${archiveUri} has no encrypted entry of sizeBytes ${expectedBytes}`;
    throw new AppError("BACKUP_ENCRYPTION_FAILED", message, { cause });
  }

  const [entry] = await archives.list(archiveUri).catch(throwFailure);
  if (!entry?.isEncrypted || entry.sizeBytes !== expectedBytes) throwFailure();
}

async function createArchive(
  context: ServiceContext,
  operation: Operation,
  recoveryKey: string | null,
) {
  const { archives, fileSystem } = context;
  const plainUri = operation.directory.getFileUri("backup.zip");
  const archive = await createBackupArchive(context, plainUri, operation.startStep("archiving"));
  if (recoveryKey === null) return { ...archive, uri: plainUri };

  const uri = operation.directory.getFileUri("encrypted.zip");
  await assertFreeSpace(context, archive.sizeBytes);
  await archives.encrypt(plainUri, uri, recoveryKey, operation.startStep("encrypting"));
  await assertEncryptedEntry(context, uri, archive.sizeBytes);
  await fileSystem.remove(plainUri);
  return { ...archive, uri, sizeBytes: (await fileSystem.getFileSize(uri)) ?? 0 };
}

/** A server that refuses deletion still takes backups, so a failure here is only logged. */
async function removeVersions(
  target: CloudTarget,
  versions: StoredVersion[],
  { signal }: ProgressOptions,
): Promise<void> {
  for (const version of versions) {
    if (!signal?.aborted) await target.remove(version, { signal }).catch(console.error);
  }
}

async function uploadJournal(
  context: ServiceContext,
  operation: Operation,
  kind: TargetKind,
  isEncrypted: boolean,
  { canUpload }: BackupOptions,
): Promise<void> {
  const recoveryKey = isEncrypted ? await readRecoveryKey(context) : null;
  const target = await openTarget(context, kind);
  // Listing first finds a wrong password or a missing directory before the archive is built.
  const versions = await target.listAll(operation.startStep("preparing"));

  const archive = await createArchive(context, operation, recoveryKey);
  const { exportedAt, journalId, sizeBytes } = archive;
  if (canUpload && !(await canUpload(sizeBytes))) return;

  const options = operation.startStep("uploading");
  const name = createVersionName(
    { createdAt: exportedAt, journalId, sizeBytes, isEncrypted },
    versions,
  );
  const abandonedUploads = selectAbandonedUploads(versions, journalId);
  await removeVersions(target, abandonedUploads, options);
  await target.put(archive.uri, name, options);

  await updateTargetState(context, kind, {
    lastBackupAt: exportedAt,
    lastBackupRevision: formatRevision(archive),
    lastStatus: "ok",
    lastError: null,
    missingMediaCount: archive.missingMediaCount,
    isWaitingForWifi: false,
  });
  const expiredVersions = selectExpiredVersions(versions, journalId, {
    isUploadConfirmed: kind === "webdav",
  });
  await removeVersions(target, expiredVersions, options);
}

/** Uploads the journal as a new version, applies retention and stores the target's status. */
export async function backUpToTarget(
  context: ServiceContext,
  operation: Operation,
  kind: TargetKind,
  options: BackupOptions = {},
): Promise<void> {
  const { isEnabled, encryption } = await getTargetState(context, kind);
  if (!isEnabled) throw new AppError("TARGET_NOT_CONNECTED", `Target ${kind} is not enabled`);
  if (encryption === null) {
    throw new AppError("ENCRYPTION_NOT_CHOSEN", `Target ${kind} has encryption null`);
  }
  if (await context.database.read(isJournalEmpty)) {
    throw new AppError("JOURNAL_EMPTY", "The journal has no letter and no entry");
  }
  await recordFailureOf(context, kind, () =>
    uploadJournal(context, operation, kind, encryption === "encrypted", options),
  );
}
