import findLastIndex from "lodash/findLastIndex";
import memoize from "lodash/memoize";
import truncate from "lodash/truncate";
import uniqBy from "lodash/uniqBy";

import { toDateTime, type LocalDate, type LocalTime } from "../dates";
import { getTagKey, type EntryRecord } from "../entry";
import { MAX_NOTE_LENGTH, MAX_TAG_NAME_LENGTH } from "../limits";
import type { MoodKey } from "../moods";
import { formatCount } from "../text";
import { inferDateOrder, parseActivities, parseDate, parseNote, parseTime } from "./cells";
import type { CsvRecord, LineRange } from "./csvRecords";
import { createEntryIdGenerator } from "./entryId";
import type { DaylioColumn, DaylioHeader } from "./header";

/** A note this long exceeds the limit whatever its markup, so it is refused without parsing. */
const MAX_NOTE_MARKUP_LENGTH = 10 * MAX_NOTE_LENGTH;

export interface DaylioRow {
  /** The id of the entry that this row becomes. */
  id: string;
  date: LocalDate;
  time: LocalTime;
  moodName: string;
  /** `moodName` without differences of case and spacing. */
  moodNameKey: string;
  tags: { name: string; key: string }[];
  note: string;
}

export interface SkippedRow extends LineRange {
  /** User-facing text. */
  reason: string;
}

/** Quotes a cell for the user, shortened to 60 characters. */
export function quoteValue(value: string): string {
  return `“${truncate(value.slice(0, 100), { length: 60, omission: "…" })}”`;
}

function joinLines(lines: string[]): string {
  return lines.filter((line) => line !== "").join("\n");
}

function describeInvalidDate(cell: string): string {
  if (cell === "") return "The date is missing.";
  const isAmbiguous = parseDate(cell, "dayFirst") && parseDate(cell, "monthFirst");
  return isAmbiguous
    ? `The date ${quoteValue(cell)} could start with the day or the month. Write it like 2024-05-30.`
    : `The date ${quoteValue(cell)} isn’t a day written like 2024-05-30.`;
}

function describeInvalidTime(cell: string): string {
  if (cell === "") return "The time is missing.";
  return `The time ${quoteValue(cell)} isn’t written like 18:30 or 6:30 pm.`;
}

function describeLongNote(length: number): string {
  return `The note has ${formatCount(length, "character")}. A check-in holds ${MAX_NOTE_LENGTH.toLocaleString("en-US")}.`;
}

/**
 * Returns the function that converts or rejects each record of one file, in file order.
 * `sampleRecords` settle the order of dates that a spreadsheet has rewritten.
 */
export function createRowParser(
  { columnNames }: DaylioHeader,
  sampleRecords: CsvRecord[],
  today: LocalDate,
) {
  const readCell = (cells: string[], column: DaylioColumn) =>
    cells[columnNames.indexOf(column)]?.trim() ?? "";
  const dateOrder = inferDateOrder(sampleRecords.map(({ cells }) => readCell(cells, "full_date")));
  const generateEntryId = createEntryIdGenerator();
  const columnCount = findLastIndex(columnNames, (name) => name !== "") + 1;
  // Few distinct names fill a whole file, and Unicode normalisation is slow on Hermes.
  const getNameKey = memoize(getTagKey);
  const parseTags = memoize((cell: string) => {
    const tags = parseActivities(cell).map((name) => ({ name, key: getNameKey(name) }));
    return uniqBy(tags, (tag) => tag.key);
  });

  return ({ cells, firstLine, lastLine, hasQuoteError }: CsvRecord): DaylioRow | SkippedRow => {
    const getCell = (column: DaylioColumn) => readCell(cells, column);
    const skipRow = (reason: string): SkippedRow => ({ firstLine, lastLine, reason });

    if (hasQuoteError) return skipRow("A quotation mark is out of place or never closed.");
    if (cells.some((cell, index) => index >= columnCount && cell.trim() !== "")) {
      return skipRow("There are more values than columns. A note may be missing its quotes.");
    }

    const date = parseDate(getCell("full_date"), dateOrder);
    if (!date) return skipRow(describeInvalidDate(getCell("full_date")));
    if (date > today) return skipRow(`The date ${date} is in the future.`);

    const time = parseTime(getCell("time"));
    if (!time) return skipRow(describeInvalidTime(getCell("time")));

    const moodName = getCell("mood");
    if (moodName === "") return skipRow("The mood is missing.");

    const tags = parseTags(getCell("activities"));
    const longTag = tags.find((tag) => tag.name.length > MAX_TAG_NAME_LENGTH);
    if (longTag) {
      return skipRow(
        `The activity ${quoteValue(longTag.name)} is over ${MAX_TAG_NAME_LENGTH} characters.`,
      );
    }

    const noteMarkup = getCell("note");
    if (noteMarkup.length > MAX_NOTE_MARKUP_LENGTH) {
      return skipRow(describeLongNote(noteMarkup.length));
    }
    const writtenText = joinLines([getCell("note_title"), parseNote(noteMarkup)]);
    const note = joinLines([writtenText, getCell("scales")]);
    if (note.length > MAX_NOTE_LENGTH) return skipRow(describeLongNote(note.length));

    // Scales are left out of the id, because exports from before 2026 do not have them.
    const moodNameKey = getNameKey(moodName);
    const tagKeys = tags.map((tag) => tag.key).sort();
    const content = JSON.stringify([moodNameKey, tagKeys, writtenText.normalize()]);
    const id = generateEntryId(date, time, content);
    return { id, date, time, moodName, moodNameKey, tags, note };
  };
}

/** The row's time is read in the device's current time zone, since the file names none. */
export function toEntryRecord(row: DaylioRow, mood: MoodKey, eventTagIds: string[]): EntryRecord {
  const createdAt = toDateTime(row.date, row.time).toISOString();
  return {
    id: row.id,
    date: row.date,
    mood,
    note: row.note,
    eventTagIds,
    latitude: null,
    longitude: null,
    placeLabel: null,
    createdAt,
    updatedAt: createdAt,
  };
}
