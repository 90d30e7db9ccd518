import { screen } from "expo-router/testing-library";

import { saveDraft } from "@/services/letters/drafts";

import { buildDraft, createSealedLetter } from "../support/builders";
import { listStoredLetters, renderDraft, sealAndConfirm } from "../support/compose";
import {
  advanceTimers,
  pressControl,
  renderApp,
  typeText,
  waitForPathname,
} from "../support/renderApp";
import { launchServices } from "../support/testDevice";

const SEALING_ANIMATION_WAIT_MS = 3000;

describe("conditions", () => {
  test.each([
    ["Tomorrow", "2027-01-12"],
    ["1 month", "2027-02-11"],
    ["1 year", "2028-01-11"],
  ])("seals with the preset %s on 2027-01-11 until %s", async (preset, unlockDate) => {
    const app = await renderDraft();
    await pressControl(preset);

    await sealAndConfirm();

    expect(await listStoredLetters(app)).toMatchObject([{ state: "sealed", unlockDate }]);
  });

  test("shows the date chosen in the picker", async () => {
    await renderDraft();

    await pressControl("Opening day: Choose a day");
    await typeText("Date", "2027-06-02");
    await pressControl("Done");

    expect(screen.getByText("Wednesday, 2 June 2027")).toBeOnTheScreen();
    expect(screen.getByText("142 days from today")).toBeOnTheScreen();
  });

  test("seals a mood letter without the date chosen earlier", async () => {
    const app = await renderDraft({ unlockDate: "2027-06-02" });
    await pressControl("Mood", "radio");
    await pressControl("Calm", "radio");

    await sealAndConfirm();

    expect(await listStoredLetters(app)).toMatchObject([
      { state: "sealed", kind: "mood", unlockMood: "calm", unlockDate: null },
    ]);
  });

  test("seals an event letter with its goal", async () => {
    const app = await renderDraft();
    await pressControl("Event", "radio");
    await typeText("Your goal", "Submit the thesis");

    await sealAndConfirm();

    expect(await listStoredLetters(app)).toMatchObject([
      { state: "sealed", kind: "event", goalText: "Submit the thesis" },
    ]);
  });
});

describe("validation", () => {
  test("shows no error in a new form", async () => {
    await renderApp({ url: "/compose" });

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test.each([
    [{ title: " ", unlockDate: "2027-06-02" }, "Give your letter a title."],
    [{ title: "a".repeat(81), unlockDate: "2027-06-02" }, "Keep the title to 80 characters."],
    [{ body: `<p>${"a".repeat(49_994)}</p>`, unlockDate: "2027-06-02" }, /over 50,000 characters/],
    [{ kind: "date" as const }, "Choose the day this letter opens."],
    [{ kind: "mood" as const }, "Choose the mood that opens this letter."],
    [{ kind: "event" as const }, "Name the goal that opens this letter."],
    [{ kind: "event" as const, goalText: "a".repeat(201) }, "Keep the goal to 200 characters."],
  ])("blocks Seal for invalid draft %# and says why", async (draft, expectedMessage) => {
    await renderDraft(draft);

    await pressControl("Seal");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(screen.queryByText("Seal this letter?")).toBeNull();
  });

  test("says that a draft's date has passed as soon as it opens", async () => {
    await renderDraft({ unlockDate: "2027-01-11" });

    expect(screen.getByRole("alert")).toHaveTextContent(/That day has already come/);
  });

  test("keeps the draft when midnight passes while the confirmation is open", async () => {
    const app = await renderDraft({ unlockDate: "2027-01-12" });
    await pressControl("Seal");

    app.clock.setTime("2027-01-12T00:00:00");
    await pressControl("Seal letter");

    expect(screen.getByRole("alert")).toHaveTextContent(/That day has already come/);
    expect(await listStoredLetters(app)).toMatchObject([{ state: "draft" }]);
  });
});

describe("sealing", () => {
  test("includes a keystroke that was in transit", async () => {
    const app = await renderDraft({ unlockDate: "2027-06-02" });
    app.editor.shouldDelayEvents = true;
    await typeText("Letter body", "The end.");

    await sealAndConfirm();

    expect(await listStoredLetters(app)).toMatchObject([
      { state: "sealed", body: "<p>The end.</p>" },
    ]);
  });

  test("keeps the draft when the confirmation is declined", async () => {
    const app = await renderDraft({ unlockDate: "2027-06-02" });

    await pressControl("Seal");
    await pressControl("Keep writing");

    expect(await listStoredLetters(app)).toMatchObject([{ state: "draft" }]);
  });

  test("saves the letter before the animation starts", async () => {
    const app = await renderDraft({ unlockDate: "2027-06-02" });

    await sealAndConfirm();

    expect(screen.getByRole("button", { name: "Skip" })).toBeOnTheScreen();
    expect(await listStoredLetters(app)).toMatchObject([{ state: "sealed" }]);
  });

  test("stamps with a haptic and then shows Letters", async () => {
    const app = await renderDraft({ unlockDate: "2027-06-02" });

    await sealAndConfirm();
    await advanceTimers(SEALING_ANIMATION_WAIT_MS);

    expect(app.system.playHaptic).toHaveBeenCalledWith("impact");
    expect(screen).toHavePathname("/letters");
  });

  test("removes the sealed text from under the animation", async () => {
    await renderDraft({ unlockDate: "2027-06-02" });

    await sealAndConfirm();

    expect(screen.queryByLabelText("Letter body", { includeHiddenElements: true })).toBeNull();
  });

  test("is refused on low storage, with the text still on screen", async () => {
    const app = await renderDraft({ body: "<p>Dear me</p>", unlockDate: "2027-06-02" });
    jest.spyOn(app.fileSystem, "getAvailableBytes").mockResolvedValue(0);

    await sealAndConfirm();

    expect(screen.getByText(/almost out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Letter body")).toHaveDisplayValue("Dear me");
    expect(await listStoredLetters(app)).toMatchObject([{ state: "draft" }]);
  });

  test.each([
    ["date", "granted"],
    ["event", "requestable"],
  ] as const)("leaves notification permission after a %s seal as %s", async (kind, expected) => {
    const app = await renderDraft({ kind, unlockDate: "2027-06-02", goalText: "Run" });

    await sealAndConfirm();
    await pressControl("Skip");

    expect(app.notifications.state.permission).toBe(expected);
  });
});

test("redirects a deep link for a sealed letter to the letter's screen", async () => {
  const device = await launchServices();
  const id = await createSealedLetter(device, { body: "<p>Secret</p>" });

  const app = await renderApp({ device, url: `/compose?id=${id}` });

  await waitForPathname(`/letter/${id}`);
  expect(app.editor.commands).toEqual([]);
});

test("shows the sealed letter in Letters although the Draft filter was set", async () => {
  const device = await launchServices();
  await saveDraft(device, buildDraft({ title: "Thirty", unlockDate: "2030-01-01" }));
  await renderApp({ device, url: "/letters?state=draft" });
  await pressControl("Thirty, Draft");

  await sealAndConfirm();
  await pressControl("Skip");

  expect(await screen.findByRole("button", { name: /^Thirty, Opens on/ })).toBeOnTheScreen();
});

test.each([
  ["2027-06-02", "Wednesday, 2 June 2027"],
  ["2027-02-30", "Choose a day"],
])("starts with the unlockDate parameter %s shown as %s", async (unlockDate, expectedLabel) => {
  await renderApp({ url: `/compose?unlockDate=${unlockDate}` });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
