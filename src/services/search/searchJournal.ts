import partition from "lodash/partition";

import { loadEntryDetails } from "@/database/entryRepository";
import { listEventTags } from "@/database/eventTagRepository";
import {
  findMatchingEntries,
  findMatchingLetters,
  type EntrySearchKey,
  type LetterMatchRow,
  type LetterSearchKey,
} from "@/database/searchQueries";
import type { Entry } from "@/domain/entry";
import type { LetterSummary } from "@/domain/letter";
import { getLetterTitle } from "@/domain/letterLabels";
import { toPage, type Page, type PageRequest } from "@/domain/page";
import { getPlainText } from "@/domain/richText";
import { getSearchTerms, type SearchCriteria } from "@/domain/search/criteria";
import { buildSnippet, highlightTerms, type TextSegment } from "@/domain/search/highlight";
import { normalizeSearchText } from "@/domain/text";
import type { SqlExecutor } from "@/platform/sqlite/types";

import type { ServiceContext } from "../context";

export interface LetterResult {
  type: "letter";
  letter: LetterSummary;
  title: TextSegment[];
  /** Empty for a sealed or unread letter. */
  snippet: TextSegment[];
}

export interface EntryResult {
  type: "entry";
  entry: Entry;
  snippet: TextSegment[];
  /** The highlighted name of each tag, matching tags first. */
  tagNames: TextSegment[][];
}

export type SearchResult = LetterResult | EntryResult;

export type SearchCursor =
  ({ type: "letter" } & LetterSearchKey) | ({ type: "entry" } & EntrySearchKey);

function toLetterResult(row: LetterMatchRow, terms: string[]): LetterResult {
  const { readableBody, ...letter } = row;
  return {
    type: "letter",
    letter,
    title: highlightTerms(getLetterTitle(letter), terms),
    snippet: buildSnippet(getPlainText(readableBody ?? ""), terms),
  };
}

function toEntryResult(entry: Entry, terms: string[]): EntryResult {
  const tagNames = entry.tags.map((tag) => highlightTerms(tag.name, terms));
  return {
    type: "entry",
    entry,
    snippet: buildSnippet(entry.note, terms),
    tagNames: partition(tagNames, (name) => name.some((segment) => segment.isMatch)).flat(),
  };
}

function getCursor(result: SearchResult): SearchCursor {
  if (result.type === "letter") {
    return { type: "letter", createdAt: result.letter.createdAt, id: result.letter.id };
  }
  const { date, createdAt, id } = result.entry;
  return { type: "entry", date, createdAt, id };
}

async function searchLetters(
  sql: SqlExecutor,
  { text, scope, mood, tagId }: SearchCriteria,
  { cursor, limit }: PageRequest<SearchCursor>,
): Promise<LetterResult[]> {
  if (scope === "entries" || tagId !== null || cursor?.type === "entry") return [];
  const terms = getSearchTerms(text);
  const rows = await findMatchingLetters(sql, { terms, mood, after: cursor, limit });
  return rows.map((row) => toLetterResult(row, terms));
}

async function searchEntries(
  sql: SqlExecutor,
  { text, scope, mood, tagId }: SearchCriteria,
  { cursor, limit }: PageRequest<SearchCursor>,
): Promise<EntryResult[]> {
  if (scope === "letters" || limit === 0) return [];
  const terms = getSearchTerms(text);
  // A tag's key keeps its accents, so tag names are matched here instead of in SQL.
  const tags = await listEventTags(sql);
  const findTagIds = (term: string) =>
    tags.filter((tag) => normalizeSearchText(tag.name).includes(term)).map((tag) => tag.id);

  const rows = await findMatchingEntries(sql, {
    terms: terms.map((term) => ({ text: term, tagIds: findTagIds(term) })),
    mood,
    tagId,
    after: cursor?.type === "entry" ? cursor : null,
    limit,
  });
  return (await loadEntryDetails(sql, rows)).map((entry) => toEntryResult(entry, terms));
}

/** Returns one page of the matching letters followed by the matching entries, each newest first. */
export function searchJournal(
  context: ServiceContext,
  criteria: SearchCriteria,
  { cursor, limit }: PageRequest<SearchCursor>,
): Promise<Page<SearchResult, SearchCursor>> {
  return context.database.read(async (sql) => {
    const letters = await searchLetters(sql, criteria, { cursor, limit: limit + 1 });
    const remainingCount = limit + 1 - letters.length;
    const entries = await searchEntries(sql, criteria, { cursor, limit: remainingCount });
    return toPage<SearchResult, SearchCursor>([...letters, ...entries], limit, getCursor);
  });
}
