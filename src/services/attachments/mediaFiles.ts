import { filterUnreferencedUris } from "@/database/attachmentRepository";
import { MEDIA_DIRECTORY } from "@/domain/attachment";

import type { ServiceContext } from "../context";

/**
 * Removes the files of `localUris` that no row refers to. Call it after the commit that removed
 * their rows. A failed removal is logged and left to orphan cleanup, since the commit stands.
 */
export async function removeUnreferencedMedia(
  context: ServiceContext,
  localUris: string[],
): Promise<void> {
  if (localUris.length === 0) return;
  const { database, fileSystem } = context;
  for (const localUri of await database.read((sql) => filterUnreferencedUris(sql, localUris))) {
    await fileSystem.remove(fileSystem.getDocumentUri(localUri)).catch(console.error);
  }
}

/** Removes the media files that an earlier launch left without a row. */
export async function removeOrphanedMedia(context: ServiceContext): Promise<void> {
  const { fileSystem, createdMediaUris } = context;
  const fileNames = await fileSystem.listDirectory(fileSystem.getDocumentUri(MEDIA_DIRECTORY));
  const localUris = fileNames
    .map((fileName) => `${MEDIA_DIRECTORY}/${fileName}`)
    .filter((localUri) => !createdMediaUris.has(localUri));
  await removeUnreferencedMedia(context, localUris);
}
