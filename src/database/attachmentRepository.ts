import type { Attachment, AttachmentOwner, OwnerType } from "@/domain/attachment";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { insertRows } from "./queries";

/** Selects an `Attachment`. */
export const ATTACHMENT_COLUMNS = `
  id, owner_type AS ownerType, owner_id AS ownerId, type, local_uri AS localUri,
  file_name AS fileName, mime_type AS mimeType, size_bytes AS sizeBytes,
  duration_sec AS durationSec, created_at AS createdAt`;

export function listAttachments(
  sql: SqlExecutor,
  ownerType: OwnerType,
  ownerIds: string[],
): Promise<Attachment[]> {
  return sql.getAll(
    `SELECT ${ATTACHMENT_COLUMNS} FROM attachments
     WHERE owner_type = ? AND owner_id IN (SELECT value FROM json_each(?))
     ORDER BY owner_id, position`,
    [ownerType, JSON.stringify(ownerIds)],
  );
}

/** The order of `attachments` becomes the display order within each owner. */
export function insertAttachments(sql: SqlExecutor, attachments: Attachment[]): Promise<void> {
  return insertRows(sql, "attachments", [...attachments.entries()], ([position, attachment]) => ({
    id: attachment.id,
    owner_type: attachment.ownerType,
    owner_id: attachment.ownerId,
    position,
    type: attachment.type,
    local_uri: attachment.localUri,
    file_name: attachment.fileName,
    mime_type: attachment.mimeType,
    size_bytes: attachment.sizeBytes,
    duration_sec: attachment.durationSec,
    created_at: attachment.createdAt,
  }));
}

export async function deleteAttachments(sql: SqlExecutor, owner: AttachmentOwner): Promise<void> {
  await sql.run("DELETE FROM attachments WHERE owner_type = ? AND owner_id = ?", [
    owner.ownerType,
    owner.ownerId,
  ]);
}

/** Returns the members of `localUris` that no attachment refers to. */
export async function filterUnreferencedUris(
  sql: SqlExecutor,
  localUris: string[],
): Promise<string[]> {
  const rows = await sql.getAll<{ value: string }>(
    "SELECT value FROM json_each(?) WHERE value NOT IN (SELECT local_uri FROM attachments)",
    [JSON.stringify(localUris)],
  );
  return rows.map((row) => row.value);
}
