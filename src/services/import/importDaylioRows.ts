import chunk from "lodash/chunk";
import sumBy from "lodash/sumBy";
import uniq from "lodash/uniq";

import { insertEntries } from "@/database/entryRepository";
import { ensureEventTags } from "@/database/eventTagRepository";
import { filterNewRows } from "@/database/importQueries";
import type { MoodMapping } from "@/domain/daylio/preview";
import { toEntryRecord, type DaylioRow } from "@/domain/daylio/rows";
import { AppError } from "@/domain/errors";
import { throwIfCancelled, type ProgressOptions } from "@/domain/progress";

import type { ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";

const BATCH_ROW_COUNT = 250;

/** An upper estimate: the note is stored twice, and the write-ahead log holds every page again. */
function estimateStoredBytes(row: DaylioRow): number {
  return 2 * (500 + 200 * row.tags.length + 6 * row.note.length);
}

/**
 * Adds the `rows` that are not in the journal, in one transaction, and returns their number.
 * Imported entries describe the past, so they unlock no letter.
 */
export async function importDaylioRows(
  context: ServiceContext,
  rows: DaylioRow[],
  moodMapping: MoodMapping,
  { signal, onProgress }: ProgressOptions = {},
): Promise<number> {
  await assertFreeSpace(context, sumBy(rows, estimateStoredBytes));

  // Each query is asynchronous on a phone, so the UI runs between batches.
  return context.database.write(async (sql) => {
    const batches = chunk(rows, BATCH_ROW_COUNT);
    let importedCount = 0;
    for (const [batchIndex, batch] of batches.entries()) {
      const newRows = await filterNewRows(sql, batch);
      const tagNames = uniq(newRows.flatMap((row) => row.tags.map((tag) => tag.name)));
      const tagIds = await ensureEventTags(sql, tagNames, context.generateId);

      const entries = newRows.map((row) => {
        const mood = moodMapping.get(row.moodNameKey);
        if (!mood) {
          throw new AppError("IMPORT_MOOD_UNMAPPED", `moodMapping has no mood for row ${row.id}`);
        }
        const eventTagIds = row.tags.flatMap((tag) => tagIds.get(tag.key) ?? []);
        return toEntryRecord(row, mood, eventTagIds);
      });
      await insertEntries(sql, entries);
      importedCount += entries.length;
      onProgress?.((batchIndex + 1) / batches.length);
      throwIfCancelled(signal);
    }
    return importedCount;
  });
}
