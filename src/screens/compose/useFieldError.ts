import { useStore } from "zustand";

import { ERROR_MESSAGES, type ErrorCode } from "@/domain/errors";
import { getSealViolations, type SealViolation } from "@/domain/sealing";
import { useToday } from "@/state/today";

import type { DraftStore } from "./draftStore";

const MISSING_VALUE_CODES: ErrorCode[] = [
  "TITLE_REQUIRED",
  "UNLOCK_DATE_REQUIRED",
  "UNLOCK_MOOD_REQUIRED",
  "GOAL_REQUIRED",
];

/** Returns the message for an invalid value at once, and for a missing one after a seal attempt. */
export function useFieldError(store: DraftStore, field: SealViolation["field"]): string | null {
  const today = useToday();

  return useStore(store, ({ draft, validationDate }) => {
    // A validation just after midnight can precede the update of `today`.
    const currentDate = validationDate !== null && validationDate > today ? validationDate : today;
    const violation = getSealViolations(draft, currentDate).find((item) => item.field === field);
    if (!violation) return null;
    const isHidden = validationDate === null && MISSING_VALUE_CODES.includes(violation.code);
    return isHidden ? null : ERROR_MESSAGES[violation.code];
  });
}
