import type { LetterKind, LetterState } from "@/domain/letter";
import type { SqlExecutor } from "@/platform/sqlite/types";

export type LetterCounts = Record<LetterState | "total", number>;

/** Counts the letters of `kind` by state; a null `kind` counts all. */
export async function countLetters(
  sql: SqlExecutor,
  kind: LetterKind | null = null,
): Promise<LetterCounts> {
  const rows = await sql.getAll<{ state: LetterState; letterCount: number }>(
    "SELECT state, letter_count AS letterCount FROM letter_counts WHERE kind = coalesce(?, kind)",
    [kind],
  );
  const counts = { draft: 0, sealed: 0, unlocked: 0, read: 0, total: 0 };
  for (const { state, letterCount } of rows) {
    counts[state] += letterCount;
    counts.total += letterCount;
  }
  return counts;
}
