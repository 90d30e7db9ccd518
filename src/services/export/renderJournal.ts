import partition from "lodash/partition";
import sumBy from "lodash/sumBy";

import { loadEntryDetails } from "@/database/entryRepository";
import {
  countEntriesByYear,
  listAllLetterSummaries,
  listEntriesAfter,
} from "@/database/exportQueries";
import type { AttachmentFile } from "@/domain/attachment";
import { toLocalDate, type LocalDate } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { AppError } from "@/domain/errors";
import { CSV_HEADER, formatEntryRow } from "@/domain/export/entriesCsv";
import type { ExportedAttachment } from "@/domain/export/exportedRecords";
import {
  PAGE_END,
  READ_LETTERS_HEADING,
  renderDateHeadings,
  renderEntry,
  renderPageStart,
  renderReadLetter,
  renderUnreadLetter,
  UNREAD_LETTERS_HEADING,
} from "@/domain/export/pageHtml";
import type { LetterSummary } from "@/domain/letter";
import type { ProgressOptions } from "@/domain/progress";

import { getCurrentTime, type ServiceContext } from "../context";
import type { AppendText } from "./writeTextFile";
import { findReadableLetter } from "../letters/readLetters";
import { createCheckpoint } from "../zip/checkpoint";

const ENTRY_PAGE_SIZE = 200;

interface JournalOutput {
  uses24HourClock: boolean;
  appendHtml: AppendText;
  appendCsv: AppendText;
  /** Adds `files` to the zip, named after `date`. */
  addMedia(files: AttachmentFile[], date: LocalDate): Promise<ExportedAttachment[]>;
}

type RecordCallback = () => Promise<void>;

async function renderLetters(
  context: ServiceContext,
  letters: { read: LetterSummary[]; unread: LetterSummary[] },
  { appendHtml, addMedia }: JournalOutput,
  onRecord: RecordCallback,
): Promise<void> {
  if (letters.read.length > 0) await appendHtml(READ_LETTERS_HEADING);
  for (const { id } of letters.read) {
    const letter = await context.database.read((sql) => findReadableLetter(sql, id, "read"));
    if (!letter) throw new AppError("LETTER_NOT_FOUND", `letter ${id} was deleted during export`);
    const date = letter.sealedDate ?? toLocalDate(letter.createdAt);
    const attachments = await addMedia(letter.attachments, date);
    await appendHtml(renderReadLetter({ ...letter, attachments }));
    await onRecord();
  }

  if (letters.unread.length > 0) await appendHtml(UNREAD_LETTERS_HEADING);
  for (const letter of letters.unread) {
    await appendHtml(renderUnreadLetter(letter));
    await onRecord();
  }
}

async function renderEntries(
  context: ServiceContext,
  { uses24HourClock, appendHtml, appendCsv, addMedia }: JournalOutput,
  onRecord: RecordCallback,
): Promise<void> {
  let previousEntry: Entry | undefined;
  let entries: Entry[];
  do {
    entries = await context.database.read(async (sql) =>
      loadEntryDetails(sql, await listEntriesAfter(sql, previousEntry, ENTRY_PAGE_SIZE)),
    );
    for (const entry of entries) {
      const exportedEntry = { ...entry, photos: await addMedia(entry.photos, entry.date) };
      const headings = renderDateHeadings(entry.date, previousEntry?.date ?? null);
      await appendHtml(headings + renderEntry(exportedEntry, uses24HourClock));
      await appendCsv(formatEntryRow(exportedEntry));
      previousEntry = entry;
      await onRecord();
    }
  } while (entries.length === ENTRY_PAGE_SIZE);
}

/** Writes the page and the CSV to `output`, holding one letter or one page of entries at a time. */
export async function renderJournal(
  context: ServiceContext,
  output: JournalOutput,
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  const letters = await context.database.read(listAllLetterSummaries);
  const years = await context.database.read(countEntriesByYear);
  const [read, unread] = partition(letters, (letter) => letter.state === "read");
  const entryCount = sumBy(years, "entryCount");
  const recordCount = letters.length + entryCount;
  if (recordCount === 0) throw new AppError("EXPORT_JOURNAL_EMPTY", "recordCount is 0");

  const passCheckpoint = createCheckpoint(signal);
  let renderedCount = 0;
  const onRecord: RecordCallback = () => {
    renderedCount += 1;
    onProgress?.(renderedCount / recordCount);
    return passCheckpoint();
  };

  await output.appendCsv(CSV_HEADER);
  await output.appendHtml(
    renderPageStart({
      exportDate: getCurrentTime(context).today,
      readLetterCount: read.length,
      unreadLetterCount: unread.length,
      entryCount,
      years: years.map(({ year }) => year),
    }),
  );
  await renderLetters(context, { read, unread }, output, onRecord);
  await renderEntries(context, output, onRecord);
  await output.appendHtml(PAGE_END);
}
