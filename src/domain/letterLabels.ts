import { formatDayAndMonth, type LocalDate } from "./dates";
import type { LetterCondition, LetterKind, LetterState, LetterSummary } from "./letter";

export const LETTER_KIND_NAMES: Record<LetterKind, string> = {
  date: "Date",
  mood: "Mood",
  event: "Event",
};

export const LETTER_STATE_NAMES: Record<LetterState, string> = {
  draft: "Draft",
  sealed: "Sealed",
  unlocked: "Unlocked",
  read: "Read",
};

export function getLetterTitle(letter: Pick<LetterSummary, "title">): string {
  return letter.title.trim() || "Untitled letter";
}

export function formatCondition(condition: LetterCondition): string {
  switch (condition.kind) {
    case "date":
      return `Opens on ${condition.unlockDate}`;
    case "mood":
      return `Opens when you feel ${condition.unlockMood}`;
    case "event":
      return "Opens when goal is done";
  }
}

/** Returns the caption shown under a letter's title. */
export function formatLetterStatus(letter: LetterSummary, today: LocalDate): string {
  switch (letter.state) {
    case "draft":
      return "Draft";
    case "sealed":
      return formatCondition(letter);
    case "unlocked":
      return "Ready to open";
    case "read":
      return `Opened ${formatDayAndMonth(letter.firstReadDate ?? today, today)}`;
  }
}
