import { screen } from "expo-router/testing-library";
import range from "lodash/range";

import { sealAndConfirm } from "../support/compose";
import {
  advanceTimers,
  pressControl,
  renderApp,
  typeText,
  waitForPathname,
} from "../support/renderApp";
import { storeEntries } from "../support/storedEntries";
import { launchWithLetters } from "../support/storedLetters";
import { launchServices } from "../support/testDevice";

const DEBOUNCE_WAIT_MS = 250;

async function searchFor(text: string): Promise<void> {
  await typeText("Search your journal", text);
  await advanceTimers(DEBOUNCE_WAIT_MS);
}

test("explains what is searched before anything is typed", async () => {
  await renderApp({ url: "/search" });

  expect(await screen.findByText(/only their titles are searched/)).toBeOnTheScreen();
});

test("highlights the match as it was written", async () => {
  const device = await launchServices();
  await storeEntries(device, [{ note: "Große Straße, kleines Café" }]);
  await renderApp({ device, url: "/search" });

  await searchFor("cafe");

  expect(await screen.findByTestId("search-match")).toHaveTextContent("Café");
});

test("shows a sealed letter's title and condition, and none of its body", async () => {
  const device = await launchWithLetters([{ title: "The heron", body: "<p>A secret heron</p>" }]);
  await renderApp({ device, url: "/search" });

  await searchFor("heron");

  expect(
    await screen.findByRole("button", { name: "The heron, Opens on 2030-01-01" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/secret/)).toBeNull();
});

test("keeps no snippet of a draft that was opened from the results and sealed", async () => {
  const device = await launchWithLetters([
    { state: "draft", title: "The heron", body: "<p>A secret bird</p>" },
  ]);
  await renderApp({ device, url: "/search" });
  await searchFor("heron");
  await pressControl("The heron, Draft, A secret bird");

  await sealAndConfirm();
  await pressControl("Skip");
  await waitForPathname("/letters");

  expect(screen.queryByText(/secret/, { includeHiddenElements: true })).toBeNull();
});

test.each([
  ["read", "/letter/letter-1"],
  ["draft", "/compose"],
] as const)("a %s letter opens %s", async (state, pathname) => {
  const device = await launchWithLetters([{ id: "letter-1", state, title: "The heron" }]);
  await renderApp({ device, url: "/search" });
  await searchFor("heron");

  await pressControl(/^The heron/);

  expect(screen).toHavePathname(pathname);
});

test("an entry opens in the check-in editor", async () => {
  const device = await launchServices();
  await storeEntries(device, [{ note: "Saw a heron" }]);
  await renderApp({ device, url: "/search" });
  await searchFor("heron");

  await pressControl(/Saw a heron/);

  await waitForPathname("/check-in");
  expect(await screen.findByDisplayValue("Saw a heron")).toBeOnTheScreen();
});

test("a mood filter lists that mood's entries without any text", async () => {
  const device = await launchServices();
  await storeEntries(device, [
    { note: "Grey", mood: "sad" },
    { note: "Still", mood: "calm" },
  ]);
  await renderApp({ device, url: "/search" });

  await pressControl("Filter by mood: any");
  await pressControl("Sad", "radio");

  expect(await screen.findByText("Grey")).toBeOnTheScreen();
  expect(screen.queryByText("Still")).toBeNull();
});

test("the event filter finds a tag beyond the most recent", async () => {
  const device = await launchServices();
  await storeEntries(device, [
    { note: "Busy", tagNames: range(30).map((index) => `Event ${index}`) },
    { note: "Penguins", tagNames: ["Zoo"] },
  ]);
  await renderApp({ device, url: "/search" });

  await pressControl("Filter by event: any");
  await typeText("Find an event", "zo");
  await pressControl("Zoo", "radio");

  expect(await screen.findByText("Penguins")).toBeOnTheScreen();
  expect(screen.queryByText("Busy")).toBeNull();
});

test("offers to clear the filters when they hide every match", async () => {
  const device = await launchServices();
  await storeEntries(device, [{ note: "Saw a heron" }]);
  await renderApp({ device, url: "/search" });
  await searchFor("heron");
  await pressControl("Letters only", "checkbox");
  expect(await screen.findByText("No matches")).toBeOnTheScreen();

  await pressControl("Clear filters");

  expect(await screen.findByText("Saw a heron")).toBeOnTheScreen();
});

test("clearing the text returns to the introduction", async () => {
  await renderApp({ url: "/search" });
  await searchFor("heron");
  expect(await screen.findByText("No matches")).toBeOnTheScreen();

  await pressControl("Clear search");

  expect(await screen.findByText("Find a moment")).toBeOnTheScreen();
});

test("a failed search can be retried", async () => {
  const device = await launchServices();
  await storeEntries(device, [{ note: "Saw a heron" }]);
  const app = await renderApp({ device, url: "/search" });
  const read = jest.spyOn(app.database, "read").mockRejectedValueOnce(new Error("SQLITE_IOERR"));
  await searchFor("heron");
  expect(await screen.findByText("Something went wrong. Please try again.")).toBeOnTheScreen();
  read.mockRestore();

  await pressControl(/Retry|Try again/);

  expect(await screen.findByText("Saw a heron")).toBeOnTheScreen();
});
