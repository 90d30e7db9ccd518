import type { AttachmentFile } from "../attachment";
import type { Entry } from "../entry";
import type { LetterRecord } from "../letter";

export interface ExportedAttachment extends Pick<AttachmentFile, "type" | "fileName"> {
  /** The path in the zip, or null when the file is missing from the device. */
  path: string | null;
}

export interface ExportedEntry extends Omit<Entry, "photos"> {
  photos: ExportedAttachment[];
}

/** A read letter. Every other letter is exported from its `LetterSummary`. */
export interface ExportedLetter extends LetterRecord {
  attachments: ExportedAttachment[];
}
