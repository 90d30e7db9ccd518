import { deleteLetterRow } from "@/database/letterRepository";

import { removeUnreferencedMedia } from "../attachments/mediaFiles";
import { replaceAttachments } from "../attachments/replaceAttachments";
import type { ServiceContext } from "../context";

/** Deletes a letter in any state, with its attachments. */
export async function deleteLetter(context: ServiceContext, id: string): Promise<void> {
  const droppedUris = await context.database.write(async (sql) => {
    await deleteLetterRow(sql, id);
    return replaceAttachments(sql, { ownerType: "letter", ownerId: id }, []);
  });
  await removeUnreferencedMedia(context, droppedUris);
  await context.database.truncateLog();
}
