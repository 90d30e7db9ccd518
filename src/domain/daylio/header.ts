import Papa from "papaparse";

import { AppError } from "../errors";

const DELIMITERS = [",", ";", "\t"];
const REQUIRED_COLUMNS = ["full_date", "time", "mood", "activities", "note"] as const;

/** A spreadsheet can leave a title, a "sep=" line or empty rows above the header. */
const MAX_HEADER_LINE = 20;
const MAX_HEADER_LENGTH = 10_000;

export type DaylioColumn = (typeof REQUIRED_COLUMNS)[number] | "note_title" | "scales";

export interface DaylioHeader {
  line: number;
  delimiter: string;
  /** Lower case, in file order. */
  columnNames: string[];
}

function parseColumnNames(line: string, delimiter: string): string[] {
  const [cells = []] = Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), { delimiter }).data;
  return cells.map((cell) => cell.trim().toLowerCase().replace(/[ -]/g, "_"));
}

function assertRequiredColumns(columnNames: string[]): void {
  for (const column of REQUIRED_COLUMNS) {
    const columnCount = columnNames.filter((name) => name === column).length;
    if (columnCount !== 1) {
      throw new AppError(
        "IMPORT_COLUMNS_INVALID",
        `column ${column} occurs ${columnCount} times; expected 1`,
      );
    }
  }
}

/** Finds the first line that has a `full_date` column, and the delimiter that reveals it. */
export function findHeader(text: string): DaylioHeader {
  for (const [index, line] of text.split("\n", MAX_HEADER_LINE).entries()) {
    for (const delimiter of DELIMITERS) {
      const columnNames = parseColumnNames(line, delimiter);
      if (!columnNames.includes("full_date")) continue;
      assertRequiredColumns(columnNames);
      return { line: index + 1, delimiter, columnNames };
    }
  }
  throw new AppError(
    "IMPORT_DATE_COLUMN_MISSING",
    `column full_date is not in the first ${MAX_HEADER_LINE} lines`,
  );
}
