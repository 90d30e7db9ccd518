import type { Instant, LocalDate } from "@/domain/dates";
import {
  ENVELOPE_COLORS,
  type DraftInput,
  type LetterRecord,
  type LetterSummary,
} from "@/domain/letter";
import type { MoodKey } from "@/domain/moods";
import { getPlainText } from "@/domain/richText";
import { normalizeSearchText } from "@/domain/text";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { getFirst, insertRows } from "./queries";

/** Selects a `LetterSummary`. It has no body. */
export const LETTER_SUMMARY_COLUMNS = `
  id, title, kind, state, unlock_date AS unlockDate, unlock_mood AS unlockMood,
  goal_text AS goalText, reply_to_id AS replyToId, envelope_color AS envelopeColor,
  created_at AS createdAt, sealed_at AS sealedAt, sealed_date AS sealedDate,
  goal_completed_at AS goalCompletedAt, unlocked_at AS unlockedAt, first_read_at AS firstReadAt,
  first_read_date AS firstReadDate, last_read_at AS lastReadAt`;

export function findLetterSummary(sql: SqlExecutor, id: string): Promise<LetterSummary | null> {
  return getFirst(sql, `SELECT ${LETTER_SUMMARY_COLUMNS} FROM letters WHERE id = ?`, [id]);
}

/** Returns null unless the letter is in `state`, so it cannot return a sealed body. */
export function findLetterWithBody(
  sql: SqlExecutor,
  id: string,
  state: "draft" | "read",
): Promise<LetterRecord | null> {
  return getFirst(
    sql,
    `SELECT ${LETTER_SUMMARY_COLUMNS}, body FROM letters WHERE id = ? AND state = ?`,
    [id, state],
  );
}

function getContentColumns(letter: Omit<DraftInput, "attachments">) {
  return {
    title: letter.title,
    kind: letter.kind,
    unlock_date: letter.unlockDate,
    unlock_mood: letter.unlockMood,
    goal_text: letter.goalText,
    reply_to_id: letter.replyToId,
    title_search: normalizeSearchText(letter.title),
    body_search: normalizeSearchText(getPlainText(letter.body)),
    body: letter.body,
  };
}

export function insertLetters(sql: SqlExecutor, letters: LetterRecord[]): Promise<void> {
  return insertRows(sql, "letters", letters, (letter) => ({
    ...getContentColumns(letter),
    id: letter.id,
    state: letter.state,
    envelope_color: letter.envelopeColor,
    created_at: letter.createdAt,
    sealed_at: letter.sealedAt,
    sealed_date: letter.sealedDate,
    goal_completed_at: letter.goalCompletedAt,
    unlocked_at: letter.unlockedAt,
    first_read_at: letter.firstReadAt,
    first_read_date: letter.firstReadDate,
    last_read_at: letter.lastReadAt,
  }));
}

export async function upsertDraft(
  sql: SqlExecutor,
  draft: Omit<DraftInput, "attachments">,
  now: Instant,
): Promise<void> {
  const content = { ...getContentColumns(draft), envelope_color: ENVELOPE_COLORS[draft.kind] };
  const assignments = Object.keys(content).map((column) => `${column} = ?`);
  const updatedRowCount = await sql.run(
    `UPDATE letters SET ${assignments.join(", ")} WHERE id = ?`,
    [...Object.values(content), draft.id],
  );
  if (updatedRowCount > 0) return;

  const row = { ...content, id: draft.id, state: "draft", created_at: now };
  await insertRows(sql, "letters", [row], () => row);
}

export async function markLetterSealed(
  sql: SqlExecutor,
  id: string,
  now: Instant,
  today: LocalDate,
): Promise<void> {
  await sql.run(
    "UPDATE letters SET state = 'sealed', sealed_at = ?, sealed_date = ? WHERE id = ?",
    [now, today, id],
  );
}

const DATE_LETTERS = "letters INDEXED BY letters_by_unlock_date";
const IS_DUE = "state = 'sealed' AND unlock_date <= ? AND kind = 'date'";

export async function hasDueLetters(sql: SqlExecutor, today: LocalDate): Promise<boolean> {
  const statement = `SELECT 1 FROM ${DATE_LETTERS} WHERE ${IS_DUE} LIMIT 1`;
  return (await getFirst(sql, statement, [today])) !== null;
}

export async function unlockLettersByDate(
  sql: SqlExecutor,
  today: LocalDate,
  now: Instant,
): Promise<void> {
  await sql.run(`UPDATE ${DATE_LETTERS} SET state = 'unlocked', unlocked_at = ? WHERE ${IS_DUE}`, [
    now,
    today,
  ]);
}

/** Unlocks the letters for `mood` that were sealed before `entryDate`, and returns them. */
export async function unlockLettersByMood(
  sql: SqlExecutor,
  mood: MoodKey,
  entryDate: LocalDate,
  now: Instant,
): Promise<LetterSummary[]> {
  const table = "letters INDEXED BY letters_by_unlock_mood";
  const condition = "state = 'sealed' AND unlock_mood = ? AND sealed_date < ? AND kind = 'mood'";
  const letters = await sql.getAll<LetterSummary>(
    `SELECT ${LETTER_SUMMARY_COLUMNS} FROM ${table} WHERE ${condition} ORDER BY sealed_date`,
    [mood, entryDate],
  );
  await sql.run(`UPDATE ${table} SET state = 'unlocked', unlocked_at = ? WHERE ${condition}`, [
    now,
    mood,
    entryDate,
  ]);
  return letters.map((letter) => ({ ...letter, state: "unlocked", unlockedAt: now }));
}

/** Returns false unless the letter was a sealed event letter. */
export async function unlockLetterByGoal(
  sql: SqlExecutor,
  id: string,
  now: Instant,
): Promise<boolean> {
  const changedRowCount = await sql.run(
    `UPDATE letters SET state = 'unlocked', unlocked_at = ?, goal_completed_at = ?
     WHERE id = ? AND state = 'sealed' AND kind = 'event'`,
    [now, now, id],
  );
  return changedRowCount > 0;
}

/** Changes nothing unless the letter is unlocked or read. */
export async function markLetterRead(
  sql: SqlExecutor,
  id: string,
  now: Instant,
  today: LocalDate,
): Promise<void> {
  await sql.run(
    `UPDATE letters SET state = 'read', last_read_at = ?,
       first_read_at = coalesce(first_read_at, ?), first_read_date = coalesce(first_read_date, ?)
     WHERE id = ? AND state IN ('unlocked', 'read')`,
    [now, now, today, id],
  );
}

export async function deleteLetterRow(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run("DELETE FROM letters WHERE id = ?", [id]);
}
