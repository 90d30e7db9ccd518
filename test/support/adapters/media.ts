import { randomUUID } from "node:crypto";

import type { FileSystem } from "@/platform/fileSystem/types";
import type { Media, MediaAdapters, PickedVideo } from "@/platform/media/types";
import { readFileBytes, writeFileBytes } from "@/services/storage/fileContents";

const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

export function createTestMediaAdapters(fileSystem: FileSystem) {
  const queuedPhotoUris: string[] = [];
  const queuedVideos: PickedVideo[] = [];
  /** The bytes of each file that was saved to the photo library. */
  const libraryFiles: Uint8Array[] = [];

  async function writePickerFile(extension: string, bytes: Uint8Array): Promise<string> {
    const uri = fileSystem.getCacheUri(`picker/${randomUUID()}.${extension}`);
    await writeFileBytes(fileSystem, uri, bytes);
    return uri;
  }

  const media: Media = {
    pickPhotos: async () => queuedPhotoUris.splice(0).map((uri) => ({ uri, isCopy: true })),
    pickVideo: async () => queuedVideos.shift() ?? null,
    async encodePhoto(uri) {
      const bytes = await readFileBytes(fileSystem, uri);
      if (bytes.length === 0) throw new Error(`Cannot decode the empty file at uri ${uri}`);
      return writePickerFile("jpg", bytes);
    },
    saveToLibrary: async (uri) => void libraryFiles.push(await readFileBytes(fileSystem, uri)),
  };

  /**
   * Sets the next selection: a count, or each photo's bytes. An empty photo fails to decode. With
   * none queued, the user cancels.
   */
  async function queuePhotos(photos: number | Uint8Array[] = 1): Promise<void> {
    const contents = Array.isArray(photos) ? photos : Array(photos).fill(PHOTO_BYTES);
    for (const bytes of contents) queuedPhotoUris.push(await writePickerFile("heic", bytes));
  }

  /** Sets the next video, and returns the URI of the picker's copy. */
  async function queueVideo(bytes: Uint8Array, overrides: Partial<PickedVideo> = {}) {
    const uri = await writePickerFile("mp4", bytes);
    queuedVideos.push({
      uri,
      isCopy: true,
      name: "Beach.mp4",
      mimeType: "video/mp4",
      durationSec: 12,
      ...overrides,
    });
    return uri;
  }

  const testMedia = { ...media, queuePhotos, queueVideo, libraryFiles };
  return { media: testMedia } satisfies MediaAdapters;
}
