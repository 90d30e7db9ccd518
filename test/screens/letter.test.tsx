import { act, screen } from "expo-router/testing-library";

import type { LetterRecord } from "@/domain/letter";
import { getLetterSummary } from "@/services/letters/readLetters";
import { updateSettings } from "@/services/settings/settings";

import { createMediaFile, createSealedLetter } from "../support/builders";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from "../support/renderApp";
import { launchWithLetters } from "../support/storedLetters";
import { launchServices } from "../support/testDevice";

const LETTER_ID = "shown";

async function renderLetter(letter: Partial<LetterRecord>, others: Partial<LetterRecord>[] = []) {
  const device = await launchWithLetters([{ ...letter, id: LETTER_ID }, ...others]);
  return renderApp({ url: `/letter/${LETTER_ID}`, device });
}

describe("a link to a letter", () => {
  test("redirects a draft to Compose", async () => {
    await renderLetter({ state: "draft", title: "Unfinished" });

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Unfinished");
  });

  test("leads from a missing letter to Letters", async () => {
    await renderApp({ url: "/letter/unknown" });
    expect(await screen.findByText("This letter is no longer here")).toBeOnTheScreen();

    await pressControl("Go to Letters");

    expect(screen).toHavePathname("/letters");
  });
});

describe("the sealed screen", () => {
  test("shows the condition, and neither the title nor the body", async () => {
    await renderLetter({ unlockDate: "2027-03-01", title: "Secret", body: "<p>Secret</p>" });

    expect(await screen.findByText("Opens on 2027-03-01")).toBeOnTheScreen();
    expect(screen.queryByText(/Secret/)).toBeNull();
  });

  test.each(["date", "mood"] as const)("has no goal button for a %s letter", async (kind) => {
    await renderLetter({ kind });

    expect(await screen.findByText(/^Opens /)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Mark goal completed" })).toBeNull();
  });

  test("says that a mood letter sealed today unlocks from tomorrow", async () => {
    await renderLetter({ kind: "mood", sealedDate: "2027-01-11" });

    expect(await screen.findByText("From tomorrow on")).toBeOnTheScreen();
  });

  test("keeps an event letter sealed when the confirmation is cancelled", async () => {
    const app = await renderLetter({ kind: "event" });

    await pressControl("Mark goal completed");
    await pressControl("Not yet");

    expect(await getLetterSummary(app, LETTER_ID)).toMatchObject({ state: "sealed" });
  });

  test("leaves a letter that unlocks on screen unread until Open letter is pressed", async () => {
    const app = await renderLetter({ unlockDate: "2027-01-12", body: "<p>Good morning</p>" });
    await setAppState("background");
    app.clock.setTime("2027-01-12T08:00:00");
    await setAppState("active");
    expect(await screen.findByText("Your letter is ready to open")).toBeOnTheScreen();
    expect(await getLetterSummary(app, LETTER_ID)).toMatchObject({ state: "unlocked" });

    await pressControl("Open letter");
    await pressControl("Skip");

    expect(await screen.findByText("Good morning")).toBeOnTheScreen();
  });
});

describe("the reader", () => {
  test("shows the body, the age, the written date and the first opened date", async () => {
    await renderLetter({
      state: "read",
      body: "<p>I know nobody here yet.</p>",
      sealedDate: "2026-01-11",
      firstReadDate: "2027-01-03",
    });

    expect(await screen.findByText("I know nobody here yet.")).toBeOnTheScreen();
    expect(screen.getByText("from 365 days ago")).toBeOnTheScreen();
    expect(screen.getByText("Written 11 Jan 2026")).toBeOnTheScreen();
    expect(screen.getByText("Opened 3 Jan 2027")).toBeOnTheScreen();
  });

  test("shows photos and files", async () => {
    const device = await launchServices();
    const photo = await createMediaFile(device);
    const file = await createMediaFile(device, { type: "file", fileName: "plan.pdf" });
    const id = await createSealedLetter(device, { attachments: [photo, file] });
    device.clock.advanceDays(1);

    await renderApp({ url: `/letter/${id}`, device });
    await pressControl("Skip");

    expect(await screen.findByRole("button", { name: "View photo 1 of 1" })).toBeOnTheScreen();
    expect(screen.getByText("plan.pdf")).toBeOnTheScreen();
  });

  test("stores the read state before the opening animation ends", async () => {
    const app = await renderLetter({ state: "unlocked" });

    expect(await screen.findByRole("button", { name: "Skip" })).toBeOnTheScreen();
    expect(await getLetterSummary(app, LETTER_ID)).toMatchObject({ state: "read" });
  });

  test("plays one haptic during the first opening", async () => {
    const app = await renderLetter({ state: "unlocked" });

    await advanceTimers(5_000);

    expect(app.system.playHaptic.mock.calls).toEqual([["impact"]]);
  });

  test("plays no animation for a read letter", async () => {
    await renderLetter({ state: "read", body: "<p>Hello again</p>" });

    expect(await screen.findByText("Hello again")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Skip" })).toBeNull();
  });

  test("does not update lastReadAt when other data changes during a visit", async () => {
    const app = await renderLetter({ state: "read" });
    const lastReadAt = app.clock.now().toISOString();
    app.clock.setTime("2027-01-11T18:00:00");

    await act(() => updateSettings(app, { lettersView: "list" }));
    await advanceTimers();

    expect(await getLetterSummary(app, LETTER_ID)).toMatchObject({ lastReadAt });
  });

  test("recovers from a failed opening with Try again", async () => {
    const device = await launchWithLetters([{ state: "unlocked", body: "<p>Hello</p>" }]);
    const app = await renderApp({ url: "/review", device });
    jest.spyOn(app.database, "write").mockRejectedValueOnce(new Error("SQLITE_IOERR"));
    jest.spyOn(console, "error").mockImplementation();
    await pressControl(/, Unread$/);

    await pressControl("Try again");
    await pressControl("Skip");

    expect(await screen.findByText("Hello")).toBeOnTheScreen();
  });

  test("deletes the letter after a confirmation and goes back", async () => {
    const app = await renderLetter({ state: "read" });

    await pressControl("More options");
    await pressControl("Delete letter");
    await pressControl("Delete");

    expect(await screen.findByText("Write your first letter to the future.")).toBeOnTheScreen();
    expect(await getLetterSummary(app, LETTER_ID)).toBeNull();
  });
});

describe("Write back", () => {
  test("adds the saved reply to the chain", async () => {
    await renderLetter({ state: "read", title: "Original" });

    await pressControl("Write back");
    await typeText("Title", "My answer");
    await pressControl("Save draft");
    await pressControl(/^Original, /);

    expect(
      await screen.findByRole("button", { name: "My answer, Draft, Reply" }),
    ).toBeOnTheScreen();
  });

  test("opens an earlier letter from the chain", async () => {
    await renderLetter(
      { state: "read", replyToId: "first", createdAt: "2026-06-01T12:00:00.000Z" },
      [
        {
          id: "first",
          title: "Original",
          state: "read",
          body: "<p>Where it began</p>",
          createdAt: "2025-06-01T12:00:00.000Z",
        },
      ],
    );

    await pressControl(/^Original, .*, Earlier$/);

    expect(await screen.findByText("Where it began")).toBeOnTheScreen();
  });

  test("opens a sealed reply on the sealed screen", async () => {
    await renderLetter({ state: "read" }, [
      { title: "Answer", kind: "event", replyToId: LETTER_ID, body: "<p>Secret</p>" },
    ]);

    await pressControl(/^Answer, /);

    expect(await screen.findByRole("button", { name: "Mark goal completed" })).toBeOnTheScreen();
    expect(screen.queryByText("Secret", { includeHiddenElements: true })).toBeNull();
  });
});
