import type { Attachment } from "@/domain/attachment";
import type { JournalCounts } from "@/domain/backup/format";
import type { EntryRecord, EventTag } from "@/domain/entry";
import type { LetterRecord } from "@/domain/letter";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { ATTACHMENT_COLUMNS } from "./attachmentRepository";
import { ENTRY_COLUMNS, type EntryRow } from "./entryRepository";
import { LETTER_SUMMARY_COLUMNS } from "./letterRepository";
import { getFirst } from "./queries";

/** The only query that returns the body of a sealed letter. Pass "" for the first page. */
export function listLetterRecords(sql: SqlExecutor, afterId: string): Promise<LetterRecord[]> {
  return sql.getAll(
    `SELECT ${LETTER_SUMMARY_COLUMNS}, body FROM letters WHERE id > ? ORDER BY id LIMIT 50`,
    [afterId],
  );
}

export async function listEntryRecords(sql: SqlExecutor, afterId: string): Promise<EntryRecord[]> {
  const rows = await sql.getAll<EntryRow & { tagIdsJson: string }>(
    `SELECT ${ENTRY_COLUMNS}, (
       SELECT json_group_array(tag_id ORDER BY position) FROM entry_tags WHERE entry_id = entries.id
     ) AS tagIdsJson
     FROM entries WHERE id > ? ORDER BY id LIMIT 500`,
    [afterId],
  );
  return rows.map(({ tagIdsJson, ...row }) => ({ ...row, eventTagIds: JSON.parse(tagIdsJson) }));
}

export function listEventTagRecords(sql: SqlExecutor, afterId: string): Promise<EventTag[]> {
  return sql.getAll("SELECT id, name FROM event_tags WHERE id > ? ORDER BY id LIMIT 500", [
    afterId,
  ]);
}

/** Pages through the attachments of each owner in display order. */
export function listAttachmentRecords(sql: SqlExecutor, afterId: string): Promise<Attachment[]> {
  const key = "owner_type, owner_id, position, rowid";
  const condition = `WHERE (${key}) > (SELECT ${key} FROM attachments WHERE id = ?)`;
  return sql.getAll(
    `SELECT ${ATTACHMENT_COLUMNS} FROM attachments ${afterId ? condition : ""}
     ORDER BY ${key} LIMIT 500`,
    afterId ? [afterId] : [],
  );
}

export function listAllAttachments(sql: SqlExecutor): Promise<Attachment[]> {
  return sql.getAll(`SELECT ${ATTACHMENT_COLUMNS} FROM attachments`);
}

export interface JournalSize extends JournalCounts {
  mediaBytes: number;
}

export async function readJournalSize(sql: SqlExecutor): Promise<JournalSize> {
  const size = await getFirst<JournalSize>(
    sql,
    `SELECT (SELECT count(*) FROM letters) AS letterCount,
       (SELECT count(*) FROM entries) AS entryCount,
       count(*) AS attachmentCount, coalesce(sum(size_bytes), 0) AS mediaBytes
     FROM attachments`,
  );
  return size ?? { letterCount: 0, entryCount: 0, attachmentCount: 0, mediaBytes: 0 };
}

export async function deleteJournalRecords(sql: SqlExecutor): Promise<void> {
  // A trigger protects the attachments of a sealed letter until the letter is gone.
  for (const table of ["letters", "attachments", "entry_tags", "entries", "event_tags"]) {
    await sql.run(`DELETE FROM ${table}`);
  }
}

/** Deletes the backup targets and the preferences. The entitlement belongs to the store account. */
export async function deleteConfiguration(sql: SqlExecutor): Promise<void> {
  await sql.run("DELETE FROM backup_targets");
  await sql.run("DELETE FROM preferences WHERE key <> 'entitlement'");
}
