import { markLetterSealed } from "@/database/letterRepository";
import { AppError } from "@/domain/errors";
import type { DraftInput } from "@/domain/letter";
import { sanitizeHtml } from "@/domain/richText";
import { getSealViolations, toSealedCondition } from "@/domain/sealing";

import { removeUnreferencedMedia } from "../attachments/mediaFiles";
import { getCurrentTime, type ServiceContext } from "../context";
import { writeDraft } from "./drafts";
import { assertFreeSpace } from "../storage/freeSpace";

/** Saves `draft` and seals it in one transaction. */
export async function sealLetter(context: ServiceContext, draft: DraftInput): Promise<void> {
  await assertFreeSpace(context);
  const letter = {
    ...draft,
    ...toSealedCondition(draft),
    title: draft.title.trim(),
    body: sanitizeHtml(draft.body),
  };

  const droppedUris = await context.database.write(async (sql) => {
    const { now, today } = getCurrentTime(context);
    const [violation] = getSealViolations(letter, today);
    if (violation) {
      throw new AppError(violation.code, `letter ${letter.id} has an invalid ${violation.field}`);
    }
    const uris = await writeDraft(sql, letter, now);
    await markLetterSealed(sql, letter.id, now, today);
    return uris;
  });
  await removeUnreferencedMedia(context, droppedUris);
}
