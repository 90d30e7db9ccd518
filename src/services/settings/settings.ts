import { readSettings, writeSettings } from "@/database/preferenceRepository";
import type { Settings } from "@/domain/settings";

import type { ServiceContext } from "../context";

export function getSettings(context: ServiceContext): Promise<Settings> {
  return context.database.read(readSettings);
}

export function updateSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  return context.database.write(async (sql) =>
    writeSettings(sql, { ...(await readSettings(sql)), ...changes }),
  );
}
