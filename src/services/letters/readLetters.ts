import { listAttachments } from "@/database/attachmentRepository";
import { countLetters, type LetterCounts } from "@/database/letterCountRepository";
import { findLetterSummary, findLetterWithBody, markLetterRead } from "@/database/letterRepository";
import { AppError } from "@/domain/errors";
import type { LetterSummary, ReadableLetter } from "@/domain/letter";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { getCurrentTime, type ServiceContext } from "../context";
import { assertFreeSpace } from "../storage/freeSpace";

/** The only way from a service to a letter's body and attachments, backup aside. */
export async function findReadableLetter(
  sql: SqlExecutor,
  id: string,
  state: "draft" | "read",
): Promise<ReadableLetter | null> {
  const letter = await findLetterWithBody(sql, id, state);
  return letter && { ...letter, attachments: await listAttachments(sql, "letter", [id]) };
}

export function getLetterSummary(
  context: ServiceContext,
  id: string,
): Promise<LetterSummary | null> {
  return context.database.read((sql) => findLetterSummary(sql, id));
}

export function getLetterCounts(context: ServiceContext): Promise<LetterCounts> {
  return context.database.read((sql) => countLetters(sql));
}

function markReadAndGetLetter(context: ServiceContext, id: string): Promise<ReadableLetter> {
  return context.database.write(async (sql) => {
    const { now, today } = getCurrentTime(context);
    await markLetterRead(sql, id, now, today);
    const letter = await findReadableLetter(sql, id, "read");
    if (letter) return letter;

    const summary = await findLetterSummary(sql, id);
    if (!summary) throw new AppError("LETTER_NOT_FOUND", `letter ${id} does not exist`);
    throw new AppError("LETTER_NOT_UNLOCKED", `letter ${id} has state ${summary.state}`);
  });
}

/**
 * Marks an unlocked or read letter as read now, and returns its content. If that write fails, as on
 * a full disk, a letter that was already read still opens, with its previous `lastReadAt`.
 */
export async function openLetter(context: ServiceContext, id: string): Promise<ReadableLetter> {
  try {
    return await markReadAndGetLetter(context, id);
  } catch (error) {
    if (error instanceof AppError) throw error;
    console.error(error);
    const letter = await context.database.read((sql) => findReadableLetter(sql, id, "read"));
    if (letter) return letter;
    // Reports `STORAGE_FULL` in place of SQLite's own error when that is the cause.
    await assertFreeSpace(context);
    throw error;
  }
}
