import { getLetterChain, getLetterPage } from "./listLetters";
import { launchWithLetters } from "../../../test/support/storedLetters";

const NO_FILTER = { kind: null, state: null };
const FIRST_PAGE = { cursor: null, limit: 10 };

describe("getLetterPage", () => {
  test("lists the newest letter first", async () => {
    const context = await launchWithLetters([
      { id: "older", createdAt: "2026-01-01T00:00:00.000Z" },
      { id: "newer", createdAt: "2026-02-01T00:00:00.000Z" },
    ]);

    const page = await getLetterPage(context, NO_FILTER, FIRST_PAGE);

    expect(page).toMatchObject({ items: [{ id: "newer" }, { id: "older" }], nextCursor: null });
  });

  test("neither repeats nor skips letters with equal createdAt across pages", async () => {
    const createdAt = "2026-01-01T00:00:00.000Z";
    const context = await launchWithLetters(["a", "b", "c"].map((id) => ({ id, createdAt })));

    const first = await getLetterPage(context, NO_FILTER, { cursor: null, limit: 2 });
    const second = await getLetterPage(context, NO_FILTER, { cursor: first.nextCursor, limit: 2 });

    expect([...first.items, ...second.items].map((letter) => letter.id)).toEqual(["c", "b", "a"]);
  });

  test("applies the kind and state filters together", async () => {
    const context = await launchWithLetters([
      { id: "match", kind: "mood", state: "read" },
      { kind: "mood", state: "sealed" },
      { kind: "date", state: "read" },
    ]);

    const page = await getLetterPage(context, { kind: "mood", state: "read" }, FIRST_PAGE);

    expect(page.items).toMatchObject([{ id: "match" }]);
  });
});

describe("getLetterChain", () => {
  test("lists the ancestors and descendants of a letter, oldest first", async () => {
    const context = await launchWithLetters([
      { id: "first", createdAt: "2021-01-01T00:00:00.000Z" },
      { id: "second", createdAt: "2022-01-01T00:00:00.000Z", replyToId: "first" },
      { id: "third", createdAt: "2023-01-01T00:00:00.000Z", replyToId: "second" },
      { id: "fourth", createdAt: "2024-01-01T00:00:00.000Z", replyToId: "third" },
      { id: "fifth", createdAt: "2025-01-01T00:00:00.000Z", replyToId: "fourth" },
      { id: "unrelated" },
    ]);

    const chain = await getLetterChain(context, "third");

    expect(chain.map(({ id }) => id)).toEqual(["first", "second", "third", "fourth", "fifth"]);
  });

  test("lists at most 20 letters in each direction", async () => {
    const context = await launchWithLetters(
      Array.from({ length: 61 }, (_, index) => ({
        id: `${index}`,
        replyToId: index > 0 ? `${index - 1}` : null,
      })),
    );

    expect(await getLetterChain(context, "30")).toHaveLength(41);
  });

  test("lists each letter once when the replies form a cycle", async () => {
    const context = await launchWithLetters([
      { id: "a", replyToId: "b" },
      { id: "b", replyToId: "a" },
    ]);

    expect(await getLetterChain(context, "a")).toMatchObject([{ id: "a" }, { id: "b" }]);
  });
});
