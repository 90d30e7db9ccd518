import sumBy from "lodash/sumBy";

import { MEDIA_DIRECTORY, type AttachmentFile } from "@/domain/attachment";
import type { LocalDate } from "@/domain/dates";
import type { ExportedAttachment } from "@/domain/export/exportedRecords";
import { scaleProgress, type ProgressOptions } from "@/domain/progress";
import type { FileSystem } from "@/platform/fileSystem/types";

import type { ServiceContext } from "../context";
import { renderJournal } from "./renderJournal";
import { writeTextFile } from "./writeTextFile";
import { assertFreeSpace } from "../storage/freeSpace";
import { createTemporaryDirectory, type TemporaryDirectory } from "../storage/temporaryFiles";
import { writeZip } from "../zip/writeZip";

const PAGE_PATH = "index.html";
const CSV_PATH = "entries.csv";

/** The share of the progress bar that rendering takes; the zip takes the rest. */
const RENDERING_FRACTION = 0.4;

interface ZipFile {
  path: string;
  fileUri: string;
  sizeBytes: number;
}

interface ReadableExportOptions extends ProgressOptions {
  uses24HourClock?: boolean;
}

export interface ReadableExport {
  /** The attachments whose file was not on the device. The page names each one. */
  missingFileCount: number;
}

function createMediaCollector(fileSystem: FileSystem) {
  const media = { files: [] as ZipFile[], missingFileCount: 0 };

  async function addFile(file: AttachmentFile, date: LocalDate): Promise<ExportedAttachment> {
    const { type, fileName, localUri } = file;
    const fileUri = fileSystem.getDocumentUri(localUri);
    const sizeBytes = await fileSystem.getFileSize(fileUri);
    if (sizeBytes === null) {
      media.missingFileCount += 1;
      return { type, fileName, path: null };
    }
    const path = localUri.replace(`${MEDIA_DIRECTORY}/`, `${MEDIA_DIRECTORY}/${date}-`);
    media.files.push({ path, fileUri, sizeBytes });
    return { type, fileName, path };
  }

  const addMedia = (files: AttachmentFile[], date: LocalDate) =>
    Promise.all(files.map((file) => addFile(file, date)));
  return { media, addMedia };
}

/** Renders the page and the CSV into `directory`, and lists every file of the zip. */
async function stageFiles(
  context: ServiceContext,
  directory: TemporaryDirectory,
  { uses24HourClock = true, ...progressOptions }: ReadableExportOptions,
): Promise<{ files: ZipFile[]; missingFileCount: number }> {
  const { fileSystem } = context;
  const { media, addMedia } = createMediaCollector(fileSystem);
  const page = { path: PAGE_PATH, fileUri: directory.getFileUri(PAGE_PATH), sizeBytes: 0 };
  const csv = { path: CSV_PATH, fileUri: directory.getFileUri(CSV_PATH), sizeBytes: 0 };

  page.sizeBytes = await writeTextFile(fileSystem, page.fileUri, async (appendHtml) => {
    csv.sizeBytes = await writeTextFile(fileSystem, csv.fileUri, (appendCsv) =>
      renderJournal(context, { uses24HourClock, appendHtml, appendCsv, addMedia }, progressOptions),
    );
  });
  return { files: [page, csv, ...media.files], missingFileCount: media.missingFileCount };
}

/** Writes a zip of the entries and read letters. A failure or cancellation leaves no file. */
export async function writeReadableExport(
  context: ServiceContext,
  destinationUri: string,
  options: ReadableExportOptions = {},
): Promise<ReadableExport> {
  await assertFreeSpace(context);
  const stagingDirectory = await createTemporaryDirectory(context);
  try {
    const { files, missingFileCount } = await stageFiles(context, stagingDirectory, {
      ...options,
      ...scaleProgress(options, 0, RENDERING_FRACTION),
    });
    await assertFreeSpace(context, sumBy(files, "sizeBytes"));
    await writeZip(context, destinationUri, files, scaleProgress(options, RENDERING_FRACTION, 1));
    return { missingFileCount };
  } finally {
    await stagingDirectory.remove();
  }
}
