import uniqBy from "lodash/uniqBy";

import type { AttachmentFile } from "@/domain/attachment";
import type { Coordinates } from "@/domain/coordinates";
import type { LocalDate } from "@/domain/dates";
import { getEntryLocation, getTagKey, normalizeTagName, type Entry } from "@/domain/entry";
import type { MoodKey } from "@/domain/moods";

export interface TagValues {
  tagNames: string[];
  /** The text of the "New event" field. Saving includes it. */
  pendingTagName: string;
}

export interface EntryFormValues extends TagValues {
  date: LocalDate;
  mood: MoodKey | null;
  note: string;
  photos: AttachmentFile[];
  location: Coordinates | null;
}

export function getInitialValues(entry: Entry | null, date: LocalDate): EntryFormValues {
  return {
    date,
    mood: entry?.mood ?? null,
    note: entry?.note ?? "",
    tagNames: entry?.tags.map((tag) => tag.name) ?? [],
    pendingTagName: "",
    photos: entry?.photos ?? [],
    location: entry && getEntryLocation(entry),
  };
}

/** Returns the selected tag names and the pending one, without duplicates. */
export function getAllTagNames({ tagNames, pendingTagName }: TagValues): string[] {
  const names = [...tagNames, normalizeTagName(pendingTagName)].filter((name) => name !== "");
  return uniqBy(names, getTagKey);
}
