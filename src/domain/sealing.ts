import type { LocalDate } from "./dates";
import type { ErrorCode } from "./errors";
import type { DraftInput, LetterCondition } from "./letter";
import { MAX_GOAL_LENGTH, MAX_LETTER_BODY_LENGTH, MAX_LETTER_TITLE_LENGTH } from "./limits";

export interface SealViolation {
  field: "title" | "body" | "condition";
  code: ErrorCode;
}

function getTitleError(title: string): ErrorCode | null {
  if (title.trim() === "") return "TITLE_REQUIRED";
  return title.trim().length > MAX_LETTER_TITLE_LENGTH ? "TITLE_TOO_LONG" : null;
}

function getConditionError(condition: LetterCondition, today: LocalDate): ErrorCode | null {
  switch (condition.kind) {
    case "date":
      if (condition.unlockDate === null) return "UNLOCK_DATE_REQUIRED";
      return condition.unlockDate <= today ? "UNLOCK_DATE_NOT_IN_FUTURE" : null;
    case "mood":
      return condition.unlockMood === null ? "UNLOCK_MOOD_REQUIRED" : null;
    case "event": {
      const goalLength = condition.goalText?.trim().length ?? 0;
      if (goalLength === 0) return "GOAL_REQUIRED";
      return goalLength > MAX_GOAL_LENGTH ? "GOAL_TOO_LONG" : null;
    }
  }
}

/** Returns what prevents sealing `draft` on `today`, in form order. */
export function getSealViolations(draft: DraftInput, today: LocalDate): SealViolation[] {
  const results: { field: SealViolation["field"]; code: ErrorCode | null }[] = [
    { field: "title", code: getTitleError(draft.title) },
    { field: "body", code: draft.body.length > MAX_LETTER_BODY_LENGTH ? "BODY_TOO_LONG" : null },
    { field: "condition", code: getConditionError(draft, today) },
  ];
  return results.filter((result): result is SealViolation => result.code !== null);
}

/** Keeps only the value that `condition.kind` uses. */
export function toSealedCondition(condition: LetterCondition): LetterCondition {
  const { kind, unlockDate, unlockMood, goalText } = condition;
  return {
    kind,
    unlockDate: kind === "date" ? unlockDate : null,
    unlockMood: kind === "mood" ? unlockMood : null,
    goalText: kind === "event" ? (goalText?.trim() ?? null) : null,
  };
}
