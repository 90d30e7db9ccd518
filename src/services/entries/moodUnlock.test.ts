import { deleteEntry } from "./deleteEntry";
import { getEntry } from "./readEntries";
import { saveEntry } from "./saveEntry";
import { buildEntryInput, createSealedLetter } from "../../../test/support/builders";
import { createTestDevice, launchServices } from "../../../test/support/testDevice";
import { setTimeZone } from "../../../test/support/timeZone";
import { getCurrentTime } from "../context";
import { getLetterSummary } from "../letters/readLetters";

const CALM_LETTER = { kind: "mood", unlockMood: "calm" } as const;

/** In each zone, the clocks change in the night from `date` to `nextDate`. */
describe.each([
  { timeZone: "Pacific/Auckland", date: "2027-04-03", nextDate: "2027-04-04", start: "00:00" },
  { timeZone: "America/Los_Angeles", date: "2027-03-13", nextDate: "2027-03-14", start: "00:00" },
  { timeZone: "America/Santiago", date: "2027-09-04", nextDate: "2027-09-05", start: "01:00" },
  { timeZone: "America/Santiago", date: "2027-04-03", nextDate: "2027-04-04", start: "00:00" },
])("in $timeZone on $date", ({ timeZone, date, nextDate, start }) => {
  beforeEach(() => setTimeZone(timeZone));

  test("does not unlock a letter sealed at 00:01 for an entry at 23:59", async () => {
    const context = await launchServices(createTestDevice(`${date}T00:01:00`));
    await createSealedLetter(context, CALM_LETTER);
    context.clock.setTime(`${date}T23:59:00`);
    const { today } = getCurrentTime(context);

    expect(await saveEntry(context, buildEntryInput({ mood: "calm", date: today }))).toEqual([]);
  });

  test("unlocks a letter sealed at 23:59 in the first minute of the next day", async () => {
    const context = await launchServices(createTestDevice(`${date}T23:59:00`));
    const id = await createSealedLetter(context, CALM_LETTER);
    context.clock.setTime(`${nextDate}T${start}:00`);
    const { today } = getCurrentTime(context);

    const letters = await saveEntry(context, buildEntryInput({ mood: "calm", date: today }));

    expect(letters).toMatchObject([{ id, state: "unlocked" }]);
  });

  test("refuses a check-in for the next day at 23:59", async () => {
    const context = await launchServices(createTestDevice(`${date}T23:59:00`));

    await expect(saveEntry(context, buildEntryInput({ date: nextDate }))).rejects.toMatchObject({
      code: "ENTRY_DATE_IN_FUTURE",
    });
  });
});

test("an entry dated after today by a time zone change is editable and unlocks no letter sealed today", async () => {
  setTimeZone("Pacific/Auckland");
  const context = await launchServices(createTestDevice("2027-01-01T00:30:00"));
  const input = buildEntryInput({ date: "2027-01-01", mood: "sad" });
  await saveEntry(context, input);
  setTimeZone("America/Los_Angeles");
  context.clock.setTime("2026-12-31T18:00:00");
  await createSealedLetter(context, CALM_LETTER);

  const letters = await saveEntry(context, { ...input, mood: "calm" });

  expect(letters).toEqual([]);
  expect(await getEntry(context, input.id)).toMatchObject({ date: "2027-01-01", mood: "calm" });
});

test("unlocks a letter when a later entry is edited to its mood", async () => {
  const context = await launchServices(createTestDevice("2027-01-10T12:00:00"));
  const id = await createSealedLetter(context, CALM_LETTER);
  context.clock.advanceDays(1);
  const input = buildEntryInput({ date: "2027-01-11", mood: "sad" });
  await saveEntry(context, input);

  expect(await saveEntry(context, { ...input, mood: "calm" })).toMatchObject([{ id }]);
});

test("keeps a letter sealed when an entry from before the sealing is edited to its mood", async () => {
  const context = await launchServices(createTestDevice("2027-01-10T12:00:00"));
  const input = buildEntryInput({ date: "2027-01-09", mood: "sad" });
  await saveEntry(context, input);
  await createSealedLetter(context, CALM_LETTER);
  context.clock.advanceDays(5);

  expect(await saveEntry(context, { ...input, mood: "calm" })).toEqual([]);
});

test("keeps a letter sealed when a new entry is backdated to the sealing day", async () => {
  const context = await launchServices(createTestDevice("2027-01-10T12:00:00"));
  await createSealedLetter(context, CALM_LETTER);
  context.clock.advanceDays(5);

  const input = buildEntryInput({ date: "2027-01-10", mood: "calm" });

  expect(await saveEntry(context, input)).toEqual([]);
});

test("stores no entry when the unlock fails", async () => {
  const context = await launchServices(createTestDevice("2027-01-10T12:00:00"));
  await createSealedLetter(context, CALM_LETTER);
  context.clock.advanceDays(1);
  await context.database.write((sql) =>
    sql.execute(`CREATE TRIGGER fail_update BEFORE UPDATE ON letters
                 BEGIN SELECT RAISE(ABORT, 'injected failure'); END`),
  );
  const input = buildEntryInput({ date: "2027-01-11", mood: "calm" });

  await expect(saveEntry(context, input)).rejects.toBeDefined();

  expect(await getEntry(context, input.id)).toBeNull();
});

test("keeps a letter unlocked when its entry is edited and then deleted", async () => {
  const context = await launchServices(createTestDevice("2027-01-10T12:00:00"));
  const id = await createSealedLetter(context, CALM_LETTER);
  context.clock.advanceDays(1);
  const input = buildEntryInput({ date: "2027-01-11", mood: "calm" });
  await saveEntry(context, input);

  await saveEntry(context, { ...input, mood: "sad" });
  await deleteEntry(context, input.id);

  expect(await getLetterSummary(context, id)).toMatchObject({ state: "unlocked" });
});
