import { MEDIA_DIRECTORY, type Attachment } from "../attachment";
import type { Instant } from "../dates";
import type { EntryRecord, EventTag } from "../entry";
import type { LetterRecord } from "../letter";
import { settingsSchema, type Settings } from "../settings";

export const SCHEMA_VERSION = 1;
export const DATA_FILE_NAME = "data.json";
/** A restore parses data.json in memory. */
export const MAX_DATA_FILE_BYTES = 100_000_000;

/** An allowlist. `appLockOn` belongs to the phone: a backup can neither set nor clear it. */
export const backupSettingsSchema = settingsSchema.pick({
  notificationsOn: true,
  lettersView: true,
  appearance: true,
  reminderOn: true,
  reminderTime: true,
});

export interface BackupData {
  exportedAt: Instant;
  letters: LetterRecord[];
  entries: EntryRecord[];
  eventTags: EventTag[];
  /** In display order. `localUri` is the path in the archive. */
  attachments: Attachment[];
  settings: Pick<Settings, keyof typeof backupSettingsSchema.shape>;
}

export interface JournalCounts {
  letterCount: number;
  entryCount: number;
  attachmentCount: number;
}

/** Returns `media/<id><suffix>.<extension>`. Of `localUri`, only an alphanumeric extension is used. */
export function getMediaPath(
  { id, localUri }: Pick<Attachment, "id" | "localUri">,
  suffix = "",
): string {
  const extension = /\.([a-z0-9]{1,16})$/i.exec(localUri)?.[1] ?? "bin";
  return `${MEDIA_DIRECTORY}/${id}${suffix}.${extension}`;
}
