import { getStoredPhotoSize } from "@/domain/attachmentLimits";
import type { Media, MediaAdapters } from "@/platform/media/types";

import { chooseFiles, downloadFile } from "./documents";
import { browserFileSystem, readBlob, writeBlob } from "./fileSystem";

function readVideoDuration(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement("video"), { preload: "metadata", src: uri });
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
    video.onerror = () => resolve(null);
  });
}

/** The file chooser stands in for the library and the camera, and a download for saving. */
const browserMedia: Media = {
  async pickPhotos(source) {
    const files = await chooseFiles("image/*", source === "library");
    return files.map(({ uri }) => ({ uri, isCopy: true }));
  },

  async pickVideo() {
    const [file] = await chooseFiles("video/*");
    return file ? { ...file, isCopy: true, durationSec: await readVideoDuration(file.uri) } : null;
  },

  async encodePhoto(uri) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const { width, height } = getStoredPhotoSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const outputUri = browserFileSystem.getCacheUri(`encoded/${crypto.randomUUID()}.jpg`);
    await writeBlob(outputUri, await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 }));
    return outputUri;
  },

  saveToLibrary: downloadFile,
};

export function createBrowserMediaAdapters(): MediaAdapters {
  return { media: browserMedia };
}
