import sample from "lodash/sample";

import { listLettersByUnlockTime, listReadLetterIdsAround } from "@/database/letterListQueries";
import { AppError } from "@/domain/errors";
import type { LetterSummary } from "@/domain/letter";
import { toPage, type Page, type PageRequest } from "@/domain/page";

import type { ServiceContext } from "../context";

/** Up to this many read letters, the pick is exactly uniform. Above it, each can still be picked. */
const SAMPLE_LIMIT = 200;

type ReviewCursor = Pick<LetterSummary, "state" | "unlockedAt" | "id">;

/** Returns one page of the unread letters, then the read ones, most recently unlocked first. */
export function getReviewPage(
  context: ServiceContext,
  { cursor, limit }: PageRequest<ReviewCursor>,
): Promise<Page<LetterSummary, ReviewCursor>> {
  return context.database.read(async (sql) => {
    const readCursor = cursor?.state === "read" ? cursor : null;
    const unreadRows = readCursor
      ? []
      : await listLettersByUnlockTime(sql, "unlocked", cursor, limit + 1);
    const remainingCount = limit + 1 - unreadRows.length;
    const readRows = await listLettersByUnlockTime(sql, "read", readCursor, remainingCount);
    return toPage([...unreadRows, ...readRows], limit, ({ state, unlockedAt, id }) => ({
      state,
      unlockedAt,
      id,
    }));
  });
}

/** Returns the id of a random read letter. It is `previousId` only if no other one exists. */
export async function pickReadLetter(
  context: ServiceContext,
  previousId: string | null,
): Promise<string> {
  const ids = await context.database.read((sql) =>
    listReadLetterIdsAround(sql, Math.random(), SAMPLE_LIMIT),
  );
  const pickedId = sample(ids.filter((id) => id !== previousId)) ?? ids[0];
  if (!pickedId) throw new AppError("LETTER_NOT_FOUND", "no letter has state read");
  return pickedId;
}
