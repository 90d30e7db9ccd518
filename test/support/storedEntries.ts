import { loadEntryDetails } from "@/database/entryRepository";
import { listEntriesAfter } from "@/database/exportQueries";
import type { Entry, EntryInput } from "@/domain/entry";
import type { ServiceContext } from "@/services/context";
import { saveEntry } from "@/services/entries/saveEntry";

import { buildEntryInput } from "./builders";

const NO_LIMIT = -1;

export async function storeEntries(
  context: ServiceContext,
  entries: Partial<EntryInput>[],
): Promise<void> {
  for (const entry of entries) await saveEntry(context, buildEntryInput(entry));
}

/** Returns every entry, oldest first. */
export function listStoredEntries(context: ServiceContext): Promise<Entry[]> {
  return context.database.read(async (sql) =>
    loadEntryDetails(sql, await listEntriesAfter(sql, undefined, NO_LIMIT)),
  );
}
