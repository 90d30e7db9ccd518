import memoize from "lodash/memoize";
import times from "lodash/times";
import uniq from "lodash/uniq";

import { MEDIA_DIRECTORY, type Attachment, type OwnerType } from "@/domain/attachment";
import type { BackupData } from "@/domain/backup/format";
import { addToDate, toDateTime, type Instant, type LocalDate } from "@/domain/dates";
import type { EntryRecord, EventTag } from "@/domain/entry";
import { ENVELOPE_COLORS, type LetterKind, type LetterRecord } from "@/domain/letter";
import { MOOD_KEYS } from "@/domain/moods";

import { createRandom, type Random } from "./random";
import { generateLetterBody, generateText, generateTitle, TAG_NAMES } from "./text";

export interface JournalShape {
  entryCount: number;
  letterCount: number;
  /** The records are spread evenly over this many days, which end yesterday. */
  dayCount: number;
}

export const JOURNAL_SHAPES = {
  small: { entryCount: 100, letterCount: 14, dayCount: 100 },
  tenYears: { entryCount: 3_650, letterCount: 500, dayCount: 3_650 },
  largest: { entryCount: 36_500, letterCount: 5_000, dayCount: 3_650 },
} satisfies Record<string, JournalShape>;

export type JournalName = keyof typeof JOURNAL_SHAPES;
export const JOURNAL_NAMES = Object.keys(JOURNAL_SHAPES) as JournalName[];

/** Letters and entries are oldest first. */
export type JournalRecords = Omit<BackupData, "exportedAt" | "settings">;

interface Generator {
  random: Random;
  /** `dayOffset` is relative to today; the past is negative. */
  getDate(dayOffset: number): LocalDate;
  generateInstant(dayOffset: number): Instant;
}

const KIND_DISTRIBUTION: LetterKind[] = ["date", "date", "date", "mood", "event"];
const MAX_SEALED_DAY_COUNTS: Record<LetterKind, number> = { date: 7_300, mood: 60, event: 3_650 };

function generateLetter(generator: Generator, dayOffset: number): LetterRecord {
  const { random, getDate, generateInstant } = generator;
  const kind = random.pickItem(KIND_DISTRIBUTION);
  const createdAt = generateInstant(dayOffset);
  const unlockOffset = dayOffset + random.getSkewedInteger(7, MAX_SEALED_DAY_COUNTS[kind]);
  const draft: LetterRecord = {
    id: random.generateId(),
    title: generateTitle(random),
    body: generateLetterBody(random, random.getSkewedInteger(200, 6_000)),
    kind,
    state: "draft",
    unlockDate: kind === "date" ? getDate(unlockOffset) : null,
    unlockMood: kind === "mood" ? random.pickItem(MOOD_KEYS) : null,
    goalText: kind === "event" ? generateTitle(random) : null,
    replyToId: null,
    envelopeColor: ENVELOPE_COLORS[kind],
    createdAt,
    sealedAt: null,
    sealedDate: null,
    goalCompletedAt: null,
    unlockedAt: null,
    firstReadAt: null,
    firstReadDate: null,
    lastReadAt: null,
  };
  if (random.getBoolean(0.04)) return draft;

  const sealed = { ...draft, sealedAt: createdAt, sealedDate: getDate(dayOffset) };
  if (unlockOffset >= 0) return { ...sealed, state: "sealed" };

  const unlockedAt = generateInstant(unlockOffset);
  const unlocked = { ...sealed, unlockedAt, goalCompletedAt: kind === "event" ? unlockedAt : null };
  if (random.getBoolean(0.1)) return { ...unlocked, state: "unlocked" };

  return {
    ...unlocked,
    state: "read",
    firstReadAt: unlockedAt,
    firstReadDate: getDate(unlockOffset),
    lastReadAt: unlockedAt,
  };
}

function generateEntry(generator: Generator, dayOffset: number, tags: EventTag[]): EntryRecord {
  const { random, getDate, generateInstant } = generator;
  const createdAt = generateInstant(dayOffset);
  const hasLocation = random.getBoolean(0.25);
  const tagIndexes = times(random.getInteger(0, 4), () => random.getSkewedInteger(1, tags.length));
  return {
    id: random.generateId(),
    date: getDate(dayOffset),
    mood: random.pickItem(MOOD_KEYS),
    note: random.getBoolean(0.15) ? "" : generateText(random, random.getSkewedInteger(1, 10)),
    eventTagIds: uniq(tagIndexes).flatMap((index) => tags[index - 1]?.id ?? []),
    latitude: hasLocation ? 40 + 20 * random.getFraction() : null,
    longitude: hasLocation ? 20 * random.getFraction() : null,
    placeLabel: null,
    createdAt,
    updatedAt: createdAt,
  };
}

function generatePhotos(
  random: Random,
  ownerType: OwnerType,
  owner: { id: string; createdAt: Instant },
): Attachment[] {
  return times(random.getBoolean(0.15) ? random.getSkewedInteger(1, 4) : 0, () => {
    const id = random.generateId();
    return {
      id,
      ownerType,
      ownerId: owner.id,
      type: "photo",
      localUri: `${MEDIA_DIRECTORY}/${id}.jpg`,
      fileName: `IMG_${random.getInteger(1_000, 9_999)}.jpg`,
      mimeType: "image/jpeg",
      sizeBytes: random.getInteger(200_000, 900_000),
      durationSec: null,
      createdAt: owner.createdAt,
    };
  });
}

/** Generates the same records for the same arguments and time zone. It creates no media file. */
export function generateJournal(shape: JournalShape, today: LocalDate, seed = 1): JournalRecords {
  const random = createRandom(seed);
  const getDate = memoize((dayOffset: number) => addToDate(today, dayOffset, "day"));
  const getMorning = memoize((dayOffset: number) => toDateTime(getDate(dayOffset), "07:00"));
  const generateInstant = (dayOffset: number) =>
    new Date(getMorning(dayOffset).getTime() + random.getInteger(0, 16 * 3_600_000)).toISOString();
  const generator = { random, getDate, generateInstant };
  const listDayOffsets = (count: number) =>
    times(count, (index) => Math.floor((index * shape.dayCount) / count) - shape.dayCount);

  const eventTags = TAG_NAMES.map((name) => ({ id: random.generateId(), name }));
  const letters = listDayOffsets(shape.letterCount).map((dayOffset) =>
    generateLetter(generator, dayOffset),
  );
  const entries = listDayOffsets(shape.entryCount).map((dayOffset) =>
    generateEntry(generator, dayOffset, eventTags),
  );
  const attachments = [
    ...letters.flatMap((letter) => generatePhotos(random, "letter", letter)),
    ...entries.flatMap((entry) => generatePhotos(random, "entry", entry)),
  ];
  return { letters, entries, eventTags, attachments };
}
