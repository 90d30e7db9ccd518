import type { AttachmentFile } from "@/domain/attachment";
import { AppError } from "@/domain/errors";
import { toSafeFileName } from "@/domain/fileNames";

import type { ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";
import { createTemporaryDirectory } from "../storage/temporaryFiles";

export async function isAttachmentMissing(
  { fileSystem }: ServiceContext,
  file: AttachmentFile,
): Promise<boolean> {
  return (await fileSystem.getFileSize(fileSystem.getDocumentUri(file.localUri))) === null;
}

/** Returns the URI of `file`, once it is known to exist and a copy of it is known to fit. */
async function prepareExport(context: ServiceContext, file: AttachmentFile): Promise<string> {
  if (await isAttachmentMissing(context, file)) {
    throw new AppError("ATTACHMENT_MISSING", `no file at localUri ${file.localUri}`);
  }
  await assertFreeSpace(context, file.sizeBytes);
  return context.fileSystem.getDocumentUri(file.localUri);
}

/** Shares a copy that has the original name. The receiver may read it after the sheet closes. */
export async function shareAttachment(
  context: ServiceContext,
  file: AttachmentFile,
): Promise<void> {
  const sourceUri = await prepareExport(context, file);
  const directory = await createTemporaryDirectory(context);
  const copyUri = directory.getFileUri(toSafeFileName(file.fileName));
  try {
    await context.fileSystem.copyFile(sourceUri, copyUri);
    await context.documents.share(copyUri, file.mimeType);
  } catch (error) {
    await directory.remove();
    throw error;
  }
}

/** "Save to device". Returns where the file went. */
export async function saveAttachment(
  context: ServiceContext,
  file: AttachmentFile,
): Promise<"photoLibrary" | "shareSheet"> {
  if (file.type === "audio" || file.type === "file") {
    await shareAttachment(context, file);
    return "shareSheet";
  }
  await context.media.saveToLibrary(await prepareExport(context, file));
  return "photoLibrary";
}
