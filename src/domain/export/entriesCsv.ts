import Papa from "papaparse";

import { toLocalTime } from "../dates";
import type { ExportedEntry } from "./exportedRecords";

const COLUMN_NAMES = [
  "date",
  "time",
  "mood",
  "events",
  "note",
  "latitude",
  "longitude",
  "place",
  "photos",
];
const LIST_SEPARATOR = " | ";

/**
 * Text that a spreadsheet would evaluate; Papa prefixes it with an apostrophe. Papa's own pattern
 * misses multi-line cells, leading spaces and the full-width signs.
 */
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function formatRow(cells: (string | number | null)[]): string {
  const quotes = cells.map((cell) => typeof cell === "string");
  return `${Papa.unparse([cells], { quotes, escapeFormulae: FORMULA_START })}\r\n`;
}

/** Without the byte order mark, Excel reads the file in a legacy encoding. */
export const CSV_HEADER = Papa.BYTE_ORDER_MARK + formatRow(COLUMN_NAMES);

export function formatEntryRow(entry: ExportedEntry): string {
  return formatRow([
    entry.date,
    toLocalTime(entry.createdAt),
    entry.mood,
    entry.tags.map((tag) => tag.name).join(LIST_SEPARATOR),
    entry.note,
    entry.latitude,
    entry.longitude,
    entry.placeLabel,
    entry.photos.flatMap((photo) => photo.path ?? []).join(LIST_SEPARATOR),
  ]);
}
