import { screen } from "expo-router/testing-library";

import { writeTargetState } from "@/database/backupTargetRepository";
import { createTargetState } from "@/domain/cloud/targetState";
import type { LetterRecord } from "@/domain/letter";

import { pressControl, renderApp, waitForPathname } from "../support/renderApp";
import { launchWithLetters } from "../support/storedLetters";

async function renderHome(letters: Partial<LetterRecord>[]) {
  return renderApp({ device: await launchWithLetters(letters) });
}

test("counts the sealed and the unread letters", async () => {
  await renderHome([
    { state: "sealed" },
    { state: "sealed" },
    { state: "unlocked" },
    { state: "read" },
  ]);

  expect(await screen.findByRole("button", { name: "2 sealed" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1 unlocked, unread" })).toBeOnTheScreen();
});

test("shows the unread count as a badge on the menu button", async () => {
  await renderHome([{ state: "unlocked" }, { state: "unlocked" }]);

  expect(await screen.findByRole("button", { name: "Open menu" })).toHaveAccessibilityValue({
    text: "2 new",
  });
});

test("lists the next three date unlocks in order", async () => {
  await renderHome([
    { title: "Letter 4", unlockDate: "2033-01-01" },
    { title: "Letter 3", unlockDate: "2032-01-11" },
    { title: "Letter 1", unlockDate: "2027-01-12" },
    { title: "Letter 2", unlockDate: "2027-02-14" },
    { title: "Letter 5", kind: "mood" },
  ]);

  const rows = await screen.findAllByRole("button", { name: /^Letter \d, / });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    "Letter 1, 12 January, tomorrow",
    "Letter 2, 14 February, in 34 days",
    "Letter 3, 11 January 2032, in 5 years",
  ]);
});

test.each<[string, Partial<LetterRecord>[]]>([
  ["Ready to open: A, from 365 days ago", [{ title: "A", state: "unlocked" }, { state: "sealed" }]],
  [
    "On its way: A letter arrives in 34 days, A",
    [{ title: "A", unlockDate: "2027-02-14" }, { kind: "mood" }],
  ],
  [
    "Sealed and waiting: A, Opens when you feel calm",
    [{ title: "A", kind: "mood", unlockMood: "calm" }, { state: "draft" }],
  ],
  [
    "Keep writing: Untitled letter, A draft, not sealed yet",
    [{ title: "", state: "draft" }, { state: "read" }],
  ],
  [
    "All caught up: A, Opened 3 January",
    [{ title: "A", state: "read", firstReadDate: "2027-01-03" }],
  ],
])("features one letter as %j", async (expectedLabel, letters) => {
  await renderHome(letters);

  expect(await screen.findByRole("button", { name: expectedLabel })).toBeOnTheScreen();
});

test("updates the counts after the featured letter is read", async () => {
  await renderHome([{ state: "unlocked" }]);

  await pressControl(/^Ready to open:/);
  await pressControl("Skip");
  await pressControl("Back");

  expect(await screen.findByRole("button", { name: "0 unlocked, unread" })).toBeOnTheScreen();
});

test("opens Letters with the Sealed filter from the sealed count", async () => {
  await renderHome([{ state: "sealed" }]);

  await pressControl("1 sealed");

  expect(await screen.findByRole("radio", { name: "Sealed" })).toBeChecked();
});

test.each([
  ["Write letter", "/compose"],
  ["Check in", "/check-in"],
  ["Search", "/search"],
])("navigates from %s to %s", async (label, pathname) => {
  await renderApp();

  await pressControl(label);

  await waitForPathname(pathname);
  expect(screen.queryByText("There’s nothing here")).toBeNull();
});

describe("a failed cloud backup", () => {
  async function renderHomeWithFailedTarget(isEnabled: boolean) {
    const device = await launchWithLetters([]);
    const state = { ...createTargetState("webdav"), isEnabled, lastStatus: "failed" as const };
    await device.database.write((sql) => writeTargetState(sql, state));
    await renderApp({ device });
  }

  test("shows a notice that leads to Backup", async () => {
    await renderHomeWithFailedTarget(true);

    await pressControl("Open Backup");

    expect(screen).toHavePathname("/backup");
  });

  test("shows no notice once its target is disabled", async () => {
    await renderHomeWithFailedTarget(false);

    expect(await screen.findByText("How is today?")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Open Backup" })).toBeNull();
  });
});
