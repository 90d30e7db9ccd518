import type { PickedFile } from "../documents/types";

export type MediaSource = "library" | "camera";

export interface PickedVideo extends PickedFile {
  name: string | null;
  mimeType: string | null;
  durationSec: number | null;
}

/** The pickers need no photo-library permission. The camera throws `CAMERA_DENIED`. */
export interface Media {
  /** Returns none when the user cancels. Some Android pickers ignore `maxCount`. */
  pickPhotos(source: MediaSource, maxCount: number): Promise<PickedFile[]>;
  /** Returns null when the user cancels. The camera stops at `MAX_CAMERA_VIDEO_SECONDS`. */
  pickVideo(source: MediaSource): Promise<PickedVideo | null>;
  /**
   * Writes an upright JPEG of `getStoredPhotoSize`, without the metadata of `uri`, into the cache
   * directory. Returns its URI.
   */
  encodePhoto(uri: string): Promise<string>;
  /** Adds a photo or video to the photo library. Throws `PHOTO_LIBRARY_DENIED`. */
  saveToLibrary(uri: string): Promise<void>;
}

export interface MediaAdapters {
  media: Media;
}
