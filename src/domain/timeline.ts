import type { Instant, LocalDate } from "./dates";
import type { Entry } from "./entry";
import type { LetterSummary } from "./letter";

/** The sort key of a timeline item, which is also the keyset cursor. */
export interface TimelineCursor {
  date: LocalDate;
  time: Instant;
  id: string;
}

/** A check-in, or the first reading of a letter. */
export type TimelineItem = TimelineCursor &
  ({ type: "entry"; entry: Entry } | { type: "letter"; letter: LetterSummary });
