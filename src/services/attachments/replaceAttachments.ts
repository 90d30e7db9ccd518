import {
  deleteAttachments,
  insertAttachments,
  listAttachments,
} from "@/database/attachmentRepository";
import type { AttachmentFile, AttachmentOwner } from "@/domain/attachment";
import { AppError } from "@/domain/errors";
import { MAX_MEMBER_ATTACHMENT_COUNT, MAX_PHOTO_COUNT } from "@/domain/limits";
import type { SqlExecutor } from "@/platform/sqlite/types";

/**
 * Membership is checked when a file is added, not here: a membership that lapses while a draft is
 * open must not stop the draft from saving.
 */
const MAX_COUNTS = { letter: MAX_MEMBER_ATTACHMENT_COUNT, entry: MAX_PHOTO_COUNT };

/**
 * Makes `files` the attachments of `owner`, within the caller's transaction. Returns the
 * `localUri` of each attachment that it dropped, for `removeUnreferencedMedia` after the commit.
 */
export async function replaceAttachments(
  sql: SqlExecutor,
  owner: AttachmentOwner,
  files: AttachmentFile[],
): Promise<string[]> {
  const maxCount = MAX_COUNTS[owner.ownerType];
  if (files.length > maxCount) {
    throw new AppError(
      "TOO_MANY_ATTACHMENTS",
      `attachment count ${files.length} exceeds ${maxCount} for ownerType ${owner.ownerType}`,
    );
  }

  const previousAttachments = await listAttachments(sql, owner.ownerType, [owner.ownerId]);
  await deleteAttachments(sql, owner);
  await insertAttachments(
    sql,
    files.map((file) => ({ ...file, ...owner })),
  );
  return previousAttachments
    .map((attachment) => attachment.localUri)
    .filter((localUri) => !files.some((file) => file.localUri === localUri));
}
