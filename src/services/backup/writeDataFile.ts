import {
  listAttachmentRecords,
  listEntryRecords,
  listEventTagRecords,
  listLetterRecords,
} from "@/database/backupRecordRepository";
import type { BackupState } from "@/database/backupStateRepository";
import { readSettings } from "@/database/preferenceRepository";
import type { Attachment } from "@/domain/attachment";
import {
  backupSettingsSchema,
  DATA_FILE_NAME,
  getMediaPath,
  MAX_DATA_FILE_BYTES,
  SCHEMA_VERSION,
} from "@/domain/backup/format";
import type { Instant } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import type { FileWriter } from "@/platform/fileSystem/types";

import type { JournalSnapshot } from "./journalSnapshot";
import { getCurrentTime, type ServiceContext } from "../context";
import { createCheckpoint } from "../zip/checkpoint";
import type { FileEntry } from "../zip/writeZip";

/** The state of the journal that data.json holds. */
interface DataFileSummary extends BackupState {
  exportedAt: Instant;
  dataFileBytes: number;
  mediaEntries: FileEntry[];
  missingMediaCount: number;
}

function createJsonWriter(writer: FileWriter, passCheckpoint: () => Promise<void>) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let separator = "";

  async function writeText(text: string): Promise<void> {
    await passCheckpoint();
    const bytes = encoder.encode(text);
    byteCount += bytes.length;
    if (byteCount > MAX_DATA_FILE_BYTES) {
      throw new AppError(
        "JOURNAL_TOO_LARGE",
        `${DATA_FILE_NAME} exceeds MAX_DATA_FILE_BYTES ${MAX_DATA_FILE_BYTES}`,
      );
    }
    await writer.write(bytes);
  }

  return {
    write: writeText,
    getByteCount: () => byteCount,
    startArray(name: string): Promise<void> {
      separator = "\n";
      return writeText(`,\n"${name}":[`);
    },
    async appendItems(items: object[]): Promise<void> {
      await writeText(separator + items.map((item) => JSON.stringify(item)).join(",\n"));
      separator = ",\n";
    },
    endArray: () => writeText("\n]"),
  };
}

type JsonWriter = ReturnType<typeof createJsonWriter>;

async function writeTable(
  json: JsonWriter,
  name: string,
  listPage: (afterId: string) => Promise<{ id: string }[]>,
): Promise<void> {
  await json.startArray(name);
  for (
    let page = await listPage("");
    page.length > 0;
    page = await listPage(page.at(-1)?.id ?? "")
  ) {
    await json.appendItems(page);
  }
  await json.endArray();
}

async function writeRecords(json: JsonWriter, { read }: JournalSnapshot): Promise<void> {
  const settings = backupSettingsSchema.parse(await read(readSettings));
  await json.write(`,\n"settings":${JSON.stringify(settings)}`);
  await writeTable(json, "letters", (afterId) => read((sql) => listLetterRecords(sql, afterId)));
  await writeTable(json, "entries", (afterId) => read((sql) => listEntryRecords(sql, afterId)));
  await writeTable(json, "eventTags", (afterId) =>
    read((sql) => listEventTagRecords(sql, afterId)),
  );
}

/** Writes the attachment records, and returns a zip entry for each file that exists. */
async function writeAttachments(
  { fileSystem }: ServiceContext,
  json: JsonWriter,
  { read }: JournalSnapshot,
  passCheckpoint: () => Promise<void>,
) {
  const mediaEntries: FileEntry[] = [];
  let missingMediaCount = 0;
  await writeTable(json, "attachments", async (afterId) => {
    const records: Attachment[] = [];
    for (const attachment of await read((sql) => listAttachmentRecords(sql, afterId))) {
      await passCheckpoint();
      const path = getMediaPath(attachment);
      const fileUri = fileSystem.getDocumentUri(attachment.localUri);
      // A restore compares the sizes, so the record takes the size of the file as it is now.
      const sizeBytes = await fileSystem.getFileSize(fileUri);
      if (sizeBytes === null) missingMediaCount += 1;
      else mediaEntries.push({ path, fileUri, sizeBytes });
      records.push({ ...attachment, localUri: path, sizeBytes: sizeBytes ?? attachment.sizeBytes });
    }
    return records;
  });
  return { mediaEntries, missingMediaCount };
}

/** Writes data.json page by page, one record per line. */
export async function writeDataFile(
  context: ServiceContext,
  snapshot: JournalSnapshot,
  destinationUri: string,
  signal: AbortSignal | undefined,
): Promise<DataFileSummary> {
  const exportedAt = getCurrentTime(context).now;
  const passCheckpoint = createCheckpoint(signal);
  const writer = await context.fileSystem.openWriter(destinationUri);
  try {
    const json = createJsonWriter(writer, passCheckpoint);
    await json.write(`{\n"schemaVersion":${SCHEMA_VERSION},\n"exportedAt":"${exportedAt}"`);
    await writeRecords(json, snapshot);
    const media = await writeAttachments(context, json, snapshot, passCheckpoint);
    await json.write("\n}\n");
    return { ...snapshot.state, ...media, exportedAt, dataFileBytes: json.getByteCount() };
  } finally {
    await writer.close();
  }
}
