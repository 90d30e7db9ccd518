import { findLetterSummary, upsertDraft } from "@/database/letterRepository";
import type { Instant } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import type { DraftInput, ReadableLetter } from "@/domain/letter";
import { sanitizeHtml } from "@/domain/richText";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { removeUnreferencedMedia } from "../attachments/mediaFiles";
import { replaceAttachments } from "../attachments/replaceAttachments";
import { getCurrentTime, type ServiceContext } from "../context";
import { findReadableLetter } from "./readLetters";
import { assertFreeSpace } from "../storage/freeSpace";

/** Returns null when `id` names no letter, or one that is no longer a draft. */
export function getDraft(context: ServiceContext, id: string): Promise<ReadableLetter | null> {
  return context.database.read((sql) => findReadableLetter(sql, id, "draft"));
}

/** Writes `draft` within the caller's transaction, and returns the media that it dropped. */
export async function writeDraft(
  sql: SqlExecutor,
  draft: DraftInput,
  now: Instant,
): Promise<string[]> {
  const storedLetter = await findLetterSummary(sql, draft.id);
  if (storedLetter && storedLetter.state !== "draft") {
    throw new AppError(
      "LETTER_NOT_EDITABLE",
      `letter ${draft.id} has state ${storedLetter.state}, expected draft`,
    );
  }

  // The answered letter may have been deleted while the form was open.
  const answeredLetter = draft.replyToId ? await findLetterSummary(sql, draft.replyToId) : null;
  await upsertDraft(sql, { ...draft, replyToId: answeredLetter?.id ?? null }, now);
  return replaceAttachments(sql, { ownerType: "letter", ownerId: draft.id }, draft.attachments);
}

/** Creates or updates a draft. It may be incomplete or too long: only sealing validates. */
export async function saveDraft(context: ServiceContext, draft: DraftInput): Promise<void> {
  await assertFreeSpace(context);
  const body = sanitizeHtml(draft.body);
  const droppedUris = await context.database.write((sql) =>
    writeDraft(sql, { ...draft, body }, getCurrentTime(context).now),
  );
  await removeUnreferencedMedia(context, droppedUris);
}
