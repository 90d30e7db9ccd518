import groupBy from "lodash/groupBy";

import type { Coordinates } from "@/domain/coordinates";
import type { Entry, EntryRecord, EventTag } from "@/domain/entry";
import { normalizeSearchText } from "@/domain/text";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { listAttachments } from "./attachmentRepository";
import { getFirst, insertRows } from "./queries";

export type EntryRow = Omit<EntryRecord, "eventTagIds">;

/** Selects an `EntryRow`. */
export const ENTRY_COLUMNS = `
  id, date, mood, note, latitude, longitude, place_label AS placeLabel,
  created_at AS createdAt, updated_at AS updatedAt`;

/** Adds the tags and photos to `rows`, with one query for each. */
export async function loadEntryDetails(sql: SqlExecutor, rows: EntryRow[]): Promise<Entry[]> {
  const entryIds = rows.map((row) => row.id);
  const tags = await sql.getAll<EventTag & { entryId: string }>(
    `SELECT entry_id AS entryId, id, name FROM entry_tags JOIN event_tags ON id = tag_id
     WHERE entry_id IN (SELECT value FROM json_each(?)) ORDER BY position`,
    [JSON.stringify(entryIds)],
  );
  const tagsByEntryId = groupBy(tags, (tag) => tag.entryId);
  const photos = await listAttachments(sql, "entry", entryIds);
  const photosByEntryId = groupBy(photos, (photo) => photo.ownerId);

  return rows.map((row) => ({
    ...row,
    tags: (tagsByEntryId[row.id] ?? []).map(({ id, name }) => ({ id, name })),
    photos: photosByEntryId[row.id] ?? [],
  }));
}

export async function findEntry(sql: SqlExecutor, id: string): Promise<Entry | null> {
  const row = await getFirst<EntryRow>(sql, `SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ?`, [
    id,
  ]);
  const [entry] = row ? await loadEntryDetails(sql, [row]) : [];
  return entry ?? null;
}

/** Finds the newest location. Only the latest `entryCount` entries are visited. */
export function findRecentLocation(
  sql: SqlExecutor,
  entryCount: number,
): Promise<Coordinates | null> {
  return getFirst(
    sql,
    `SELECT latitude, longitude FROM (
       SELECT date, created_at, latitude, longitude FROM entries
       ORDER BY date DESC, created_at DESC LIMIT ?
     )
     WHERE latitude IS NOT NULL AND longitude IS NOT NULL
     ORDER BY date DESC, created_at DESC LIMIT 1`,
    [entryCount],
  );
}

/** The tags in `eventTagIds` must already exist. */
export async function insertEntries(sql: SqlExecutor, entries: EntryRecord[]): Promise<void> {
  await insertRows(sql, "entries", entries, (entry) => ({
    id: entry.id,
    date: entry.date,
    mood: entry.mood,
    latitude: entry.latitude,
    longitude: entry.longitude,
    place_label: entry.placeLabel,
    created_at: entry.createdAt,
    updated_at: entry.updatedAt,
    note_search: normalizeSearchText(entry.note),
    note: entry.note,
  }));
  const links = entries.flatMap((entry) =>
    entry.eventTagIds.map((tagId, position) => ({ entry_id: entry.id, tag_id: tagId, position })),
  );
  await insertRows(sql, "entry_tags", links, (link) => link);
}

/** Deletes the row and its tag links, but not its attachments. */
export async function deleteEntryRow(sql: SqlExecutor, id: string): Promise<void> {
  await sql.run("DELETE FROM entries WHERE id = ?", [id]);
}
