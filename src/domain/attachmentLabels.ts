import type { AttachmentFile } from "./attachment";
import { getExtension } from "./fileNames";
import { formatByteSize } from "./text";

/** Formats as "2:05", or "1:02:05" from one hour. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.floor(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** The file's name. A recording is a "Voice note", numbered when `files` holds several. */
export function getAttachmentTitle(file: AttachmentFile, files: AttachmentFile[]): string {
  if (file.type !== "audio") return file.fileName;
  const recordings = files.filter(({ type }) => type === "audio");
  return recordings.length > 1 ? `Voice note ${recordings.indexOf(file) + 1}` : "Voice note";
}

/** Formats as "0:12 · 4.2 MB", or as "PDF · 4.2 MB" when there is no duration. */
export function formatAttachmentDetails(file: AttachmentFile): string {
  const prefix =
    file.durationSec === null
      ? getExtension(file.fileName)?.toUpperCase()
      : formatDuration(file.durationSec);
  return [prefix, formatByteSize(file.sizeBytes)].filter(Boolean).join(" · ");
}
