import max from "lodash/max";
import min from "lodash/min";

import type { LocalDate } from "../dates";
import { getTagKey } from "../entry";
import { MOOD_KEYS, type MoodKey } from "../moods";
import type { DaylioRow, SkippedRow } from "./rows";

export interface DaylioMood {
  /** The `moodNameKey` of its rows. */
  key: string;
  name: string;
  rowCount: number;
}

/** Our mood for each `DaylioMood.key`. */
export type MoodMapping = ReadonlyMap<string, MoodKey>;

/** What an import would do. The counts and `moods` describe `newRows`. */
export interface ImportPreview {
  newRows: DaylioRow[];
  alreadyImportedCount: number;
  skippedRows: SkippedRow[];
  dayCount: number;
  tagCount: number;
  dateRange: { start: LocalDate; end: LocalDate } | null;
  /** Most used first. */
  moods: DaylioMood[];
}

const DAYLIO_DEFAULT_MOODS: [string, MoodKey][] = [
  ["rad", "joyful"],
  ["good", "calm"],
  ["meh", "tired"],
  ["bad", "sad"],
  ["awful", "sad"],
];

/** Covers Daylio's five English moods and our own names. The user maps every other name. */
export const SUGGESTED_MOOD_MAPPING: MoodMapping = new Map([
  ...DAYLIO_DEFAULT_MOODS.map(([name, mood]) => [getTagKey(name), mood] as const),
  ...MOOD_KEYS.map((mood) => [getTagKey(mood), mood] as const),
]);

export function buildImportPreview(
  newRows: DaylioRow[],
  alreadyImportedCount: number,
  skippedRows: SkippedRow[],
): ImportPreview {
  const dates = new Set<LocalDate>();
  const tagKeys = new Set<string>();
  const moodsByKey = new Map<string, DaylioMood>();
  for (const { date, tags, moodName, moodNameKey } of newRows) {
    dates.add(date);
    for (const tag of tags) tagKeys.add(tag.key);
    const mood = moodsByKey.get(moodNameKey) ?? { key: moodNameKey, name: moodName, rowCount: 0 };
    mood.rowCount += 1;
    moodsByKey.set(moodNameKey, mood);
  }

  const start = min([...dates]);
  const end = max([...dates]);
  return {
    newRows,
    alreadyImportedCount,
    skippedRows,
    dayCount: dates.size,
    tagCount: tagKeys.size,
    dateRange: start && end ? { start, end } : null,
    moods: [...moodsByKey.values()].sort((left, right) => right.rowCount - left.rowCount),
  };
}
