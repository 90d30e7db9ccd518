import { Buffer } from "buffer";

import { backupSettingsSchema } from "@/domain/backup/format";
import { commitRestore } from "@/services/backup/commitRestore";
import { getCurrentTime, type ServiceContext } from "@/services/context";
import { writeFileBytes } from "@/services/storage/fileContents";

import {
  generateJournal,
  JOURNAL_SHAPES,
  type JournalName,
  type JournalRecords,
} from "./generateJournal";
import samplePhotos from "../sampleData/samplePhotos.json";

/** The browser's file system is slow with thousands of files, so older photos show as missing. */
const PHOTO_FILE_COUNT = 200;

/** Replaces the journal with `records`, as a restore of a backup without media does. */
export function replaceJournal(context: ServiceContext, records: JournalRecords): Promise<void> {
  const settings = backupSettingsSchema.parse({});
  const data = { ...records, settings, exportedAt: getCurrentTime(context).now };
  return commitRestore(context, { data, mediaUrisById: new Map() }, {});
}

/** Replaces the journal with a generated one, and writes the files of its newest photos. */
export async function loadGeneratedJournal(
  context: ServiceContext,
  name: JournalName,
): Promise<void> {
  const { fileSystem } = context;
  const records = generateJournal(JOURNAL_SHAPES[name], getCurrentTime(context).today);
  await replaceJournal(context, records);
  for (const [index, { localUri }] of records.attachments.slice(-PHOTO_FILE_COUNT).entries()) {
    const bytes = Buffer.from(samplePhotos[index % samplePhotos.length] ?? "", "base64");
    await writeFileBytes(fileSystem, fileSystem.getDocumentUri(localUri), new Uint8Array(bytes));
  }
}
