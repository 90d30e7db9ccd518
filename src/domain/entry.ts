import type { AttachmentFile } from "./attachment";
import type { Instant, LocalDate } from "./dates";
import type { MoodKey } from "./moods";

export interface Coordinates {
  latitude: number;
  longitude: number;
}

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
