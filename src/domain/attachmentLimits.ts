import type { AttachmentFile, OwnerType } from "./attachment";
import { MAX_MEMBER_ATTACHMENT_COUNT, MAX_PHOTO_COUNT, MAX_RECORDING_SECONDS } from "./limits";

const MAX_PHOTO_EDGE_PX = 2_560;

/** In bits per second. */
export const RECORDING_BIT_RATE = 96_000;
export const MAX_RECORDING_BYTES = (RECORDING_BIT_RATE / 8) * MAX_RECORDING_SECONDS;

/**
 * The camera keeps no copy, so a video that is refused for its size is lost. This duration stays
 * under `MAX_ATTACHMENT_BYTES` at up to 26 Mbit/s.
 */
export const MAX_CAMERA_VIDEO_SECONDS = 60;

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down so that its long edge is at most `MAX_PHOTO_EDGE_PX`. It never scales up. */
export function getStoredPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** An open form: its owner type, and the files that it already holds. */
export interface AttachmentForm {
  ownerType: OwnerType;
  attachments: AttachmentFile[];
}

/** Media that a lapsed member added earlier does not count against the photo limit. */
export function getRemainingCount(form: AttachmentForm, isMember: boolean): number {
  const remainingTotal = MAX_MEMBER_ATTACHMENT_COUNT - form.attachments.length;
  if (isMember && form.ownerType === "letter") return Math.max(0, remainingTotal);

  const photoCount = form.attachments.filter((file) => file.type === "photo").length;
  return Math.max(0, Math.min(remainingTotal, MAX_PHOTO_COUNT - photoCount));
}
