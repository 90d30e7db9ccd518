import type { Instant } from "./dates";

export const ATTACHMENT_TYPES = ["photo", "audio", "video", "file"] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export const OWNER_TYPES = ["letter", "entry"] as const;
export type OwnerType = (typeof OWNER_TYPES)[number];

/** Holds every attachment, relative to the document directory and to a backup's root. */
export const MEDIA_DIRECTORY = "media";

/** A file in the media directory. A form holds these before their owner is saved. */
export interface AttachmentFile {
  id: string;
  type: AttachmentType;
  /** `media/<id>.<extension>`. It is relative because iOS moves the document directory. */
  localUri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  durationSec: number | null;
  createdAt: Instant;
}

export interface AttachmentOwner {
  ownerType: OwnerType;
  ownerId: string;
}

export type Attachment = AttachmentFile & AttachmentOwner;
