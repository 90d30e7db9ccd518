import { randomUUID } from "node:crypto";

import { insertLetters } from "@/database/letterRepository";
import { ENVELOPE_COLORS, type LetterRecord } from "@/domain/letter";
import type { ServiceContext } from "@/services/context";

import { launchServices, type TestContext } from "./testDevice";

const DEFAULT_CONDITIONS = {
  date: { unlockDate: "2030-01-01", unlockMood: null, goalText: null },
  mood: { unlockDate: null, unlockMood: "calm", goalText: null },
  event: { unlockDate: null, unlockMood: null, goalText: "Run 10 km" },
} as const;

/** Builds a row, by default a sealed date letter, with the timestamps that its state requires. */
function buildLetterRecord(overrides: Partial<LetterRecord>): LetterRecord {
  const { kind = "date", state = "sealed", createdAt = "2026-01-11T12:00:00.000Z" } = overrides;
  const isUnlocked = state === "unlocked" || state === "read";
  const readAt = state === "read" ? "2027-01-03T12:00:00.000Z" : null;

  return {
    ...DEFAULT_CONDITIONS[kind],
    id: randomUUID(),
    title: "A letter",
    body: "<p>Dear me</p>",
    kind,
    state,
    replyToId: null,
    envelopeColor: ENVELOPE_COLORS[kind],
    createdAt,
    sealedAt: state === "draft" ? null : createdAt,
    sealedDate: state === "draft" ? null : createdAt.slice(0, 10),
    goalCompletedAt: null,
    unlockedAt: isUnlocked ? "2027-01-02T12:00:00.000Z" : null,
    firstReadAt: readAt,
    firstReadDate: readAt && readAt.slice(0, 10),
    lastReadAt: readAt,
    ...overrides,
  };
}

export function storeLetters(
  context: ServiceContext,
  letters: Partial<LetterRecord>[],
): Promise<void> {
  return context.database.write((sql) => insertLetters(sql, letters.map(buildLetterRecord)));
}

/** Launches the services on a journal that holds `letters`. */
export async function launchWithLetters(letters: Partial<LetterRecord>[]): Promise<TestContext> {
  const context = await launchServices();
  await storeLetters(context, letters);
  return context;
}
