import { readJournalSize, type JournalSize } from "@/database/backupRecordRepository";

import type { ServiceContext } from "../context";

export function getJournalSize(context: ServiceContext): Promise<JournalSize> {
  return context.database.read(readJournalSize);
}
