import chunk from "lodash/chunk";

import type { SqlExecutor, SqlValue } from "@/platform/sqlite/types";

/** Bounds the size of one statement; SQLite accepts 32,766 parameters. */
const INSERT_BATCH_ROW_COUNT = 100;

export async function getFirst<Row>(
  sql: SqlExecutor,
  statement: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const rows = await sql.getAll<Row>(statement, parameters);
  return rows[0] ?? null;
}

/** Returns "?, ?, ?" with one placeholder per value. */
function getPlaceholders(values: readonly unknown[]): string {
  return values.map(() => "?").join(", ");
}

/** Inserts `items` in batches. `getRow` returns the column values of one item, by column name. */
export async function insertRows<Item>(
  sql: SqlExecutor,
  table: string,
  items: readonly Item[],
  getRow: (item: Item) => Record<string, SqlValue>,
): Promise<void> {
  for (const batch of chunk(items, INSERT_BATCH_ROW_COUNT)) {
    const rows = batch.map(getRow);
    const columns = Object.keys(rows[0] ?? {});
    const tuple = `(${getPlaceholders(columns)})`;
    await sql.run(
      `INSERT INTO ${table} (${columns.join(", ")}) VALUES ${rows.map(() => tuple).join(", ")}`,
      rows.flatMap((row) => Object.values(row)),
    );
  }
}
