import range from "lodash/range";

import { NO_FILTERS, type SearchFilters } from "@/domain/search/criteria";

import { searchJournal, type SearchCursor, type SearchResult } from "./searchJournal";
import { storeEntries } from "../../../test/support/storedEntries";
import { launchWithLetters } from "../../../test/support/storedLetters";
import { launchServices } from "../../../test/support/testDevice";
import type { ServiceContext } from "../context";
import { getEventTags } from "../entries/readEntries";

function getResultText(result: SearchResult): string {
  return result.type === "letter" ? result.letter.title : result.entry.note;
}

async function findResults(
  context: ServiceContext,
  text: string,
  filters: Partial<SearchFilters> = {},
): Promise<SearchResult[]> {
  const criteria = { ...NO_FILTERS, ...filters, text };
  return (await searchJournal(context, criteria, { cursor: null, limit: 30 })).items;
}

async function findTexts(...parameters: Parameters<typeof findResults>): Promise<string[]> {
  return (await findResults(...parameters)).map(getResultText);
}

test.each(["draft", "read"] as const)("finds a %s letter by its body", async (state) => {
  const context = await launchWithLetters([{ state, title: "Hello", body: "<p>A heron</p>" }]);

  expect(await findTexts(context, "heron")).toEqual(["Hello"]);
});

describe.each(["sealed", "unlocked"] as const)("a letter in state %s", (state) => {
  test.each(["heron", "hello heron"])("is not found by %j, which needs its body", async (text) => {
    const context = await launchWithLetters([{ state, title: "Hello", body: "<p>A heron</p>" }]);

    expect(await findTexts(context, text)).toEqual([]);
  });

  test("gives the same result whatever its body says", async () => {
    const letter = { id: "letter", state, title: "Hello" };
    const first = await launchWithLetters([{ ...letter, body: "<p>Hello, heron</p>" }]);
    const second = await launchWithLetters([{ ...letter, body: "<p>Goodbye</p>" }]);

    const results = await findResults(first, "hello");

    expect(results).toMatchObject([{ letter: { title: "Hello" }, snippet: [] }]);
    expect(results).toEqual(await findResults(second, "hello"));
  });
});

test("does not match a letter's markup", async () => {
  const context = await launchWithLetters([{ state: "read", body: "<p><strong>Hi</strong></p>" }]);

  expect(await findTexts(context, "strong")).toEqual([]);
});

test.each([
  ["CAFE", "At the café"],
  ["éclair", "One ECLAIR"],
  ["天气", "今天天气很好"],
  ["猫", "うちの猫です"],
  ["%", "Gave 100%"],
  ["_", "file_name"],
  ["'", "Sam’s boat"],
  ['"', 'A "quiet" day'],
  ["\\", "Back\\slash"],
  ["river walk", "A walk by the river"],
])("finds %j in %j only", async (text, note) => {
  const context = await launchServices();
  await storeEntries(context, [{ note }, { note: "A walk in town" }]);

  expect(await findTexts(context, text)).toEqual([note]);
});

test("matches one word in the note and another in a tag", async () => {
  const context = await launchServices();
  await storeEntries(context, [{ note: "Rain", tagNames: ["Work", "Café"] }, { note: "Rain too" }]);

  expect(await findResults(context, "rain cafe")).toMatchObject([
    {
      entry: { note: "Rain" },
      tagNames: [[{ text: "Café", isMatch: true }], [{ text: "Work", isMatch: false }]],
    },
  ]);
});

test("a mood filter keeps that mood's letters and entries", async () => {
  const context = await launchWithLetters([
    { title: "For sadness", kind: "mood", unlockMood: "sad" },
    { title: "For calm", kind: "mood", unlockMood: "calm" },
    { title: "Dated draft", state: "draft", kind: "date", unlockMood: "sad" },
  ]);
  await storeEntries(context, [
    { note: "Grey", mood: "sad" },
    { note: "Still", mood: "calm" },
  ]);

  expect(await findTexts(context, "", { mood: "sad" })).toEqual(["For sadness", "Grey"]);
});

test("a tag filter keeps only the entries with that tag", async () => {
  const context = await launchWithLetters([{ title: "Rain letter" }]);
  await storeEntries(context, [
    { note: "Rain walk", tagNames: ["Walk"] },
    { note: "Rain indoors" },
  ]);
  const [tag] = await getEventTags(context);

  expect(await findTexts(context, "rain", { tagId: tag?.id ?? null })).toEqual(["Rain walk"]);
});

test.each([1, 2, 3, 4])("pages of %i return each result once, letters first", async (limit) => {
  const context = await launchWithLetters(
    range(3).map((index) => ({ id: `letter-${index}`, title: `Rain L${index}` })),
  );
  await storeEntries(
    context,
    range(3).map((index) => ({ id: `entry-${index}`, note: `Rain E${index}` })),
  );

  const texts: string[] = [];
  let cursor: SearchCursor | null = null;
  do {
    const page = await searchJournal(context, { ...NO_FILTERS, text: "rain" }, { cursor, limit });
    texts.push(...page.items.map(getResultText));
    cursor = page.nextCursor;
  } while (cursor);

  expect(texts).toEqual(["Rain L2", "Rain L1", "Rain L0", "Rain E2", "Rain E1", "Rain E0"]);
});
