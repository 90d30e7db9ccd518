import { getTagKey, normalizeTagName, type EventTag } from "@/domain/entry";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { insertRows } from "./queries";

export function insertEventTags(sql: SqlExecutor, tags: EventTag[]): Promise<void> {
  return insertRows(sql, "event_tags", tags, (tag) => ({
    id: tag.id,
    name: tag.name,
    name_key: getTagKey(tag.name),
  }));
}

/** Creates the tags of `names` that do not exist, and returns every id by `getTagKey(name)`. */
export async function ensureEventTags(
  sql: SqlExecutor,
  names: string[],
  generateId: () => string,
): Promise<Map<string, string>> {
  const existingTags = await sql.getAll<{ id: string; nameKey: string }>(
    `SELECT id, name_key AS nameKey FROM event_tags
     WHERE name_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(names.map(getTagKey))],
  );
  const idsByKey = new Map(existingTags.map((tag) => [tag.nameKey, tag.id]));

  const newTags: EventTag[] = [];
  for (const name of names) {
    if (idsByKey.has(getTagKey(name))) continue;
    const tag = { id: generateId(), name: normalizeTagName(name) };
    idsByKey.set(getTagKey(name), tag.id);
    newTags.push(tag);
  }
  await insertEventTags(sql, newTags);
  return idsByKey;
}

/** Lists the tags that an entry uses, most recently used first. */
export function listEventTags(sql: SqlExecutor): Promise<EventTag[]> {
  return sql.getAll(
    `SELECT id, name FROM event_tags
     WHERE EXISTS (SELECT 1 FROM entry_tags WHERE tag_id = event_tags.id)
     ORDER BY last_used_at DESC, name_key`,
  );
}

/** Deletes the tags of `tagIds` that no entry uses. */
export async function deleteUnusedEventTags(sql: SqlExecutor, tagIds: string[]): Promise<void> {
  await sql.run(
    `DELETE FROM event_tags WHERE id IN (SELECT value FROM json_each(?))
     AND NOT EXISTS (SELECT 1 FROM entry_tags WHERE tag_id = event_tags.id)`,
    [JSON.stringify(tagIds)],
  );
}
