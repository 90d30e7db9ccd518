import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import type { ServiceContext } from "@/services/context";
import { getEntry, getTimelinePage } from "@/services/entries/readEntries";
import { saveEntry } from "@/services/entries/saveEntry";
import { getLetterCounts, getLetterSummary } from "@/services/letters/readLetters";

import { buildEntryInput, createMediaFile, createSealedLetter } from "../support/builders";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
  typeText,
  waitForPathname,
} from "../support/renderApp";
import { createTestDevice, launchServices } from "../support/testDevice";
import { setTimeZone } from "../support/timeZone";

async function listEntries(context: ServiceContext) {
  const { items } = await getTimelinePage(context, { cursor: null, limit: 10 });
  return items.flatMap((item) => (item.type === "entry" ? [item.entry] : []));
}

function listMediaFiles({ fileSystem }: ServiceContext): Promise<string[]> {
  return fileSystem.listDirectory(fileSystem.getDocumentUri("media"));
}

async function openFormFromHome() {
  const app = await renderApp();
  await pressControl("Check in");
  return app;
}

describe("saving", () => {
  test("stores the mood, note, events and photos", async () => {
    const app = await openFormFromHome();
    await app.media.queuePhotos(2);

    await pressControl("Joyful", "radio");
    await typeText("Note", "The soup was a success.");
    await pressControl("New event");
    await typeText("Event name", "Cooking");
    await pressControl("Add event");
    await pressControl("Add photo");
    await pressControl("Choose from library");
    await screen.findByRole("button", { name: "Remove photo 2" });
    await pressControl("Save");
    await waitForPathname("/");

    expect(await listEntries(app)).toMatchObject([
      {
        date: "2027-01-11",
        mood: "joyful",
        note: "The soup was a success.",
        tags: [{ name: "Cooking" }],
      },
    ]);
    expect(await listMediaFiles(app)).toHaveLength(2);
  });

  test("requires a mood", async () => {
    const app = await openFormFromHome();

    await pressControl("Save");

    expect(screen.getByText("A check-in needs a mood.")).toBeOnTheScreen();
    expect(await listEntries(app)).toEqual([]);
  });

  test("refuses a note over 5,000 characters without truncating it", async () => {
    const app = await openFormFromHome();
    await pressControl("Calm", "radio");
    await typeText("Note", "n".repeat(5_001));

    await pressControl("Save");

    expect(screen.getByText("5,001 / 5,000")).toBeOnTheScreen();
    expect(await listEntries(app)).toEqual([]);
  });

  test("keeps the note on screen when storage is full", async () => {
    const app = await openFormFromHome();
    jest.spyOn(app.fileSystem, "getAvailableBytes").mockResolvedValue(0);
    await pressControl("Calm", "radio");
    await typeText("Note", "Still here");

    await pressControl("Save");

    expect(await screen.findByText(/almost out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Still here");
  });

  test("stores a check-in on a chosen past day", async () => {
    const app = await openFormFromHome();
    await pressControl("Tired", "radio");

    await pressControl("Change day");
    await typeText("Date", "2026-12-24");
    await pressControl("Done");
    await pressControl("Save");

    expect(await listEntries(app)).toMatchObject([{ date: "2026-12-24" }]);
  });

  test("refuses a future day from a link", async () => {
    const app = await renderApp({ url: "/check-in?date=2027-01-12" });
    await pressControl("Calm", "radio");

    await pressControl("Save");

    expect(await screen.findByText(/That day hasn’t come yet/)).toBeOnTheScreen();
    expect(await listEntries(app)).toEqual([]);
  });
});

describe("a form that stays open past midnight", () => {
  test("saves to the new day when it was unchanged at midnight", async () => {
    const app = await renderApp({ device: createTestDevice("2027-01-11T23:50:00") });
    await pressControl("Check in");
    app.clock.setTime("2027-01-12T08:00:00");
    await setAppState("active");

    await pressControl("Calm", "radio");
    await pressControl("Save");

    expect(await listEntries(app)).toMatchObject([{ date: "2027-01-12" }]);
  });

  test("saves to the day of its first edit", async () => {
    const app = await renderApp({ device: createTestDevice("2027-01-11T23:50:00") });
    await pressControl("Check in");
    await pressControl("Calm", "radio");
    app.clock.setTime("2027-01-12T00:10:00");
    await setAppState("active");

    await pressControl("Save");

    expect(await listEntries(app)).toMatchObject([{ date: "2027-01-11" }]);
  });
});

describe("events", () => {
  test("includes a name that was typed but not added", async () => {
    const app = await openFormFromHome();
    await pressControl("Calm", "radio");
    await pressControl("New event");
    await typeText("Event name", "Swim");

    await pressControl("Save");

    expect(await listEntries(app)).toMatchObject([{ tags: [{ name: "Swim" }] }]);
  });

  test("selects the existing Café when CAFÉ is typed", async () => {
    const device = await launchServices();
    await saveEntry(device, buildEntryInput({ tagNames: ["Café"] }));
    await renderApp({ device, url: "/check-in" });

    await pressControl("New event");
    await typeText("Event name", " CAFÉ ");
    await pressControl("Add event");

    expect(screen.getAllByRole("checkbox")).toHaveLength(1);
    expect(screen.getByRole("checkbox", { name: "Café" })).toBeChecked();
  });

  test("refuses a name over 30 characters beside its field", async () => {
    await openFormFromHome();
    await pressControl("New event");
    await typeText("Event name", "e".repeat(31));

    await pressControl("Add event");

    expect(screen.getByText("Keep the event name to 30 characters.")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox")).toBeNull();
  });
});

describe("unlocked letters", () => {
  test("announces several letters in one sheet and marks none as read", async () => {
    const device = await launchServices(createTestDevice("2027-01-09T12:00:00"));
    await createSealedLetter(device, { title: "First", kind: "mood", unlockMood: "sad" });
    await createSealedLetter(device, { title: "Second", kind: "mood", unlockMood: "sad" });
    device.clock.advanceDays(2);
    const app = await renderApp({ device });
    await pressControl("Check in");
    await pressControl("Sad", "radio");

    await pressControl("Save");
    expect(await screen.findByText("2 letters have opened")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "First, from 2 days ago" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Second, from 2 days ago" })).toBeOnTheScreen();
    await pressControl("Later");

    await waitForPathname("/");
    expect(await getLetterCounts(app)).toMatchObject({ unlocked: 2, read: 0 });
  });

  test("opens the letter that an edited mood unlocked", async () => {
    const device = await launchServices(createTestDevice("2027-01-09T12:00:00"));
    const letterId = await createSealedLetter(device, { kind: "mood", unlockMood: "sad" });
    device.clock.advanceDays(2);
    await saveEntry(device, buildEntryInput({ id: "entry", mood: "calm" }));
    await renderApp({ device, url: "/check-in?id=entry" });
    await pressControl("Sad", "radio");
    await pressControl("Save");

    await pressControl("Read now");

    await waitForPathname(`/letter/${letterId}`);
    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });
});

describe("leaving", () => {
  test("closes an unchanged form without a confirmation", async () => {
    await openFormFromHome();

    await pressControl("Close");

    expect(screen).toHavePathname("/");
  });

  test("keeps the note when system back is answered with Keep editing", async () => {
    await openFormFromHome();
    await typeText("Note", "Half a thought");

    act(() => router.back());
    await pressControl("Keep editing");

    expect(screen).toHavePathname("/check-in");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Half a thought");
  });

  test("asks for confirmation before Close leaves a changed form", async () => {
    await renderApp({ url: "/check-in" });
    await typeText("Note", "Half a thought");

    await pressControl("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("Discard removes an added photo and keeps a stored one that was removed from the form", async () => {
    const device = await launchServices();
    const storedPhoto = await createMediaFile(device, { id: "stored" });
    await saveEntry(device, buildEntryInput({ mood: "calm", photos: [storedPhoto] }));
    const app = await renderApp({ device, url: "/timeline" });
    await app.media.queuePhotos(1);
    await pressControl(/^Calm, /);
    await pressControl("Add photo");
    await pressControl("Choose from library");
    await screen.findByRole("button", { name: "Remove photo 2" });
    await pressControl("Remove photo 1");

    await pressControl("Close");
    await pressControl("Discard");
    await waitForPathname("/timeline");
    await advanceTimers();

    expect(await listMediaFiles(app)).toEqual(["stored.jpg"]);
  });
});

describe("editing", () => {
  test("keeps the day of an Auckland entry that is edited in Los Angeles", async () => {
    setTimeZone("Pacific/Auckland");
    const device = await launchServices(createTestDevice("2027-01-01T00:30:00"));
    await saveEntry(device, buildEntryInput({ id: "entry", date: "2027-01-01" }));
    setTimeZone("America/Los_Angeles");
    const app = await renderApp({ device, url: "/check-in?id=entry" });

    await typeText("Note", "Landed");
    await pressControl("Save");

    expect(await getEntry(app, "entry")).toMatchObject({ date: "2027-01-01", note: "Landed" });
  });

  test("deletes an entry after a confirmation and leaves its letter unlocked", async () => {
    const device = await launchServices(createTestDevice("2027-01-09T12:00:00"));
    const letterId = await createSealedLetter(device, { kind: "mood", unlockMood: "calm" });
    device.clock.advanceDays(2);
    await saveEntry(device, buildEntryInput({ mood: "calm" }));
    const app = await renderApp({ device, url: "/timeline" });
    await pressControl(/^Calm, /);

    await pressControl("Delete check-in");
    await pressControl("Delete");

    expect(await screen.findByText("Your days will gather here")).toBeOnTheScreen();
    expect(await getLetterSummary(app, letterId)).toMatchObject({ state: "unlocked" });
  });

  test("keeps the entry when the deletion is cancelled", async () => {
    const device = await launchServices();
    await saveEntry(device, buildEntryInput({ id: "entry" }));
    const app = await renderApp({ device, url: "/check-in?id=entry" });

    await pressControl("Delete check-in");
    await pressControl("Cancel");

    expect(await getEntry(app, "entry")).not.toBeNull();
  });

  test("shows an empty state for the id of a deleted entry", async () => {
    await renderApp({ url: "/check-in?id=missing" });

    expect(await screen.findByText("This check-in is no longer here")).toBeOnTheScreen();
  });
});
