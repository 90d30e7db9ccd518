import { z } from "zod";

import { ATTACHMENT_TYPES, OWNER_TYPES, type Attachment } from "../attachment";
import { localDateSchema, toLocalDate } from "../dates";
import { getTagKey, type EntryRecord, type EventTag } from "../entry";
import { LETTER_KINDS, LETTER_STATES, type LetterRecord, type LetterState } from "../letter";
import { MOOD_KEYS } from "../moods";
import { sanitizeHtml } from "../richText";

// No schema here limits the length of text. A draft may exceed every limit, and a limit that a
// later release lowers must not make an earlier backup unreadable.

/** An id becomes part of a file name or a route. */
const idSchema = z.string().regex(/^[\w-]{1,128}$/);

const STORED_INSTANT_LENGTH = "YYYY-MM-DDTHH:mm:ss.sssZ".length;

/** Nearly every value already has the stored form, and a large backup holds 100,000 of them. */
function toStoredInstant(value: string): string {
  const isStoredForm = value.length === STORED_INSTANT_LENGTH && value.endsWith("Z");
  return isStoredForm ? value : new Date(value).toISOString();
}

/** Accepts any UTC offset, and converts to the stored form, in which string order is time order. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(toStoredInstant)
  .pipe(z.string().length(STORED_INSTANT_LENGTH));

function defaultToNull<Value>(schema: z.ZodType<Value>) {
  return schema.nullable().default(null);
}

const storedLetterSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  kind: z.enum(LETTER_KINDS),
  state: z.enum(LETTER_STATES),
  unlockDate: defaultToNull(localDateSchema),
  unlockMood: defaultToNull(z.enum(MOOD_KEYS)),
  goalText: defaultToNull(z.string()),
  replyToId: defaultToNull(idSchema),
  envelopeColor: z.string(),
  createdAt: instantSchema,
  sealedAt: defaultToNull(instantSchema),
  sealedDate: defaultToNull(localDateSchema),
  goalCompletedAt: defaultToNull(instantSchema),
  unlockedAt: defaultToNull(instantSchema),
  firstReadAt: defaultToNull(instantSchema),
  firstReadDate: defaultToNull(localDateSchema),
  lastReadAt: defaultToNull(instantSchema),
});

/** The order of the timestamps is not checked, since a phone's clock can go back. */
function isStateConsistent(letter: LetterRecord): boolean {
  const hasReached = (state: LetterState) =>
    LETTER_STATES.indexOf(letter.state) >= LETTER_STATES.indexOf(state);
  const conditions = { date: letter.unlockDate, mood: letter.unlockMood, event: letter.goalText };
  return (
    hasReached("sealed") === (letter.sealedAt !== null) &&
    hasReached("unlocked") === (letter.unlockedAt !== null) &&
    hasReached("read") === (letter.firstReadAt !== null) &&
    (hasReached("unlocked") || letter.goalCompletedAt === null) &&
    (letter.state === "draft" || conditions[letter.kind] !== null)
  );
}

export const letterSchema: z.ZodType<LetterRecord> = storedLetterSchema
  .refine(isStateConsistent, { path: ["state"] })
  .transform((letter) => ({
    ...letter,
    body: sanitizeHtml(letter.body),
    sealedDate: letter.sealedAt && (letter.sealedDate ?? toLocalDate(letter.sealedAt)),
    firstReadDate: letter.firstReadAt && (letter.firstReadDate ?? toLocalDate(letter.firstReadAt)),
  }));

export const entrySchema: z.ZodType<EntryRecord> = z
  .object({
    id: idSchema,
    date: localDateSchema,
    mood: z.enum(MOOD_KEYS),
    note: z.string(),
    eventTagIds: z.array(idSchema).refine((ids) => new Set(ids).size === ids.length),
    latitude: defaultToNull(z.number().min(-90).max(90)),
    longitude: defaultToNull(z.number().min(-180).max(180)),
    placeLabel: defaultToNull(z.string()),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine((entry) => (entry.latitude === null) === (entry.longitude === null), {
    path: ["longitude"],
  });

export const eventTagSchema: z.ZodType<EventTag> = z.object({
  id: idSchema,
  name: z.string().refine((name) => getTagKey(name) !== ""),
});

export const attachmentSchema: z.ZodType<Attachment> = z.object({
  id: idSchema,
  ownerType: z.enum(OWNER_TYPES),
  ownerId: idSchema,
  type: z.enum(ATTACHMENT_TYPES),
  localUri: z.string().regex(/^media\/[^/\\.][^/\\]*$/),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().nonnegative(),
  durationSec: defaultToNull(z.number()),
  createdAt: instantSchema,
});
