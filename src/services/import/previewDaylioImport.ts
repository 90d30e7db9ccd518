import { filterNewRows } from "@/database/importQueries";
import { readRecordBatches } from "@/domain/daylio/csvRecords";
import { findHeader } from "@/domain/daylio/header";
import { buildImportPreview, type ImportPreview } from "@/domain/daylio/preview";
import { createRowParser, type DaylioRow, type SkippedRow } from "@/domain/daylio/rows";
import { AppError } from "@/domain/errors";
import type { ProgressOptions } from "@/domain/progress";

import { getCurrentTime, type ServiceContext } from "../context";
import { readFileBytes } from "../storage/fileContents";
import { createCheckpoint } from "../zip/checkpoint";

const MAX_IMPORT_BYTES = 50_000_000;
/** Every row stays in memory until the import ends. */
const MAX_IMPORT_ROW_COUNT = 200_000;

/** Android's file providers disagree on the type of a CSV. */
const CSV_MIME_TYPES = [
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError("IMPORT_NOT_UTF8", "The file is not valid UTF-8", { cause: error });
  }
}

/** Returns the file's text, with "\n" for every line break. */
async function readCsvText({ fileSystem }: ServiceContext, uri: string): Promise<string> {
  const sizeBytes = (await fileSystem.getFileSize(uri)) ?? 0;
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new AppError(
      "IMPORT_FILE_TOO_LARGE",
      `sizeBytes ${sizeBytes} exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`,
    );
  }
  if (sizeBytes === 0) throw new AppError("IMPORT_FILE_EMPTY", "sizeBytes is 0");
  return decodeText(await readFileBytes(fileSystem, uri)).replace(/\r\n?/g, "\n");
}

/** Reads the Daylio CSV at `uri` and compares it with the journal. It writes nothing. */
export async function previewDaylioImport(
  context: ServiceContext,
  uri: string,
  { signal, onProgress }: ProgressOptions = {},
): Promise<ImportPreview> {
  const passCheckpoint = createCheckpoint(signal);
  const text = await readCsvText(context, uri);
  const header = findHeader(text);
  const parseRow = createRowParser(header, getCurrentTime(context).today);
  const newRows: DaylioRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let rowCount = 0;

  for (const { records, endOffset } of readRecordBatches(text, header.delimiter, header.line + 1)) {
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

/** Opens the file picker and previews the chosen file. Returns null when the user cancels. */
export async function pickDaylioFile(
  context: ServiceContext,
  options: ProgressOptions = {},
): Promise<{ fileName: string; preview: ImportPreview } | null> {
  const file = await context.documents.pick(CSV_MIME_TYPES);
  if (!file) return null;
  try {
    options.onProgress?.(0);
    return { fileName: file.name, preview: await previewDaylioImport(context, file.uri, options) };
  } finally {
    await context.fileSystem.remove(file.uri);
  }
}
