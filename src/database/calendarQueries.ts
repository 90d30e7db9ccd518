import type { LocalDate } from "@/domain/dates";
import type { DayMood, Entry } from "@/domain/entry";
import type { LetterSummary } from "@/domain/letter";
import type { MoodKey } from "@/domain/moods";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { ENTRY_COLUMNS, loadEntryDetails, type EntryRow } from "./entryRepository";
import { LETTER_SUMMARY_COLUMNS } from "./letterRepository";
import { getFirst } from "./queries";

/** Both ends are inclusive. */
interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export function listDayMoods(sql: SqlExecutor, { start, end }: DateRange): Promise<DayMood[]> {
  return sql.getAll(
    `SELECT date, count(*) AS entryCount,
       (SELECT mood FROM entries AS latest WHERE latest.date = entries.date
        ORDER BY created_at DESC, id DESC LIMIT 1) AS mood
     FROM entries WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [start, end],
  );
}

export async function findFirstEntryDate(sql: SqlExecutor): Promise<LocalDate | null> {
  const row = await getFirst<{ date: LocalDate | null }>(
    sql,
    "SELECT min(date) AS date FROM entries",
  );
  return row?.date ?? null;
}

/** Lists the latest entry of `date`'s month and day in each earlier year, nearest year first. */
export async function listAnniversaryEntries(
  sql: SqlExecutor,
  date: LocalDate,
  limit: number,
): Promise<Entry[]> {
  // One index lookup for each year of the journal. CROSS JOIN fixes the join order.
  const rows = await sql.getAll<EntryRow>(
    `WITH RECURSIVE years (year) AS (
       SELECT CAST(substr(?, 1, 4) AS INTEGER) - 1
       UNION ALL
       SELECT year - 1 FROM years
       WHERE year > CAST(substr((SELECT min(date) FROM entries), 1, 4) AS INTEGER)
     )
     SELECT ${ENTRY_COLUMNS} FROM years CROSS JOIN entries ON entries.rowid = (
       SELECT rowid FROM entries WHERE date = printf('%04d', year) || substr(?, 5)
       ORDER BY created_at DESC, id DESC LIMIT 1
     )
     ORDER BY year DESC LIMIT ?`,
    [date, date, limit],
  );
  return loadEntryDetails(sql, rows);
}

/** Lists the moods that occur in the range, most frequent first. */
export function countEntriesByMood(
  sql: SqlExecutor,
  { start, end }: DateRange,
): Promise<{ mood: MoodKey; entryCount: number }[]> {
  return sql.getAll(
    `SELECT mood, count(*) AS entryCount FROM entries INDEXED BY entries_by_date
     WHERE date BETWEEN ? AND ? GROUP BY mood ORDER BY entryCount DESC, mood`,
    [start, end],
  );
}

/** Counts the entries of each pair of mood and tag in the range, most frequent first. */
export function countEntriesByMoodAndTag(
  sql: SqlExecutor,
  { start, end }: DateRange,
): Promise<{ mood: MoodKey; name: string; entryCount: number }[]> {
  // CROSS JOIN fixes the join order, so that only the entries in the range are visited.
  return sql.getAll(
    `SELECT mood, name, count(*) AS entryCount
     FROM entries INDEXED BY entries_by_date
     CROSS JOIN entry_tags ON entry_id = entries.id
     CROSS JOIN event_tags ON event_tags.id = tag_id
     WHERE date BETWEEN ? AND ? GROUP BY mood, tag_id ORDER BY entryCount DESC, name_key`,
    [start, end],
  );
}

export function countSealedLettersByDate(
  sql: SqlExecutor,
  { start, end }: DateRange,
): Promise<{ date: LocalDate; letterCount: number }[]> {
  return sql.getAll(
    `SELECT unlock_date AS date, count(*) AS letterCount
     FROM letters INDEXED BY letters_by_unlock_date
     WHERE state = 'sealed' AND unlock_date BETWEEN ? AND ? GROUP BY unlock_date`,
    [start, end],
  );
}

export function listSealedLettersOnDate(
  sql: SqlExecutor,
  date: LocalDate,
  limit: number,
): Promise<LetterSummary[]> {
  return sql.getAll(
    `SELECT ${LETTER_SUMMARY_COLUMNS} FROM letters INDEXED BY letters_by_unlock_date
     WHERE state = 'sealed' AND unlock_date = ? ORDER BY id LIMIT ?`,
    [date, limit],
  );
}
