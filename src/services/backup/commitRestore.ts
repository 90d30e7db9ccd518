import chunk from "lodash/chunk";

import { insertAttachments } from "@/database/attachmentRepository";
import { deleteJournalRecords, listAllAttachments } from "@/database/backupRecordRepository";
import { regenerateJournalId } from "@/database/backupStateRepository";
import { insertEntries } from "@/database/entryRepository";
import { insertEventTags } from "@/database/eventTagRepository";
import { insertLetters } from "@/database/letterRepository";
import { readSettings, writeSettings } from "@/database/preferenceRepository";
import { MEDIA_DIRECTORY, type Attachment } from "@/domain/attachment";
import { getMediaPath, type BackupData } from "@/domain/backup/format";
import { scaleProgress, type ProgressOptions } from "@/domain/progress";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { removeUnreferencedMedia } from "../attachments/mediaFiles";
import type { ServiceContext } from "../context";
import { unlockDueLetters } from "../letters/unlockLetters";
import { reconcileNotifications } from "../notifications/reconcileNotifications";
import { createCheckpoint } from "../zip/checkpoint";

const INSERT_BATCH_SIZE = 100;

export interface StagedBackup {
  data: BackupData;
  /** The staged file of each attachment that has one. */
  mediaUrisById: Map<string, string>;
}

const getLocalUris = (attachments: Attachment[]) => attachments.map(({ localUri }) => localUri);

/**
 * Returns the backup's attachments with their `localUri` on this phone. A path that is in use gets
 * a suffix, because the current journal needs its files until the transaction commits.
 */
async function assignLocalUris(
  { fileSystem, generateId }: ServiceContext,
  { data, mediaUrisById }: StagedBackup,
  currentAttachments: Attachment[],
): Promise<Attachment[]> {
  const fileNames = await fileSystem.listDirectory(fileSystem.getDocumentUri(MEDIA_DIRECTORY));
  const usedUris = new Set([
    ...fileNames.map((fileName) => `${MEDIA_DIRECTORY}/${fileName}`),
    ...getLocalUris(currentAttachments),
  ]);
  const currentById = new Map(currentAttachments.map((attachment) => [attachment.id, attachment]));
  const suffix = `.${generateId()}`;

  return data.attachments.map((attachment) => {
    const current = currentById.get(attachment.id);
    // This phone may hold the only copy of a file that the backup lacks.
    if (!mediaUrisById.has(attachment.id) && current?.sizeBytes === attachment.sizeBytes) {
      return { ...attachment, localUri: current.localUri };
    }
    const isUsed = usedUris.has(getMediaPath(attachment));
    return { ...attachment, localUri: getMediaPath(attachment, isUsed ? suffix : "") };
  });
}

async function moveMedia(
  { createdMediaUris, fileSystem }: ServiceContext,
  attachments: Attachment[],
  mediaUrisById: Map<string, string>,
  { onProgress }: ProgressOptions,
): Promise<void> {
  const passCheckpoint = createCheckpoint(undefined);
  for (const [index, { id, localUri }] of attachments.entries()) {
    const stagedUri = mediaUrisById.get(id);
    if (stagedUri === undefined) continue;
    createdMediaUris.add(localUri);
    await fileSystem.moveFile(stagedUri, fileSystem.getDocumentUri(localUri));
    onProgress?.((index + 1) / attachments.length);
    await passCheckpoint();
  }
}

async function replaceRecords(
  sql: SqlExecutor,
  { letters, entries, eventTags, attachments, settings }: BackupData,
  { onProgress }: ProgressOptions,
): Promise<void> {
  await deleteJournalRecords(sql);
  await regenerateJournalId(sql);
  await writeSettings(sql, { ...(await readSettings(sql)), ...settings });
  await insertEventTags(sql, eventTags);
  // A trigger refuses an attachment once its sealed letter exists.
  await insertAttachments(sql, attachments);

  const insertions = [
    ...chunk(letters, INSERT_BATCH_SIZE).map((batch) => () => insertLetters(sql, batch)),
    ...chunk(entries, INSERT_BATCH_SIZE).map((batch) => () => insertEntries(sql, batch)),
  ];
  for (const [index, insertBatch] of insertions.entries()) {
    await insertBatch();
    onProgress?.((index + 1) / insertions.length);
  }
}

/**
 * Moves the new media in beside the old, replaces every record in one transaction, and removes the
 * old media last. After a kill at any point, the rows are all old or all new and their files are
 * intact; orphan cleanup removes the other set.
 */
export async function commitRestore(
  context: ServiceContext,
  backup: StagedBackup,
  options: ProgressOptions,
): Promise<void> {
  const { database } = context;
  const currentAttachments = await database.read(listAllAttachments);
  const attachments = await assignLocalUris(context, backup, currentAttachments);
  try {
    await moveMedia(context, attachments, backup.mediaUrisById, scaleProgress(options, 0, 0.2));
    await database.write((sql) =>
      replaceRecords(sql, { ...backup.data, attachments }, scaleProgress(options, 0.2, 0.95)),
    );
  } catch (error) {
    await removeUnreferencedMedia(context, getLocalUris(attachments)).catch(console.error);
    throw error;
  }

  // The restore has succeeded, so these failures are only logged. The next launch repeats them.
  await unlockDueLetters(context).catch(console.error);
  await reconcileNotifications(context).catch(console.error);
  await removeUnreferencedMedia(context, getLocalUris(currentAttachments)).catch(console.error);
  await database.truncateLog().catch(console.error);
  options.onProgress?.(1);
}
