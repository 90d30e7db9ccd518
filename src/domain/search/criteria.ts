import uniq from "lodash/uniq";

import type { MoodKey } from "../moods";
import { normalizeSearchText } from "../text";

/** Each term is one SQL condition, and SQLite limits the depth of an expression to 1,000. */
export const MAX_SEARCH_TEXT_LENGTH = 200;

type SearchScope = "all" | "letters" | "entries";

export interface SearchFilters {
  scope: SearchScope;
  /** Keeps entries with this mood, and mood letters written for it. */
  mood: MoodKey | null;
  /** Keeps entries with this tag. Letters have no tags. */
  tagId: string | null;
}

export interface SearchCriteria extends SearchFilters {
  text: string;
}

export const NO_FILTERS: SearchFilters = { scope: "all", mood: null, tagId: null };

/** Returns the normalised words of `text`. A result contains every one of them. */
export function getSearchTerms(text: string): string[] {
  return uniq(normalizeSearchText(text).match(/\S+/g) ?? []);
}

export function hasActiveFilters({ scope, mood, tagId }: SearchFilters): boolean {
  return scope !== "all" || mood !== null || tagId !== null;
}
