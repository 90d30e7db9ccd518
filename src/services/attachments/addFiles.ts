import type { AttachmentFile } from "@/domain/attachment";
import type { AttachmentForm } from "@/domain/attachmentLimits";
import { AppError } from "@/domain/errors";
import { getExtension } from "@/domain/fileNames";
import { MAX_ATTACHMENT_BYTES } from "@/domain/limits";
import type { PickedFile } from "@/platform/documents/types";
import type { MediaSource } from "@/platform/media/types";

import { assertCanAttach } from "./assertCanAttach";
import { discardFile, type MediaDetails, storeMedia } from "./storeMedia";
import { getCurrentTime, type ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";

const PROGRESS_INTERVAL_MS = 150;

type ProgressListener = (fraction: number) => void;

function assertSizeAllowed({ type }: MediaDetails, sizeBytes: number): void {
  if (sizeBytes <= MAX_ATTACHMENT_BYTES) return;
  throw new AppError(
    type === "video" ? "VIDEO_TOO_LARGE" : "FILE_TOO_LARGE",
    `sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
  );
}

/**
 * The native copy streams, and also reads the providers that a file handle cannot seek in. It
 * reports no progress, so this polls the size of the destination.
 */
async function copyWithProgress(
  { fileSystem }: ServiceContext,
  sourceUri: string,
  destinationUri: string,
  onBytesCopied: (byteCount: number) => void,
): Promise<void> {
  const timer = setInterval(() => {
    fileSystem.getFileSize(destinationUri).then((size) => onBytesCopied(size ?? 0), console.error);
  }, PROGRESS_INTERVAL_MS);
  try {
    await fileSystem.copyFile(sourceUri, destinationUri);
  } finally {
    clearInterval(timer);
  }
}

/** Moves a picker's copy into the media directory, or copies an original there. */
async function storePickedFile(
  context: ServiceContext,
  pickedFile: PickedFile & { sizeBytes?: number | null },
  details: MediaDetails,
  onProgress?: ProgressListener,
): Promise<AttachmentFile> {
  const { fileSystem } = context;
  const { uri, isCopy } = pickedFile;
  try {
    const sizeBytes = pickedFile.sizeBytes ?? (await fileSystem.getFileSize(uri)) ?? 0;
    assertSizeAllowed(details, sizeBytes);
    await assertFreeSpace(context, isCopy ? 0 : sizeBytes);

    return await storeMedia(context, details, async (destinationUri) => {
      onProgress?.(0);
      if (isCopy) await fileSystem.moveFile(uri, destinationUri);
      else {
        await copyWithProgress(context, uri, destinationUri, (byteCount) =>
          onProgress?.(byteCount / (sizeBytes || MAX_ATTACHMENT_BYTES)),
        );
      }
      // An Android provider may report no size, or a wrong one.
      assertSizeAllowed(details, (await fileSystem.getFileSize(destinationUri)) ?? 0);
      await assertFreeSpace(context);
    });
  } finally {
    if (isCopy) await discardFile(context, uri);
  }
}

/** Opens the video picker or the camera. Returns null when the user cancels. */
export async function addVideo(
  context: ServiceContext,
  form: AttachmentForm,
  source: MediaSource,
  onProgress?: ProgressListener,
): Promise<AttachmentFile | null> {
  await assertCanAttach(context, form, "video");
  const video = await context.media.pickVideo(source);
  if (!video) return null;

  // The players and the photo library identify the format by the extension.
  const name = video.name ?? `Video ${getCurrentTime(context).today}`;
  const fileName = getExtension(name) ? name : `${name}.${getExtension(video.uri) ?? "mp4"}`;
  const mimeType = video.mimeType ?? "video/mp4";
  const details = { type: "video", fileName, mimeType, durationSec: video.durationSec } as const;
  return storePickedFile(context, video, details, onProgress);
}

/** Opens the file picker. Returns null when the user cancels. */
export async function addFile(
  context: ServiceContext,
  form: AttachmentForm,
  onProgress?: ProgressListener,
): Promise<AttachmentFile | null> {
  await assertCanAttach(context, form, "file");
  const document = await context.documents.pickInPlace(["*/*"]);
  if (!document) return null;

  const mimeType = document.mimeType ?? "application/octet-stream";
  const details = { type: "file", fileName: document.name, mimeType, durationSec: null } as const;
  return storePickedFile(context, document, details, onProgress);
}
