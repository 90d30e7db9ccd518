import fc from "fast-check";

import { addToDate, type LocalDate } from "@/domain/dates";
import type { EntryInput } from "@/domain/entry";
import type { MoodKey } from "@/domain/moods";
import { getCurrentTime } from "@/services/context";
import { deleteEntry } from "@/services/entries/deleteEntry";
import { getTimelinePage } from "@/services/entries/readEntries";
import { saveEntry } from "@/services/entries/saveEntry";
import { getLettersOpeningOn } from "@/services/entries/summaries";
import { getDraft } from "@/services/letters/drafts";
import { getLetterSummary, openLetter } from "@/services/letters/readLetters";

import { buildEntryInput, createSealedLetter } from "../support/builders";
import { launchServices, type TestContext } from "../support/testDevice";
import { setTimeZone } from "../support/timeZone";

const BODY_MARKER = "confidential body";
const HOUR_MS = 3_600_000;

const mood = fc.constantFrom<MoodKey>("calm", "sad");
const entryIndex = fc.nat(20);
const timeZone = fc.constantFrom("Pacific/Auckland", "America/Los_Angeles", "America/Santiago");

const command = fc.oneof(
  fc.record({ type: fc.constant("sealMoodLetter"), mood }),
  fc.record({ type: fc.constant("sealDateLetter"), dayCount: fc.integer({ min: 1, max: 3 }) }),
  fc.record({ type: fc.constant("checkIn"), mood, daysAgo: fc.nat(2) }),
  fc.record({ type: fc.constant("editMood"), mood, entryIndex }),
  fc.record({ type: fc.constant("deleteEntry"), entryIndex }),
  fc.record({ type: fc.constant("moveClock"), hourCount: fc.integer({ min: -36, max: 96 }) }),
  fc.record({ type: fc.constant("changeTimeZone"), timeZone }),
  fc.record({ type: fc.constant("relaunch") }),
);
type Command = typeof command extends fc.Arbitrary<infer Value> ? Value : never;

interface ModelLetter {
  id: string;
  sealedDate: LocalDate;
  unlockDate?: LocalDate;
  unlockMood?: MoodKey;
  /** Never returns to false. */
  isUnlocked: boolean;
}

/** The expected state, beside the context of the journal under test. */
interface Model {
  context: TestContext;
  letters: ModelLetter[];
  entries: EntryInput[];
}

async function saveModelEntry(model: Model, entry: EntryInput, today: LocalDate): Promise<void> {
  const unlockedLetters = await saveEntry(model.context, entry);
  expect(JSON.stringify(unlockedLetters)).not.toContain(BODY_MARKER);

  model.entries = [...model.entries.filter(({ id }) => id !== entry.id), entry];
  for (const letter of model.letters) {
    const isAfterSealing = entry.date > letter.sealedDate && today > letter.sealedDate;
    letter.isUnlocked ||= letter.unlockMood === entry.mood && isAfterSealing;
  }
}

async function runCommand(model: Model, step: Command): Promise<void> {
  const { context } = model;
  const { today } = getCurrentTime(context);

  switch (step.type) {
    case "sealMoodLetter":
    case "sealDateLetter": {
      const condition =
        step.type === "sealMoodLetter"
          ? ({ kind: "mood", unlockMood: step.mood } as const)
          : ({ kind: "date", unlockDate: addToDate(today, step.dayCount, "day") } as const);
      const id = await createSealedLetter(context, { ...condition, body: `<p>${BODY_MARKER}</p>` });
      model.letters.push({ ...condition, id, sealedDate: today, isUnlocked: false });
      return;
    }
    case "checkIn": {
      const date = addToDate(today, -step.daysAgo, "day");
      return saveModelEntry(model, buildEntryInput({ date, mood: step.mood }), today);
    }
    case "editMood": {
      const entry = model.entries[step.entryIndex % model.entries.length];
      if (!entry || entry.mood === step.mood) return;
      return saveModelEntry(model, { ...entry, mood: step.mood }, today);
    }
    case "deleteEntry": {
      const [entry] = model.entries.splice(step.entryIndex % model.entries.length, 1);
      if (entry) await deleteEntry(context, entry.id);
      return;
    }
    case "moveClock": {
      const time = context.clock.now().getTime() + step.hourCount * HOUR_MS;
      return context.clock.setTime(new Date(time).toISOString());
    }
    case "changeTimeZone":
      return setTimeZone(step.timeZone);
    case "relaunch":
      model.context = await launchServices(context);
      for (const letter of model.letters) {
        letter.isUnlocked ||= letter.unlockDate !== undefined && letter.unlockDate <= today;
      }
  }
}

async function assertSealInvariants({ context, letters }: Model): Promise<void> {
  const results: unknown[] = [await getTimelinePage(context, { cursor: null, limit: 50 })];
  for (const { id, isUnlocked, unlockDate } of letters) {
    const summary = await getLetterSummary(context, id);
    expect(summary?.state).toBe(isUnlocked ? "unlocked" : "sealed");
    results.push(summary, await getDraft(context, id));
    if (unlockDate) results.push(await getLettersOpeningOn(context, unlockDate));
    if (isUnlocked) continue;
    await expect(openLetter(context, id)).rejects.toMatchObject({ code: "LETTER_NOT_UNLOCKED" });
  }
  expect(JSON.stringify(results)).not.toContain(BODY_MARKER);
}

test("no sequence of actions opens a letter early, reseals one or returns a sealed body", async () => {
  const sequences = fc.array(command, { minLength: 20, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(timeZone, sequences, async (initialTimeZone, steps) => {
      setTimeZone(initialTimeZone);
      const model: Model = { context: await launchServices(), letters: [], entries: [] };
      // Auckland and Santiago change their clocks in the following days.
      model.context.clock.setTime("2027-04-01T12:00:00Z");

      for (const step of steps) {
        await runCommand(model, step);
        await assertSealInvariants(model);
      }
    }),
    { seed: 20270111, numRuns: 15 },
  );
});
