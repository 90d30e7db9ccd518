import type { AttachmentFile } from "./attachment";
import { areCoordinatesValid, type Coordinates } from "./coordinates";
import { localDateSchema, type Instant, type LocalDate } from "./dates";
import { AppError, type ErrorCode } from "./errors";
import { MAX_NOTE_LENGTH, MAX_TAG_NAME_LENGTH } from "./limits";
import type { MoodKey } from "./moods";

export interface EventTag {
  id: string;
  name: string;
}

export interface EntryRecord {
  id: string;
  date: LocalDate;
  mood: MoodKey;
  note: string;
  eventTagIds: string[];
  latitude: number | null;
  longitude: number | null;
  placeLabel: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** An entry as screens show it. */
export interface Entry extends Omit<EntryRecord, "eventTagIds"> {
  tags: EventTag[];
  photos: AttachmentFile[];
}

export interface EntryInput {
  id: string;
  date: LocalDate;
  mood: MoodKey;
  note: string;
  tagNames: string[];
  photos: AttachmentFile[];
  location: Coordinates | null;
}

export function normalizeTagName(name: string): string {
  return name.normalize().trim().replace(/\s+/g, " ");
}

/** Returns the key that makes tags unique. SQLite's NOCASE folds ASCII only. */
export function getTagKey(name: string): string {
  return normalizeTagName(name).toLowerCase().toUpperCase();
}

/** The mood of a day's most recently created entry. */
export interface DayMood {
  date: LocalDate;
  mood: MoodKey;
  entryCount: number;
}

export function getEntryLocation(
  entry: Pick<EntryRecord, "latitude" | "longitude">,
): Coordinates | null {
  const { latitude, longitude } = entry;
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

export function getNoteError(note: string): ErrorCode | null {
  return note.length > MAX_NOTE_LENGTH ? "NOTE_TOO_LONG" : null;
}

export function getTagNameError(name: string): ErrorCode | null {
  const { length } = normalizeTagName(name);
  if (length === 0) return "TAG_NAME_REQUIRED";
  return length > MAX_TAG_NAME_LENGTH ? "TAG_NAME_TOO_LONG" : null;
}

/** Throws an `AppError` for the first field of `input` that is out of range. */
export function assertValidEntry(input: EntryInput): void {
  if (!localDateSchema.safeParse(input.date).success) {
    throw new AppError("ENTRY_DATE_INVALID", `date ${input.date} is not a YYYY-MM-DD day`);
  }
  const noteError = getNoteError(input.note);
  if (noteError) {
    throw new AppError(
      noteError,
      `note length ${input.note.length} exceeds MAX_NOTE_LENGTH ${MAX_NOTE_LENGTH}`,
    );
  }
  for (const name of input.tagNames) {
    const tagError = getTagNameError(name);
    if (!tagError) continue;
    throw new AppError(
      tagError,
      `tag name length ${normalizeTagName(name).length} is outside 1..${MAX_TAG_NAME_LENGTH}`,
    );
  }
  if (input.location && !areCoordinatesValid(input.location)) {
    const { latitude, longitude } = input.location;
    throw new AppError(
      "LOCATION_INVALID",
      `latitude ${latitude} is outside ±90 or longitude ${longitude} is outside ±180`,
    );
  }
}
