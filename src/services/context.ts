import { openDatabase, type Database } from "@/database/database";
import { toLocalDate, type Instant, type LocalDate } from "@/domain/dates";
import type { ServiceAdapters } from "@/platform/adapters";

/** The first argument of every service function. There is one per launch. */
export interface ServiceContext extends ServiceAdapters {
  database: Database;
  /**
   * The `localUri` of each media file created since launch, added before the file is written.
   * An open form or a restore may hold such a file without a row, so orphan cleanup skips them.
   */
  createdMediaUris: Set<string>;
}

export async function createServiceContext(adapters: ServiceAdapters): Promise<ServiceContext> {
  const database = await openDatabase(adapters.connectSqlite);
  return { ...adapters, database, createdMediaUris: new Set() };
}

/** Reads the clock once, so that `now` and `today` agree at midnight. */
export function getCurrentTime(context: ServiceContext): { now: Instant; today: LocalDate } {
  const now = context.clock.now();
  return { now: now.toISOString(), today: toLocalDate(now) };
}
