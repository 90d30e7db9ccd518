import { readJournalSize } from "@/database/backupRecordRepository";

import { getTargetStates } from "../cloud/targets";
import type { ServiceContext } from "../context";

export async function getBackupOverview(context: ServiceContext) {
  return {
    journalSize: await context.database.read(readJournalSize),
    targetStates: await getTargetStates(context),
  };
}
