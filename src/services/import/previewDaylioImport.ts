import { filterNewRows } from "@/database/importQueries";
import { readRecordBatches } from "@/domain/daylio/csvRecords";
import { findHeader } from "@/domain/daylio/header";
import { buildImportPreview, type ImportPreview } from "@/domain/daylio/preview";
import { createRowParser, type DaylioRow, type SkippedRow } from "@/domain/daylio/rows";
import { AppError } from "@/domain/errors";
import type { ProgressOptions } from "@/domain/progress";

import { getCurrentTime, type ServiceContext } from "../context";
import { readFileBytes } from "../storage/fileContents";
import { assertFreeSpace } from "../storage/freeSpace";
import { createTemporaryDirectory } from "../storage/temporaryFiles";
import { createCheckpoint } from "../zip/checkpoint";

const MAX_IMPORT_BYTES = 50_000_000;
/** Every row stays in memory until the import ends. */
const MAX_IMPORT_ROW_COUNT = 200_000;
const DECODE_CHUNK_BYTES = 64 * 1024;

/** Android's file providers disagree on the type of a CSV. */
const CSV_MIME_TYPES = [
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];

function assertImportSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_BYTES) return;
  throw new AppError(
    "IMPORT_FILE_TOO_LARGE",
    `sizeBytes ${sizeBytes} exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`,
  );
}

/** Expo's TextDecoder is JavaScript, so a whole file in one call would block the UI for seconds. */
async function decodeText(bytes: Uint8Array, signal: AbortSignal | undefined): Promise<string> {
  const passCheckpoint = createCheckpoint(signal);
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    const endOffset = offset + DECODE_CHUNK_BYTES;
    try {
      parts.push(
        decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }),
      );
    } catch (error) {
      const message = `The chunk at offset ${offset} is not valid UTF-8`;
      throw new AppError("IMPORT_NOT_UTF8", message, { cause: error });
    }
    await passCheckpoint();
  }
  return parts.join("");
}

/** Returns the file's text with "\n" line breaks and without NUL, at which SQLite ends a string. */
async function readCsvText(
  { fileSystem }: ServiceContext,
  uri: string,
  signal: AbortSignal | undefined,
): Promise<string> {
  const sizeBytes = (await fileSystem.getFileSize(uri)) ?? 0;
  assertImportSize(sizeBytes);
  if (sizeBytes === 0) throw new AppError("IMPORT_FILE_EMPTY", "sizeBytes is 0");
  const text = await decodeText(await readFileBytes(fileSystem, uri), signal);
  return text.replace(/\r\n?/g, "\n").replaceAll("\0", "");
}

/** Reads the Daylio CSV at `uri` and compares it with the journal. It writes nothing. */
export async function previewDaylioImport(
  context: ServiceContext,
  uri: string,
  { signal, onProgress }: ProgressOptions = {},
): Promise<ImportPreview> {
  const passCheckpoint = createCheckpoint(signal);
  const text = await readCsvText(context, uri, signal);
  const header = findHeader(text);
  const readBatches = () => readRecordBatches(text, header.delimiter, header.line + 1);
  const [firstBatch] = readBatches();
  const parseRow = createRowParser(
    header,
    firstBatch?.records ?? [],
    getCurrentTime(context).today,
  );
  const newRows: DaylioRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let rowCount = 0;

  for (const { records, endOffset } of readBatches()) {
    const rows: DaylioRow[] = [];
    for (const record of records) {
      await passCheckpoint();
      const row = parseRow(record);
      if ("reason" in row) skippedRows.push(row);
      else rows.push(row);
    }
    rowCount += records.length;
    if (rowCount > MAX_IMPORT_ROW_COUNT) {
      throw new AppError(
        "IMPORT_TOO_MANY_ROWS",
        `rowCount ${rowCount} exceeds MAX_IMPORT_ROW_COUNT ${MAX_IMPORT_ROW_COUNT}`,
      );
    }
    newRows.push(...(await context.database.read((sql) => filterNewRows(sql, rows))));
    onProgress?.(endOffset / text.length);
    await passCheckpoint();
  }

  if (rowCount === 0) throw new AppError("IMPORT_FILE_EMPTY", "The file has only a header");
  return buildImportPreview(newRows, rowCount - newRows.length - skippedRows.length, skippedRows);
}

/** A file handle cannot seek in every Android provider, so the user's original is copied first. */
async function previewOriginalFile(
  context: ServiceContext,
  uri: string,
  options: ProgressOptions,
): Promise<ImportPreview> {
  const directory = await createTemporaryDirectory(context);
  try {
    const copyUri = directory.getFileUri("import.csv");
    await context.fileSystem.copyFile(uri, copyUri);
    return await previewDaylioImport(context, copyUri, options);
  } finally {
    await directory.remove();
  }
}

/** Opens the file picker and previews the chosen file. Returns null when the user cancels. */
export async function pickDaylioFile(
  context: ServiceContext,
  options: ProgressOptions = {},
): Promise<{ fileName: string; preview: ImportPreview } | null> {
  const file = await context.documents.pickInPlace(CSV_MIME_TYPES);
  if (!file) return null;
  try {
    const sizeBytes = file.sizeBytes ?? 0;
    assertImportSize(sizeBytes);
    await assertFreeSpace(context, sizeBytes);
    options.onProgress?.(0);
    const previewFile = file.isCopy ? previewDaylioImport : previewOriginalFile;
    return { fileName: file.name, preview: await previewFile(context, file.uri, options) };
  } finally {
    if (file.isCopy) await context.fileSystem.remove(file.uri);
  }
}
