import range from "lodash/range";

import type { TimelineCursor, TimelineItem } from "@/domain/timeline";
import type { SqlExecutor } from "@/platform/sqlite/types";

import { getDayPage, getRecentLocation, getTimelinePage } from "./readEntries";
import { saveEntry } from "./saveEntry";
import {
  getEntriesOnThisDay,
  getEntryCount,
  getLettersOpeningOn,
  getMonthSummary,
  getWeekSummary,
  getYearSummary,
} from "./summaries";
import { buildEntryInput, createSealedLetter } from "../../../test/support/builders";
import { createTestDevice, launchServices } from "../../../test/support/testDevice";
import type { ServiceContext } from "../context";
import { openLetter } from "../letters/readLetters";
import { unlockDueLetters } from "../letters/unlockLetters";

async function listTimelineIds(context: ServiceContext, limit: number): Promise<string[]> {
  const items: TimelineItem[] = [];
  let cursor: TimelineCursor | null = null;
  do {
    const page: Awaited<ReturnType<typeof getTimelinePage>> = await getTimelinePage(context, {
      cursor,
      limit,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items.map((item) => item.id);
}

test.each([1, 2, 30])("merges entries and read letters in pages of %i", async (limit) => {
  const context = await launchServices(createTestDevice("2027-01-10T12:00:00"));
  await createSealedLetter(context, { id: "read" });
  await createSealedLetter(context, { id: "unread" });
  context.clock.setTime("2027-01-11T08:00:00");
  await saveEntry(context, buildEntryInput({ id: "morning-a", date: "2027-01-11" }));
  await saveEntry(context, buildEntryInput({ id: "morning-b", date: "2027-01-11" }));
  context.clock.setTime("2027-01-11T09:00:00");
  await unlockDueLetters(context);
  await openLetter(context, "read");
  context.clock.setTime("2027-01-11T20:00:00");
  await saveEntry(context, buildEntryInput({ id: "evening", date: "2027-01-11" }));
  await saveEntry(context, buildEntryInput({ id: "backdated", date: "1936-05-01" }));
  await openLetter(context, "read");

  expect(await listTimelineIds(context, limit)).toEqual([
    "evening",
    "read",
    "morning-b",
    "morning-a",
    "backdated",
  ]);
});

test("returns the location of the newest entry that has one", async () => {
  const context = await launchServices();
  const location = { latitude: 0, longitude: 0 };
  await saveEntry(context, buildEntryInput({ date: "2027-01-11", location: null }));
  await saveEntry(context, buildEntryInput({ date: "2027-01-10", location }));
  await saveEntry(
    context,
    buildEntryInput({ date: "2027-01-09", location: { latitude: 1, longitude: 2 } }),
  );

  expect(await getRecentLocation(context)).toEqual(location);
});

test("pages through the entries of one day", async () => {
  const context = await launchServices();
  for (const id of ["a", "b", "c"]) await saveEntry(context, buildEntryInput({ id }));
  await saveEntry(context, buildEntryInput({ id: "d", date: "2027-01-10" }));

  const first = await getDayPage(context, "2027-01-11", { cursor: null, limit: 2 });
  const second = await getDayPage(context, "2027-01-11", { cursor: first.nextCursor, limit: 2 });

  expect(first.items).toMatchObject([{ id: "c" }, { id: "b" }]);
  expect(second).toMatchObject({ items: [{ id: "a" }], nextCursor: null });
});

test("gives a day the mood of its latest entry, also after an earlier one is edited", async () => {
  const context = await launchServices(createTestDevice("2027-01-11T08:00:00"));
  const earlierEntry = buildEntryInput({ mood: "tired" });
  await saveEntry(context, earlierEntry);
  context.clock.setTime("2027-01-11T20:00:00");
  await saveEntry(context, buildEntryInput({ mood: "joyful" }));
  context.clock.setTime("2027-01-11T21:00:00");

  await saveEntry(context, { ...earlierEntry, mood: "sad" });

  expect((await getMonthSummary(context, "2027-01-11")).moodsByDate).toEqual({
    "2027-01-11": { date: "2027-01-11", mood: "joyful", entryCount: 2 },
  });
});

test("totals a year's moods, each with its three most frequent tags", async () => {
  const context = await launchServices();
  const entries = [
    buildEntryInput({ date: "2026-01-01", mood: "calm", tagNames: ["Walk", "Tea", "Yoga"] }),
    buildEntryInput({ date: "2026-12-31", mood: "calm", tagNames: ["Walk", "Book"] }),
    buildEntryInput({ date: "2026-06-01", mood: "angry" }),
    buildEntryInput({ date: "2027-01-01", mood: "angry", tagNames: ["Work"] }),
  ];
  for (const entry of entries) await saveEntry(context, entry);

  expect((await getYearSummary(context, "2026-07-01")).moodTotals).toEqual([
    {
      mood: "calm",
      entryCount: 2,
      tags: [
        { name: "Walk", entryCount: 2 },
        { name: "Book", entryCount: 1 },
        { name: "Tea", entryCount: 1 },
      ],
    },
    { mood: "angry", entryCount: 1, tags: [] },
  ]);
});

test.each([
  ["2027-01-11", ["2027-01-11", "2026-01-10", "1936-01-11"], ["1936-01-11"]],
  [
    "2027-01-11",
    range(2022, 2027).map((year) => `${year}-01-11`),
    ["2026-01-11", "2025-01-11", "2024-01-11"],
  ],
  ["2028-02-29", ["2027-02-28", "2027-03-01", "2024-02-29"], ["2024-02-29"]],
  ["2027-01-11", [], []],
])("on %s, with entries on %j, returns the entries of %j", async (today, dates, expectedDates) => {
  const context = await launchServices(createTestDevice(`${today}T12:00:00`));
  for (const date of dates) await saveEntry(context, buildEntryInput({ date }));

  const entries = await getEntriesOnThisDay(context);

  expect(entries.map((entry) => entry.date)).toEqual(expectedDates);
});

/** Returns a context that appends the query plan of each read to `planLines`. */
function recordQueryPlans(context: ServiceContext, planLines: string[]): ServiceContext {
  const explainQueries = (sql: SqlExecutor): SqlExecutor => ({
    ...sql,
    async getAll(statement, parameters) {
      const plan = await sql.getAll<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${statement}`,
        parameters,
      );
      planLines.push(...plan.map((row) => row.detail));
      return sql.getAll(statement, parameters);
    },
  });
  const { database } = context;
  return {
    ...context,
    database: { ...database, read: (task) => database.read((sql) => task(explainQueries(sql))) },
  };
}

const CURSOR = { date: "2026-01-11", time: "2026-01-11T12:00:00.000Z", id: "id" };

test.each<[string, (context: ServiceContext) => Promise<unknown>]>([
  ["getTimelinePage", (context) => getTimelinePage(context, { cursor: CURSOR, limit: 30 })],
  ["getDayPage", (context) => getDayPage(context, "2026-01-11", { cursor: CURSOR, limit: 30 })],
  ["getWeekSummary", getWeekSummary],
  ["getMonthSummary", (context) => getMonthSummary(context, "2026-01-11")],
  ["getYearSummary", (context) => getYearSummary(context, "2026-01-11")],
  ["getEntryCount", (context) => getEntryCount(context, "2026-01-11", "year")],
  ["getLettersOpeningOn", (context) => getLettersOpeningOn(context, "2027-01-12")],
  ["getEntriesOnThisDay", getEntriesOnThisDay],
])("%s searches an index and scans no table", async (_name, runQuery) => {
  const context = await launchServices();
  await saveEntry(context, buildEntryInput({ date: "2026-01-11", tagNames: ["Walk"] }));
  const planLines: string[] = [];

  await runQuery(recordQueryPlans(context, planLines));

  expect(planLines).toContainEqual(expect.stringMatching(/^SEARCH (entries|letters) /));
  expect(planLines.filter((line) => /^SCAN (?!json_each|years|CONSTANT ROW)/.test(line))).toEqual(
    [],
  );
});
