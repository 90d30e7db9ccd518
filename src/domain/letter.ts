import type { AttachmentFile } from "./attachment";
import type { Instant, LocalDate } from "./dates";
import type { MoodKey } from "./moods";

export const LETTER_KINDS = ["date", "mood", "event"] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

/** In lifecycle order. A letter never returns to an earlier state. */
export const LETTER_STATES = ["draft", "sealed", "unlocked", "read"] as const;
export type LetterState = (typeof LETTER_STATES)[number];

/** The `envelopeColor` of each kind. The theme builds each envelope's palette on it. */
export const ENVELOPE_COLORS: Record<LetterKind, string> = {
  date: "#C5D8F2",
  mood: "#F6CFD6",
  event: "#F5E0B0",
};

/** A draft keeps the value of every kind; sealing clears those of the other two. */
export interface LetterCondition {
  kind: LetterKind;
  unlockDate: LocalDate | null;
  unlockMood: MoodKey | null;
  goalText: string | null;
}

/** Everything about a letter that may be shown while it is sealed. */
export interface LetterSummary extends LetterCondition {
  id: string;
  title: string;
  state: LetterState;
  /** The letter that this one answers. */
  replyToId: string | null;
  envelopeColor: string;
  createdAt: Instant;
  sealedAt: Instant | null;
  /** The local day of `sealedAt`, in the time zone of sealing. */
  sealedDate: LocalDate | null;
  goalCompletedAt: Instant | null;
  unlockedAt: Instant | null;
  firstReadAt: Instant | null;
  /** The local day of `firstReadAt`, in the time zone of reading. */
  firstReadDate: LocalDate | null;
  lastReadAt: Instant | null;
}

/** The full row. Only backup and restore handle one whose state is sealed. */
export interface LetterRecord extends LetterSummary {
  body: string;
}

/** A draft or a read letter, with its content. */
export interface ReadableLetter extends LetterRecord {
  attachments: AttachmentFile[];
}

export interface DraftInput extends LetterCondition {
  id: string;
  title: string;
  body: string;
  replyToId: string | null;
  attachments: AttachmentFile[];
}
