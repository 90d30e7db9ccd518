import { Buffer } from "buffer";

import { insertAttachments } from "@/database/attachmentRepository";
import { insertEntries } from "@/database/entryRepository";
import { ensureEventTags } from "@/database/eventTagRepository";
import { insertLetters } from "@/database/letterRepository";
import { MEDIA_DIRECTORY, type Attachment, type AttachmentOwner } from "@/domain/attachment";
import { addToDate, toDateTime, type LocalDate } from "@/domain/dates";
import { getTagKey, type EntryRecord } from "@/domain/entry";
import { ENVELOPE_COLORS, type LetterCondition, type LetterRecord } from "@/domain/letter";
import { getCurrentTime, type ServiceContext } from "@/services/context";
import { writeFileBytes } from "@/services/storage/fileContents";

import { SAMPLE_ENTRIES } from "./sampleEntries";
import { DEFAULT_BODY, SAMPLE_LETTERS, type SampleLetter } from "./sampleLetters";
import samplePhotos from "./samplePhotos.json";

const ENTRY_DAY_COUNT = 400;

function buildCondition({ condition }: SampleLetter, today: LocalDate): LetterCondition {
  const empty = { unlockDate: null, unlockMood: null, goalText: null };
  if ("unlockDay" in condition) {
    return { ...empty, kind: "date", unlockDate: addToDate(today, condition.unlockDay, "day") };
  }
  return { ...empty, kind: "unlockMood" in condition ? "mood" : "event", ...condition };
}

function buildLetter(id: string, sample: SampleLetter, today: LocalDate): LetterRecord {
  const condition = buildCondition(sample, today);
  const writtenDate = addToDate(today, sample.writtenDay, "day");
  const writtenAt = toDateTime(writtenDate, "21:30").toISOString();
  const openedDate = addToDate(today, sample.openedDay ?? 0, "day");
  const unlockedAt =
    sample.openedDay === undefined ? null : toDateTime(openedDate, "00:00").toISOString();
  const readAt = sample.state === "read" ? toDateTime(openedDate, "21:02").toISOString() : null;

  return {
    ...condition,
    id,
    title: sample.title,
    body: sample.body ?? DEFAULT_BODY,
    state: sample.state,
    replyToId: null,
    envelopeColor: ENVELOPE_COLORS[condition.kind],
    createdAt: writtenAt,
    sealedAt: sample.state === "draft" ? null : writtenAt,
    sealedDate: sample.state === "draft" ? null : writtenDate,
    goalCompletedAt: condition.kind === "event" ? unlockedAt : null,
    unlockedAt,
    firstReadAt: readAt,
    firstReadDate: readAt && openedDate,
    lastReadAt: readAt,
  };
}

async function createPhotos(context: ServiceContext, owner: AttachmentOwner, photoCount = 0) {
  const photos: Attachment[] = [];
  for (const base64 of samplePhotos.slice(0, photoCount)) {
    const id = context.generateId();
    const localUri = `${MEDIA_DIRECTORY}/${id}.jpg`;
    const bytes = new Uint8Array(Buffer.from(base64, "base64"));
    context.createdMediaUris.add(localUri);
    await writeFileBytes(context.fileSystem, context.fileSystem.getDocumentUri(localUri), bytes);
    photos.push({
      ...owner,
      id,
      type: "photo",
      localUri,
      fileName: "landscape.jpg",
      mimeType: "image/jpeg",
      sizeBytes: bytes.length,
      durationSec: null,
      createdAt: getCurrentTime(context).now,
    });
  }
  return photos;
}

/** Adds ten letters and about a year of entries, dated relative to the clock. */
export async function loadSampleData(context: ServiceContext): Promise<void> {
  const { today } = getCurrentTime(context);
  const attachments: Attachment[] = [];

  const letters: LetterRecord[] = [];
  for (const sample of SAMPLE_LETTERS) {
    const owner = { ownerType: "letter", ownerId: context.generateId() } as const;
    letters.push(buildLetter(owner.ownerId, sample, today));
    attachments.push(...(await createPhotos(context, owner, sample.photoCount)));
  }

  const tagNames = SAMPLE_ENTRIES.flatMap((sample) => sample.tagNames);
  const tagIds = await context.database.write((sql) =>
    ensureEventTags(sql, tagNames, context.generateId),
  );

  const entries: EntryRecord[] = [];
  for (let dayIndex = 0; dayIndex < ENTRY_DAY_COUNT; dayIndex++) {
    const sample = SAMPLE_ENTRIES[dayIndex % SAMPLE_ENTRIES.length];
    // Every ninth day has no entry.
    if (!sample || dayIndex % 9 === 8) continue;
    const owner = { ownerType: "entry", ownerId: context.generateId() } as const;
    const date = addToDate(today, -1 - dayIndex, "day");
    const createdAt = toDateTime(date, `${18 + (dayIndex % 5)}:14`).toISOString();
    entries.push({
      id: owner.ownerId,
      date,
      mood: sample.mood,
      note: sample.note,
      eventTagIds: sample.tagNames.flatMap((name) => tagIds.get(getTagKey(name)) ?? []),
      latitude: sample.location?.latitude ?? null,
      longitude: sample.location?.longitude ?? null,
      placeLabel: null,
      createdAt,
      updatedAt: createdAt,
    });
    if (dayIndex < SAMPLE_ENTRIES.length) {
      attachments.push(...(await createPhotos(context, owner, sample.photoCount)));
    }
  }

  await context.database.write(async (sql) => {
    await insertAttachments(sql, attachments);
    await insertLetters(sql, letters);
    await insertEntries(sql, entries);
  });
}
