import {
  hasDueLetters,
  unlockLetterByGoal,
  unlockLettersByDate,
} from "@/database/letterRepository";
import { AppError } from "@/domain/errors";

import { getCurrentTime, type ServiceContext } from "../context";

/** Unlocks every sealed date letter whose `unlockDate` is today or earlier. */
export async function unlockDueLetters(context: ServiceContext): Promise<void> {
  // This runs at launch and every minute, and seldom has anything to write.
  const isDue = await context.database.read((sql) =>
    hasDueLetters(sql, getCurrentTime(context).today),
  );
  if (!isDue) return;
  await context.database.write((sql) => {
    const { now, today } = getCurrentTime(context);
    return unlockLettersByDate(sql, today, now);
  });
}

export async function completeGoal(context: ServiceContext, id: string): Promise<void> {
  const { now } = getCurrentTime(context);
  const wasUnlocked = await context.database.write((sql) => unlockLetterByGoal(sql, id, now));
  if (!wasUnlocked) {
    throw new AppError("GOAL_NOT_PENDING", `letter ${id} is not a sealed event letter`);
  }
}
