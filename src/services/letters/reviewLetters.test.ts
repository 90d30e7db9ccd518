import { getReviewPage, pickReadLetter } from "./reviewLetters";
import { launchWithLetters } from "../../../test/support/storedLetters";

describe("getReviewPage", () => {
  test.each([1, 2, 3, 10])("lists unread before read letters with limit %i", async (limit) => {
    const context = await launchWithLetters([
      { id: "read-older", state: "read", unlockedAt: "2026-02-01T00:00:00.000Z" },
      { id: "read-newer", state: "read", unlockedAt: "2026-12-01T00:00:00.000Z" },
      { id: "unread-older", state: "unlocked", unlockedAt: "2026-03-01T00:00:00.000Z" },
      { id: "unread-newer", state: "unlocked", unlockedAt: "2026-04-01T00:00:00.000Z" },
    ]);

    let page = await getReviewPage(context, { cursor: null, limit });
    const ids = page.items.map((letter) => letter.id);
    while (page.nextCursor) {
      page = await getReviewPage(context, { cursor: page.nextCursor, limit });
      ids.push(...page.items.map((letter) => letter.id));
    }

    expect(ids).toEqual(["unread-newer", "unread-older", "read-newer", "read-older"]);
  });

  test("omits drafts and sealed letters", async () => {
    const context = await launchWithLetters([{ state: "draft" }, { state: "sealed" }]);

    expect((await getReviewPage(context, { cursor: null, limit: 10 })).items).toEqual([]);
  });
});

describe("pickReadLetter", () => {
  test("picks only a read letter", async () => {
    const context = await launchWithLetters([
      { state: "draft" },
      { state: "sealed" },
      { state: "unlocked" },
      { id: "read", state: "read" },
    ]);

    expect(await pickReadLetter(context, null)).toBe("read");
  });

  test("never picks previousId while another read letter exists", async () => {
    const context = await launchWithLetters([
      { id: "a", state: "read" },
      { id: "b", state: "read" },
    ]);

    const ids = await Promise.all(Array.from({ length: 30 }, () => pickReadLetter(context, "a")));

    expect(new Set(ids)).toEqual(new Set(["b"]));
  });

  test("picks previousId when it is the only read letter", async () => {
    const context = await launchWithLetters([{ id: "a", state: "read" }]);

    expect(await pickReadLetter(context, "a")).toBe("a");
  });

  test("rejects when there are no letters", async () => {
    const context = await launchWithLetters([]);

    await expect(pickReadLetter(context, null)).rejects.toMatchObject({ code: "LETTER_NOT_FOUND" });
  });
});
