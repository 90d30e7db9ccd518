import { entitlementSchema, type Entitlement } from "@/domain/entitlement";
import { settingsSchema, type Settings } from "@/domain/settings";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { getFirst } from "./queries";

async function readValue(sql: SqlExecutor, key: string): Promise<unknown> {
  const row = await getFirst<{ value: string }>(
    sql,
    "SELECT value FROM preferences WHERE key = ?",
    [key],
  );
  return row && JSON.parse(row.value);
}

async function writeValue(sql: SqlExecutor, key: string, value: object): Promise<void> {
  await sql.run("INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
}

export async function readSettings(sql: SqlExecutor): Promise<Settings> {
  return settingsSchema.parse((await readValue(sql, "settings")) ?? {});
}

export function writeSettings(sql: SqlExecutor, settings: Settings): Promise<void> {
  return writeValue(sql, "settings", settingsSchema.parse(settings));
}

/** Returns null until the store has reported a subscription. */
export async function readEntitlement(sql: SqlExecutor): Promise<Entitlement | null> {
  return entitlementSchema.nullable().parse(await readValue(sql, "entitlement"));
}

export function writeEntitlement(sql: SqlExecutor, entitlement: Entitlement): Promise<void> {
  return writeValue(sql, "entitlement", entitlementSchema.parse(entitlement));
}
