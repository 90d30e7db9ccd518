import { type AttachmentFile, MEDIA_DIRECTORY } from "@/domain/attachment";
import { AppError } from "@/domain/errors";
import { getExtension } from "@/domain/fileNames";

import { getCurrentTime, type ServiceContext } from "../context";

export type MediaDetails = Pick<AttachmentFile, "type" | "fileName" | "mimeType" | "durationSec">;

/**
 * Allocates a path in the media directory and calls `writeFile` with its URI. A failure removes
 * the partial file. The form that holds the result writes its row.
 */
export async function storeMedia(
  context: ServiceContext,
  details: MediaDetails,
  writeFile: (destinationUri: string) => Promise<void>,
): Promise<AttachmentFile> {
  const { fileSystem } = context;
  const id = context.generateId();
  const localUri = `${MEDIA_DIRECTORY}/${id}.${getExtension(details.fileName) ?? "bin"}`;
  const destinationUri = fileSystem.getDocumentUri(localUri);
  context.createdMediaUris.add(localUri);

  try {
    await writeFile(destinationUri);
    const sizeBytes = await fileSystem.getFileSize(destinationUri);
    if (sizeBytes === null) throw new Error(`No file was written at localUri ${localUri}`);
    return { ...details, id, localUri, sizeBytes, createdAt: getCurrentTime(context).now };
  } catch (cause) {
    await discardFile(context, destinationUri);
    if (cause instanceof AppError) throw cause;
    throw new AppError("ATTACHMENT_COPY_FAILED", `writing localUri ${localUri} failed`, { cause });
  }
}

/** Removes a file that is no longer needed. A failure is logged, so the caller's result stands. */
export function discardFile(context: ServiceContext, uri: string): Promise<void> {
  return context.fileSystem.remove(uri).catch(console.error);
}
