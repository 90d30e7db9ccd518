import { countLetters, type LetterCounts } from "@/database/letterCountRepository";
import {
  listLettersByCreation,
  listLettersByUnlockTime,
  listUpcomingLetters,
} from "@/database/letterListQueries";
import type { LetterSummary } from "@/domain/letter";
import type { SqlExecutor } from "@/platform/sqlite/types";

import type { ServiceContext } from "../context";

const UPCOMING_LETTER_COUNT = 3;

export interface HomeSummary {
  counts: LetterCounts;
  /**
   * The first that exists of: the latest unread letter, the next date unlock, the newest sealed
   * letter, the newest draft, the latest read letter. Null when there are no letters.
   */
  featuredLetter: LetterSummary | null;
  /** The next date unlocks, earliest first. */
  upcomingLetters: LetterSummary[];
}

async function listFeaturedCandidates(
  sql: SqlExecutor,
  counts: LetterCounts,
  upcomingLetters: LetterSummary[],
): Promise<LetterSummary[]> {
  if (counts.unlocked > 0) return listLettersByUnlockTime(sql, "unlocked", null, 1);
  if (upcomingLetters.length > 0) return upcomingLetters;
  if (counts.sealed > 0)
    return listLettersByCreation(sql, { kind: null, state: "sealed" }, null, 1);
  if (counts.draft > 0) return listLettersByCreation(sql, { kind: null, state: "draft" }, null, 1);
  return listLettersByUnlockTime(sql, "read", null, 1);
}

export function getHomeSummary(context: ServiceContext): Promise<HomeSummary> {
  return context.database.read(async (sql) => {
    const counts = await countLetters(sql);
    const upcomingLetters = await listUpcomingLetters(sql, UPCOMING_LETTER_COUNT);
    const [featuredLetter = null] = await listFeaturedCandidates(sql, counts, upcomingLetters);
    return { counts, featuredLetter, upcomingLetters };
  });
}
