import type { LetterSummary } from "@/domain/letter";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { ENTRY_COLUMNS, type EntryRow } from "./entryRepository";
import { LETTER_SUMMARY_COLUMNS } from "./letterRepository";

/** Oldest first, and without bodies. */
export function listAllLetterSummaries(sql: SqlExecutor): Promise<LetterSummary[]> {
  return sql.getAll(
    `SELECT ${LETTER_SUMMARY_COLUMNS} FROM letters ORDER BY coalesce(sealed_at, created_at), id`,
  );
}

export function countEntriesByYear(
  sql: SqlExecutor,
): Promise<{ year: string; entryCount: number }[]> {
  return sql.getAll(
    `SELECT substr(date, 1, 4) AS year, COUNT(*) AS entryCount FROM entries
     GROUP BY year ORDER BY year`,
  );
}

/** Returns up to `limit` entries that follow `previousRow`, oldest first. */
export function listEntriesAfter(
  sql: SqlExecutor,
  previousRow: Pick<EntryRow, "date" | "createdAt" | "id"> | undefined,
  limit: number,
): Promise<EntryRow[]> {
  const { date = "", createdAt = "", id = "" } = previousRow ?? {};
  return sql.getAll(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE (date, created_at, id) > (?, ?, ?)
     ORDER BY date, created_at, id LIMIT ?`,
    [date, createdAt, id, limit],
  );
}
