import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import get from "lodash/get";

import { getStoredPhotoSize, MAX_CAMERA_VIDEO_SECONDS } from "@/domain/attachmentLimits";
import { AppError } from "@/domain/errors";

import type { Media, MediaAdapters, MediaSource } from "./types";
import { toPickedFile } from "../documents/pickedFile";

const JPEG_QUALITY = 0.85;

async function pickAssets(
  source: MediaSource,
  options: ImagePickerOptions,
): Promise<ImagePickerAsset[]> {
  if (source === "library") {
    const result = await launchImageLibraryAsync(options).catch((cause: unknown) => {
      throw new AppError("ATTACHMENT_UNREADABLE", "launchImageLibraryAsync rejected", { cause });
    });
    return result.assets ?? [];
  }

  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError("CAMERA_DENIED", `camera permission has status ${status}`);
  const result = await launchCameraAsync(options).catch((cause: unknown) => {
    // Before Android 10, the camera also asks for the storage permission.
    const isDenied = get(cause, "code") === "ERR_USER_REJECTED_PERMISSIONS";
    const code = isDenied ? "CAMERA_DENIED" : "CAMERA_UNAVAILABLE";
    throw new AppError(code, "launchCameraAsync rejected", { cause });
  });
  return result.assets ?? [];
}

const deviceMedia: Media = {
  async pickPhotos(source, maxCount) {
    const assets = await pickAssets(source, {
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets.map((asset) => toPickedFile(asset.uri));
  },

  async pickVideo(source) {
    const [asset] = await pickAssets(source, {
      mediaTypes: "videos",
      ...(source === "camera" && { videoMaxDuration: MAX_CAMERA_VIDEO_SECONDS }),
    });
    if (!asset) return null;
    return {
      ...toPickedFile(asset.uri),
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
    // Write-only, and none of the READ_MEDIA permissions. Android 13 and later asks nothing.
    const { granted, status } = await requestPermissionsAsync(true, []);
    if (!granted) {
      throw new AppError("PHOTO_LIBRARY_DENIED", `add-only permission has status ${status}`);
    }
    await Asset.create(uri).catch((cause: unknown) => {
      throw new AppError("PHOTO_LIBRARY_SAVE_FAILED", "Asset.create rejected", { cause });
    });
  },
};

export function createMediaAdapters(): MediaAdapters {
  return { media: deviceMedia };
}
