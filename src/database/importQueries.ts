import type { SqlExecutor } from "@/platform/sqlite/types";

/** Returns the members of `rows` whose id no entry has. */
export async function filterNewRows<Row extends { id: string }>(
  sql: SqlExecutor,
  rows: Row[],
): Promise<Row[]> {
  const existingEntries = await sql.getAll<{ id: string }>(
    "SELECT id FROM entries WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(rows.map((row) => row.id))],
  );
  const existingIds = new Set(existingEntries.map((entry) => entry.id));
  return rows.filter((row) => !existingIds.has(row.id));
}
