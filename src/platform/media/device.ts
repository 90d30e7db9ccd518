import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";

import { getStoredPhotoSize } from "@/domain/attachmentLimits";
import { AppError } from "@/domain/errors";

import type { Media, MediaAdapters, MediaSource } from "./types";

const JPEG_QUALITY = 0.85;

async function pickAssets(
  source: MediaSource,
  options: ImagePickerOptions,
): Promise<ImagePickerAsset[]> {
  if (source === "library") return (await launchImageLibraryAsync(options)).assets ?? [];

  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError("CAMERA_DENIED", `camera permission has status ${status}`);
  return (await launchCameraAsync(options)).assets ?? [];
}

const deviceMedia: Media = {
  async pickPhotos(source, maxCount) {
    const assets = await pickAssets(source, {
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets.map((asset) => asset.uri);
  },

  async pickVideo(source) {
    const [asset] = await pickAssets(source, { mediaTypes: "videos" });
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.fileName ?? null,
      mimeType: asset.mimeType ?? null,
      durationSec: asset.duration ? asset.duration / 1000 : null,
    };
  },

  // Both platforms decode to upright pixels and encode only those, so no EXIF tag is carried over.
  async encodePhoto(uri) {
    const manipulation = ImageManipulator.manipulate(uri);
    const nativeObjects: { release(): void }[] = [manipulation];
    try {
      const original = await manipulation.renderAsync();
      nativeObjects.push(original);
      const resized = await manipulation.resize(getStoredPhotoSize(original)).renderAsync();
      nativeObjects.push(resized);
      return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // The garbage collector would keep a multi-selection's bitmaps in memory at the same time.
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },

  async saveToLibrary(uri) {
    const { granted, status } = await requestPermissionsAsync(true, []);
    if (!granted) {
      throw new AppError("PHOTO_LIBRARY_DENIED", `add-only permission has status ${status}`);
    }
    await saveToLibraryAsync(uri);
  },
};

export function createMediaAdapters(): MediaAdapters {
  return { media: deviceMedia };
}
