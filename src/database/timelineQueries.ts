import type { LocalDate } from "@/domain/dates";
import type { LetterSummary } from "@/domain/letter";
import type { PageRequest } from "@/domain/page";
import type { TimelineCursor, TimelineItem } from "@/domain/timeline";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { ENTRY_COLUMNS, loadEntryDetails, type EntryRow } from "./entryRepository";
import { LETTER_SUMMARY_COLUMNS } from "./letterRepository";

/** Sorts after every day, instant and id, so the first page needs no statement of its own. */
const MAX_KEY = "\uffff";
const FIRST_CURSOR: TimelineCursor = { date: MAX_KEY, time: MAX_KEY, id: MAX_KEY };

export type EntryItem = Extract<TimelineItem, { type: "entry" }>;

async function loadEntryItems(sql: SqlExecutor, rows: EntryRow[]): Promise<EntryItem[]> {
  const entries = await loadEntryDetails(sql, rows);
  return entries.map((entry) => ({
    type: "entry",
    date: entry.date,
    time: entry.createdAt,
    id: entry.id,
    entry,
  }));
}

/** Lists the entries before `cursor`, newest first. */
export async function listEntryItems(
  sql: SqlExecutor,
  { cursor, limit }: PageRequest<TimelineCursor>,
): Promise<EntryItem[]> {
  const { date, time, id } = cursor ?? FIRST_CURSOR;
  const rows = await sql.getAll<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE (date, created_at, id) < (?, ?, ?)
     ORDER BY date DESC, created_at DESC, id DESC LIMIT ?`,
    [date, time, id, limit],
  );
  return loadEntryItems(sql, rows);
}

/** Lists the entries of `date` before `cursor`, newest first. */
export async function listEntryItemsOnDate(
  sql: SqlExecutor,
  date: LocalDate,
  { cursor, limit }: PageRequest<TimelineCursor>,
): Promise<EntryItem[]> {
  const { time, id } = cursor ?? FIRST_CURSOR;
  const rows = await sql.getAll<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE date = ? AND (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [date, time, id, limit],
  );
  return loadEntryItems(sql, rows);
}

/** Lists the first readings before `cursor`, newest first. An unread letter has a NULL key. */
export async function listLetterItems(
  sql: SqlExecutor,
  { cursor, limit }: PageRequest<TimelineCursor>,
): Promise<TimelineItem[]> {
  const { date, time, id } = cursor ?? FIRST_CURSOR;
  const letters = await sql.getAll<LetterSummary & { firstReadDate: string; firstReadAt: string }>(
    `SELECT ${LETTER_SUMMARY_COLUMNS} FROM letters
     WHERE first_read_date IS NOT NULL AND (first_read_date, first_read_at, id) < (?, ?, ?)
     ORDER BY first_read_date DESC, first_read_at DESC, id DESC LIMIT ?`,
    [date, time, id, limit],
  );
  return letters.map((letter) => ({
    type: "letter",
    date: letter.firstReadDate,
    time: letter.firstReadAt,
    id: letter.id,
    letter,
  }));
}
