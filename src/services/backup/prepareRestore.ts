import { readJournalSize } from "@/database/backupRecordRepository";
import type { Attachment } from "@/domain/attachment";
import { DATA_FILE_NAME, type JournalCounts } from "@/domain/backup/format";
import { parseBackupData } from "@/domain/backup/parseBackupData";
import type { Instant } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { scaleProgress, type ProgressOptions } from "@/domain/progress";

import { commitRestore, type StagedBackup } from "./commitRestore";
import { extractBackup, type ExtractBackupOptions, type ExtractedFile } from "./extractBackup";
import type { ServiceContext } from "../context";
import { readFileBytes } from "../storage/fileContents";
import { createTemporaryDirectory, type TemporaryDirectory } from "../storage/temporaryFiles";
import { createCheckpoint } from "../zip/checkpoint";

const DECODE_CHUNK_BYTES = 64 * 1024;

export interface RestoreComparison {
  exportedAt: Instant;
  backupCounts: JournalCounts;
  currentCounts: JournalCounts;
  /** The attachments that have a record but no file in the backup. */
  missingMediaCount: number;
}

export interface PreparedRestore extends RestoreComparison {
  /** Replaces the journal with the backup. It cannot be cancelled, and it ends with `discard`. */
  commit(options?: Pick<ProgressOptions, "onProgress">): Promise<void>;
  /** Removes the staged files. */
  discard(): Promise<void>;
}

async function assertExtractedSize({ fileSystem }: ServiceContext, uri: string, expected: number) {
  const sizeBytes = await fileSystem.getFileSize(uri);
  if (sizeBytes !== expected) {
    throw new AppError("BACKUP_CORRUPT", `${uri} has sizeBytes ${sizeBytes}, expected ${expected}`);
  }
}

/** Decodes UTF-8 without its byte order mark. Expo's decoder is JavaScript, so it runs in chunks. */
async function decodeText(bytes: Uint8Array, passCheckpoint: () => Promise<void>): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    await passCheckpoint();
    const end = offset + DECODE_CHUNK_BYTES;
    try {
      parts.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
    } catch (cause) {
      throw new AppError("BACKUP_CORRUPT", `${DATA_FILE_NAME} is not valid UTF-8`, { cause });
    }
  }
  return parts.join("");
}

/** Returns the URI of each attachment's extracted file, by attachment id. */
async function matchMediaFiles(
  context: ServiceContext,
  attachments: Attachment[],
  filesByPath: Map<string, ExtractedFile>,
  passCheckpoint: () => Promise<void>,
): Promise<Map<string, string>> {
  const mediaUrisById = new Map<string, string>();
  const unmatchedFiles = new Map(filesByPath);
  const missingSizes = new Set<number>();
  for (const { id, localUri, sizeBytes } of attachments) {
    await passCheckpoint();
    const file = filesByPath.get(localUri);
    if (!file) {
      missingSizes.add(sizeBytes);
      continue;
    }
    await assertExtractedSize(context, file.uri, sizeBytes);
    mediaUrisById.set(id, file.uri);
    unmatchedFiles.delete(localUri);
  }

  // No checksum covers an entry's name, so a damaged name would pass for a missing file.
  if ([...unmatchedFiles.values()].some((file) => missingSizes.has(file.sizeBytes))) {
    throw new AppError("BACKUP_CORRUPT", "An unreferenced entry has a missing file's sizeBytes");
  }
  return mediaUrisById;
}

async function stageBackup(
  context: ServiceContext,
  archiveUri: string,
  staging: TemporaryDirectory,
  options: ExtractBackupOptions,
): Promise<StagedBackup> {
  const { dataFile, filesByPath } = await extractBackup(context, archiveUri, staging, {
    ...options,
    ...scaleProgress(options, 0, 0.7),
  });
  const { onProgress } = scaleProgress(options, 0.7, 1);
  const passCheckpoint = createCheckpoint(options.signal);

  await assertExtractedSize(context, dataFile.uri, dataFile.sizeBytes);
  const bytes = await readFileBytes(context.fileSystem, dataFile.uri);
  const data = await parseBackupData(await decodeText(bytes, passCheckpoint), (fraction) => {
    onProgress?.(fraction);
    return passCheckpoint();
  });
  const { attachments } = data;
  const mediaUrisById = await matchMediaFiles(context, attachments, filesByPath, passCheckpoint);
  return { data, mediaUrisById };
}

/**
 * Extracts and validates a backup without changing the journal. Rejects with `BACKUP_KEY_REQUIRED`
 * when the stored key does not open it, and with `BACKUP_KEY_WRONG` when `recoveryKey` does not.
 */
export async function prepareRestore(
  context: ServiceContext,
  archiveUri: string,
  options: ExtractBackupOptions = {},
): Promise<PreparedRestore> {
  const staging = await createTemporaryDirectory(context);
  const discard = () => staging.remove().catch(console.error);
  try {
    const backup = await stageBackup(context, archiveUri, staging, options);
    const { exportedAt, letters, entries, attachments } = backup.data;
    return {
      exportedAt,
      backupCounts: {
        letterCount: letters.length,
        entryCount: entries.length,
        attachmentCount: attachments.length,
      },
      currentCounts: await context.database.read(readJournalSize),
      missingMediaCount: attachments.length - backup.mediaUrisById.size,
      commit: ({ onProgress } = {}) =>
        commitRestore(context, backup, { onProgress }).finally(discard),
      discard,
    };
  } catch (error) {
    await discard();
    throw error;
  }
}
