import type { Instant } from "@/domain/dates";
import type { LetterKind, LetterState, LetterSummary } from "@/domain/letter";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { LETTER_SUMMARY_COLUMNS } from "./letterRepository";
import { getFirst } from "./queries";

/** A null field matches every letter. */
export interface LetterFilter {
  kind: LetterKind | null;
  state: LetterState | null;
}

export type CreationCursor = Pick<LetterSummary, "createdAt" | "id">;
export type UnlockCursor = Pick<LetterSummary, "unlockedAt" | "id">;

/** Lists the letters that match `filter` and follow `cursor`, newest first. */
export function listLettersByCreation(
  sql: SqlExecutor,
  { kind, state }: LetterFilter,
  cursor: CreationCursor | null,
  limit: number,
): Promise<LetterSummary[]> {
  return sql.getAll(
    `SELECT ${LETTER_SUMMARY_COLUMNS} FROM letters WHERE TRUE
     ${kind ? "AND kind = ?" : ""}
     ${state ? "AND state = ?" : ""}
     ${cursor ? "AND (created_at, id) < (?, ?)" : ""}
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [
      ...(kind ? [kind] : []),
      ...(state ? [state] : []),
      ...(cursor ? [cursor.createdAt, cursor.id] : []),
      limit,
    ],
  );
}

/** Lists the letters in `state` that follow `cursor`, most recently unlocked first. */
export function listLettersByUnlockTime(
  sql: SqlExecutor,
  state: "unlocked" | "read",
  cursor: UnlockCursor | null,
  limit: number,
): Promise<LetterSummary[]> {
  return sql.getAll(
    `SELECT ${LETTER_SUMMARY_COLUMNS} FROM letters WHERE state = ?
     ${cursor ? "AND (unlocked_at, id) < (?, ?)" : ""}
     ORDER BY unlocked_at DESC, id DESC LIMIT ?`,
    [state, ...(cursor ? [cursor.unlockedAt, cursor.id] : []), limit],
  );
}

/** Lists the sealed date letters, earliest `unlockDate` first. */
export function listUpcomingLetters(sql: SqlExecutor, limit: number): Promise<LetterSummary[]> {
  return sql.getAll(
    `SELECT ${LETTER_SUMMARY_COLUMNS} FROM letters INDEXED BY letters_by_unlock_date
     WHERE state = 'sealed' AND unlock_date IS NOT NULL AND kind = 'date'
     ORDER BY unlock_date, id LIMIT ?`,
    [limit],
  );
}

/** Lists letter `id` with at most `limit` ancestors and `limit` descendants, oldest first. */
export function listLetterChain(
  sql: SqlExecutor,
  id: string,
  limit: number,
): Promise<LetterSummary[]> {
  return sql.getAll(
    `WITH RECURSIVE
       ancestors (letter_id) AS (
         SELECT ? UNION SELECT reply_to_id FROM ancestors JOIN letters ON id = letter_id LIMIT ?
       ),
       descendants (letter_id) AS (
         SELECT ? UNION SELECT id FROM descendants JOIN letters ON reply_to_id = letter_id LIMIT ?
       )
     SELECT ${LETTER_SUMMARY_COLUMNS} FROM letters
     WHERE id IN (SELECT letter_id FROM ancestors UNION SELECT letter_id FROM descendants)
     ORDER BY created_at, id`,
    [id, limit + 1, id, limit + 1],
  );
}

/**
 * Returns the ids of at most `limit` read letters on each side of a pivot, in creation order. The
 * pivot is the letter at `pivotFraction` (0 to 1) of the rowid range. Sampling these ids avoids
 * `ORDER BY random()` and `OFFSET`, which both scan every read letter.
 */
export async function listReadLetterIdsAround(
  sql: SqlExecutor,
  pivotFraction: number,
  limit: number,
): Promise<string[]> {
  const pivot = await getFirst<{ createdAt: Instant; id: string }>(
    sql,
    `SELECT created_at AS createdAt, id FROM letters
     WHERE rowid >= ? * (SELECT max(rowid) FROM letters) ORDER BY rowid LIMIT 1`,
    [pivotFraction],
  );
  if (!pivot) return [];

  const rows = await sql.getAll<{ id: string }>(
    `SELECT id FROM (
       SELECT id FROM letters WHERE state = 'read' AND (created_at, id) < (?, ?)
       ORDER BY created_at DESC, id DESC LIMIT ?
     ) UNION ALL SELECT id FROM (
       SELECT id FROM letters WHERE state = 'read' AND (created_at, id) >= (?, ?)
       ORDER BY created_at, id LIMIT ?
     )`,
    [pivot.createdAt, pivot.id, limit, pivot.createdAt, pivot.id, limit],
  );
  return rows.map((row) => row.id);
}
