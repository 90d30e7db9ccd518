import type { AttachmentFile } from "@/domain/attachment";
import type { AttachmentForm } from "@/domain/attachmentLimits";
import { AppError } from "@/domain/errors";
import type { MediaSource } from "@/platform/media/types";

import { assertCanAttach } from "./assertCanAttach";
import { discardFile, storeMedia } from "./storeMedia";
import { getCurrentTime, type ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";

export interface AddPhotosResult {
  photos: AttachmentFile[];
  /** One error for each selected photo that was not added. */
  errors: unknown[];
}

async function storePhoto(context: ServiceContext, pickedUri: string): Promise<AttachmentFile> {
  const { fileSystem, media } = context;
  await assertFreeSpace(context);
  const encodedUri = await media.encodePhoto(pickedUri).catch((cause: unknown) => {
    throw new AppError("PHOTO_UNREADABLE", "media.encodePhoto rejected", { cause });
  });

  try {
    // The JPEG already occupies its space, and moving it needs no more.
    await assertFreeSpace(context);
    const fileName = `Photo ${getCurrentTime(context).today}.jpg`;
    return await storeMedia(
      context,
      { type: "photo", fileName, mimeType: "image/jpeg", durationSec: null },
      (destinationUri) => fileSystem.moveFile(encodedUri, destinationUri),
    );
  } finally {
    await discardFile(context, encodedUri);
  }
}

/** Opens the picker and stores the selection. A photo that fails does not stop the others. */
export async function addPhotos(
  context: ServiceContext,
  form: AttachmentForm,
  source: MediaSource,
  onProgress?: (fraction: number) => void,
): Promise<AddPhotosResult> {
  const remainingCount = await assertCanAttach(context, form, "photo");
  const pickedFiles = await context.media.pickPhotos(source, remainingCount);
  const result: AddPhotosResult = { photos: [], errors: [] };

  for (const [index, pickedFile] of pickedFiles.entries()) {
    onProgress?.(index / pickedFiles.length);
    try {
      if (result.photos.length === remainingCount) {
        throw new AppError(
          "TOO_MANY_ATTACHMENTS",
          `selection count ${pickedFiles.length} exceeds remainingCount ${remainingCount}`,
        );
      }
      result.photos.push(await storePhoto(context, pickedFile.uri));
    } catch (error) {
      result.errors.push(error);
    }
    if (pickedFile.isCopy) await discardFile(context, pickedFile.uri);
  }
  return result;
}
