import { getDraft } from "./drafts";
import { getHomeSummary } from "./homeSummary";
import { getLetterChain, getLetterPage } from "./listLetters";
import { getLetterSummary, openLetter } from "./readLetters";
import { getReviewPage } from "./reviewLetters";
import { unlockDueLetters } from "./unlockLetters";
import { createMediaFile, createSealedLetter } from "../../../test/support/builders";
import { launchWithLetters } from "../../../test/support/storedLetters";
import { launchServices } from "../../../test/support/testDevice";

test.each([
  ["a sealed", 0],
  ["an unread", 1],
])("returns neither the body nor the attachments of %s letter", async (_, elapsedDayCount) => {
  const context = await launchServices();
  const attachments = [await createMediaFile(context, { fileName: "secret.jpg" })];
  const id = await createSealedLetter(context, { body: "<p>secret</p>", attachments });
  context.clock.advanceDays(elapsedDayCount);
  await unlockDueLetters(context);

  const results = await Promise.all([
    getLetterSummary(context, id),
    getLetterPage(context, { kind: null, state: null }, { cursor: null, limit: 10 }),
    getReviewPage(context, { cursor: null, limit: 10 }),
    getLetterChain(context, id),
    getHomeSummary(context),
    getDraft(context, id),
  ]);

  expect(JSON.stringify(results)).toContain(id);
  expect(JSON.stringify(results)).not.toMatch(/secret/i);
});

describe("openLetter", () => {
  test.each(["draft", "sealed"] as const)("rejects a letter with state %s", async (state) => {
    const context = await launchWithLetters([{ id: "a", state }]);

    await expect(openLetter(context, "a")).rejects.toMatchObject({ code: "LETTER_NOT_UNLOCKED" });
    expect(await getLetterSummary(context, "a")).toMatchObject({ state, firstReadAt: null });
  });

  test("rejects an unknown id", async () => {
    const context = await launchServices();

    await expect(openLetter(context, "a")).rejects.toMatchObject({ code: "LETTER_NOT_FOUND" });
  });

  test("returns the body and attachments of an unlocked letter", async () => {
    const context = await launchServices();
    const attachments = [await createMediaFile(context)];
    const id = await createSealedLetter(context, { body: "<p>Hello</p>", attachments });
    context.clock.advanceDays(1);
    await unlockDueLetters(context);

    expect(await openLetter(context, id)).toMatchObject({ body: "<p>Hello</p>", attachments });
  });

  test("sets state and firstReadAt on the first opening", async () => {
    const context = await launchWithLetters([{ id: "a", state: "unlocked" }]);
    context.clock.setTime("2027-01-11T09:02:00.000Z");

    await openLetter(context, "a");

    expect(await getLetterSummary(context, "a")).toMatchObject({
      state: "read",
      firstReadAt: "2027-01-11T09:02:00.000Z",
      lastReadAt: "2027-01-11T09:02:00.000Z",
    });
  });

  test("changes only lastReadAt on a later opening", async () => {
    const context = await launchWithLetters([{ id: "a", state: "unlocked" }]);
    const firstOpening = await openLetter(context, "a");
    context.clock.setTime("2028-05-01T10:00:00.000Z");

    const secondOpening = await openLetter(context, "a");

    expect(secondOpening).toEqual({ ...firstOpening, lastReadAt: "2028-05-01T10:00:00.000Z" });
  });
});

describe("openLetter on a full disk", () => {
  async function launchWithFullDisk(state: "unlocked" | "read") {
    const context = await launchWithLetters([{ id: "a", state, body: "<p>Hello</p>" }]);
    jest.spyOn(context.database, "write").mockRejectedValue(new Error("database or disk is full"));
    jest.spyOn(context.fileSystem, "getAvailableBytes").mockResolvedValue(0);
    jest.spyOn(console, "error").mockImplementation();
    return context;
  }

  test("returns a letter that was already read", async () => {
    const context = await launchWithFullDisk("read");

    expect(await openLetter(context, "a")).toMatchObject({ body: "<p>Hello</p>" });
  });

  test("rejects an unread letter with STORAGE_FULL", async () => {
    const context = await launchWithFullDisk("unlocked");

    await expect(openLetter(context, "a")).rejects.toMatchObject({ code: "STORAGE_FULL" });
  });
});
