import { randomUUID } from "node:crypto";

import { SUGGESTED_MOOD_MAPPING, type ImportPreview } from "@/domain/daylio/preview";
import type { ServiceContext } from "@/services/context";
import { importDaylioRows } from "@/services/import/importDaylioRows";
import { previewDaylioImport } from "@/services/import/previewDaylioImport";
import { writeFileBytes } from "@/services/storage/fileContents";

/** Builds a CSV whose rows hold full_date, time, mood, activities, note_title and note. */
export function buildDaylioCsv(rows: string[]): string {
  return ["full_date,time,mood,activities,note_title,note", ...rows, ""].join("\n");
}

export async function previewCsv(
  context: ServiceContext,
  content: string | Uint8Array,
): Promise<ImportPreview> {
  const uri = context.fileSystem.getCacheUri(`${randomUUID()}.csv`);
  await writeFileBytes(context.fileSystem, uri, Buffer.from(content));
  return previewDaylioImport(context, uri);
}

/** Previews and imports `csv`, and returns the number of entries added. */
export async function importCsv(
  context: ServiceContext,
  csv: string,
  moodMapping = SUGGESTED_MOOD_MAPPING,
): Promise<number> {
  return importDaylioRows(context, (await previewCsv(context, csv)).newRows, moodMapping);
}
