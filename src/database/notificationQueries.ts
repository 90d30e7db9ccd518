import type { LocalDate } from "@/domain/dates";
import type { UnlockDay } from "@/domain/notificationPlan";
import type { SqlExecutor } from "@/platform/sqlite/types";

/** Lists the nearest days, from `startDate`, on which an unread date letter opens. */
export function listUnlockDays(
  sql: SqlExecutor,
  startDate: LocalDate,
  limit: number,
): Promise<UnlockDay[]> {
  // One subquery per state lets each stop after `limit` days of the index.
  const daysInState = `
    SELECT * FROM (
      SELECT unlock_date, count(*) AS letter_count, min(id) AS first_id FROM letters
      WHERE state = ? AND unlock_date >= ? GROUP BY unlock_date ORDER BY unlock_date LIMIT ?
    )`;
  return sql.getAll(
    `SELECT unlock_date AS unlockDate, sum(letter_count) AS letterCount,
       min(first_id) AS firstLetterId
     FROM (${daysInState} UNION ALL ${daysInState})
     GROUP BY unlock_date ORDER BY unlock_date LIMIT ?`,
    ["sealed", startDate, limit, "unlocked", startDate, limit, limit],
  );
}

export async function hasEntryOnDate(sql: SqlExecutor, date: LocalDate): Promise<boolean> {
  const rows = await sql.getAll("SELECT 1 FROM entries WHERE date = ? LIMIT 1", [date]);
  return rows.length > 0;
}
