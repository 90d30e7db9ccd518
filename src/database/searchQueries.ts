import type { LetterSummary } from "@/domain/letter";
import type { MoodKey } from "@/domain/moods";
import type { SqlExecutor, SqlValue } from "@/platform/sqlite/types";

import { ENTRY_COLUMNS, type EntryRow } from "./entryRepository";
import { LETTER_SUMMARY_COLUMNS } from "./letterRepository";

export type LetterSearchKey = Pick<LetterSummary, "createdAt" | "id">;
export type EntrySearchKey = Pick<EntryRow, "date" | "createdAt" | "id">;

export interface LetterMatchRow extends LetterSummary {
  /** Null for a sealed or unread letter. */
  readableBody: string | null;
}

interface LetterSearch {
  terms: string[];
  mood: MoodKey | null;
  after: LetterSearchKey | null;
  limit: number;
}

interface EntrySearch {
  /** Each term with the ids of the tags whose names contain it. */
  terms: { text: string; tagIds: string[] }[];
  mood: MoodKey | null;
  tagId: string | null;
  after: EntrySearchKey | null;
  limit: number;
}

type Condition = [expression: string, ...parameters: SqlValue[]];

const IS_BODY_READABLE = "state IN ('draft', 'read')";

/** The unary plus makes SQLite read the few tags of the entry, not probe once per listed id. */
const HAS_ANY_TAG = `EXISTS (
  SELECT 1 FROM entry_tags
  WHERE entry_id = entries.id AND +tag_id IN (SELECT value FROM json_each(?)))`;

function joinConditions(conditions: Condition[]): { expression: string; parameters: SqlValue[] } {
  return {
    expression: conditions.map(([expression]) => `(${expression})`).join(" AND ") || "TRUE",
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
}

/** Newest first. Unlike LIKE, `instr` has no wildcards, so "%" and "_" are plain text. */
export function findMatchingLetters(
  sql: SqlExecutor,
  { terms, mood, after, limit }: LetterSearch,
): Promise<LetterMatchRow[]> {
  const conditions = terms.map((term): Condition => [
    `instr(title_search, ?) OR (${IS_BODY_READABLE} AND instr(body_search, ?))`,
    term,
    term,
  ]);
  if (mood) conditions.push(["kind = 'mood' AND unlock_mood = ?", mood]);
  if (after) conditions.push(["(created_at, id) < (?, ?)", after.createdAt, after.id]);

  const { expression, parameters } = joinConditions(conditions);
  return sql.getAll(
    `SELECT ${LETTER_SUMMARY_COLUMNS}, CASE WHEN ${IS_BODY_READABLE} THEN body END AS readableBody
     FROM letters WHERE ${expression} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
}

/** Newest first. Each term must be in the note or in the name of one of the entry's tags. */
export function findMatchingEntries(
  sql: SqlExecutor,
  { terms, mood, tagId, after, limit }: EntrySearch,
): Promise<EntryRow[]> {
  const conditions = terms.map(({ text, tagIds }): Condition =>
    tagIds.length === 0
      ? ["instr(note_search, ?)", text]
      : [`instr(note_search, ?) OR ${HAS_ANY_TAG}`, text, JSON.stringify(tagIds)],
  );
  if (mood) conditions.push(["mood = ?", mood]);
  if (tagId) conditions.push([HAS_ANY_TAG, JSON.stringify([tagId])]);
  if (after) {
    conditions.push(["(date, created_at, id) < (?, ?, ?)", after.date, after.createdAt, after.id]);
  }

  const { expression, parameters } = joinConditions(conditions);
  return sql.getAll(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE ${expression}
     ORDER BY date DESC, created_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
}
