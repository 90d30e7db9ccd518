import { deleteEntryRow, findEntry } from "@/database/entryRepository";
import { deleteUnusedEventTags } from "@/database/eventTagRepository";

import { removeUnreferencedMedia } from "../attachments/mediaFiles";
import { replaceAttachments } from "../attachments/replaceAttachments";
import type { ServiceContext } from "../context";

/** Deletes an entry, its photos and the tags that only it used. No letter changes state. */
export async function deleteEntry(context: ServiceContext, id: string): Promise<void> {
  const droppedUris = await context.database.write(async (sql) => {
    const entry = await findEntry(sql, id);
    await deleteEntryRow(sql, id);
    await deleteUnusedEventTags(sql, entry?.tags.map((tag) => tag.id) ?? []);
    return replaceAttachments(sql, { ownerType: "entry", ownerId: id }, []);
  });
  await removeUnreferencedMedia(context, droppedUris);
  await context.database.truncateLog();
}
