import isEqual from "lodash/isEqual";
import uniq from "lodash/uniq";

import { deleteEntryRow, findEntry, insertEntries } from "@/database/entryRepository";
import { deleteUnusedEventTags, ensureEventTags } from "@/database/eventTagRepository";
import { unlockLettersByMood } from "@/database/letterRepository";
import type { Instant } from "@/domain/dates";
import {
  assertValidEntry,
  getEntryLocation,
  getTagKey,
  type Entry,
  type EntryInput,
} from "@/domain/entry";
import { AppError } from "@/domain/errors";
import type { LetterSummary } from "@/domain/letter";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { removeUnreferencedMedia } from "../attachments/mediaFiles";
import { replaceAttachments } from "../attachments/replaceAttachments";
import { getCurrentTime, type ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";

interface EntryWrite {
  input: EntryInput;
  storedEntry: Entry | null;
  now: Instant;
  generateId(): string;
}

/** Replaces the entry's row and tag links. An edit keeps `createdAt`. */
async function writeEntry(sql: SqlExecutor, write: EntryWrite): Promise<void> {
  const { input, storedEntry, now, generateId } = write;
  const tagIds = await ensureEventTags(sql, input.tagNames, generateId);
  const hasSameLocation = storedEntry && isEqual(getEntryLocation(storedEntry), input.location);

  await deleteEntryRow(sql, input.id);
  await insertEntries(sql, [
    {
      id: input.id,
      date: input.date,
      mood: input.mood,
      note: input.note,
      eventTagIds: uniq(input.tagNames.flatMap((name) => tagIds.get(getTagKey(name)) ?? [])),
      latitude: input.location?.latitude ?? null,
      longitude: input.location?.longitude ?? null,
      placeLabel: hasSameLocation ? storedEntry.placeLabel : null,
      createdAt: storedEntry?.createdAt ?? now,
      updatedAt: now,
    },
  ]);
  await deleteUnusedEventTags(sql, storedEntry?.tags.map((tag) => tag.id) ?? []);
}

/** Creates or updates an entry, and returns the mood letters that it unlocked. */
export async function saveEntry(
  context: ServiceContext,
  input: EntryInput,
): Promise<LetterSummary[]> {
  assertValidEntry(input);
  await assertFreeSpace(context);

  const { droppedUris, letters } = await context.database.write(async (sql) => {
    const { now, today } = getCurrentTime(context);
    const storedEntry = await findEntry(sql, input.id);
    const isDateNew = input.date !== storedEntry?.date;
    // After a time zone change, a stored entry can be dated after `today`. It stays editable.
    if (isDateNew && input.date > today) {
      throw new AppError("ENTRY_DATE_IN_FUTURE", `date ${input.date} is after today ${today}`);
    }

    await writeEntry(sql, { input, storedEntry, now, generateId: context.generateId });
    const owner = { ownerType: "entry", ownerId: input.id } as const;
    const canUnlock = isDateNew || input.mood !== storedEntry?.mood;
    // An entry dated after `today` must not unlock a letter that was sealed today.
    const entryDate = input.date > today ? today : input.date;
    return {
      droppedUris: await replaceAttachments(sql, owner, input.photos),
      letters: canUnlock ? await unlockLettersByMood(sql, input.mood, entryDate, now) : [],
    };
  });
  await removeUnreferencedMedia(context, droppedUris);
  return letters;
}
