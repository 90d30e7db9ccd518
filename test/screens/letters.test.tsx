import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "expo-router/testing-library";

import type { LetterRecord } from "@/domain/letter";

import { advanceTimers, pressControl, renderApp, typeText } from "../support/renderApp";
import { launchWithLetters } from "../support/storedLetters";

async function renderLetters(letters: Partial<LetterRecord>[], url = "/letters") {
  return renderApp({ url, device: await launchWithLetters(letters) });
}

test.each<[string, Partial<LetterRecord>]>([
  ["Draft", { state: "draft" }],
  ["Opens on 2027-06-02", { unlockDate: "2027-06-02" }],
  ["Opens when you feel sad", { kind: "mood", unlockMood: "sad" }],
  ["Opens when goal is done", { kind: "event" }],
  ["Ready to open", { state: "unlocked" }],
  ["Opened 3 January", { state: "read", firstReadDate: "2027-01-03" }],
])("captions an envelope with %j", async (caption, letter) => {
  await renderLetters([{ ...letter, title: "Thirty" }]);

  expect(await screen.findByRole("button", { name: `Thirty, ${caption}` })).toBeOnTheScreen();
});

test("keeps the list view after a relaunch", async () => {
  const app = await renderLetters([{ title: "Thirty", state: "draft", kind: "mood" }]);
  await pressControl("List", "radio");
  app.unmount();

  await renderApp({ url: "/letters", device: app });

  expect(await screen.findByRole("radio", { name: "List" })).toBeChecked();
  expect(screen.getByRole("button", { name: "Thirty, Draft, Mood" })).toBeOnTheScreen();
});

test("filters by state", async () => {
  await renderLetters([
    { title: "Finished", state: "read" },
    { title: "Waiting", state: "sealed" },
  ]);

  await pressControl("Sealed", "radio");

  expect(await screen.findByText("Waiting")).toBeOnTheScreen();
  expect(screen.queryByText("Finished")).toBeNull();
});

test("filters by kind", async () => {
  await renderLetters([
    { title: "Birthday", kind: "date" },
    { title: "Heavy day", kind: "mood" },
  ]);

  await pressControl(/^Filter by kind/);
  await pressControl("Mood letters");

  expect(await screen.findByText("Heavy day")).toBeOnTheScreen();
  expect(screen.queryByText("Birthday")).toBeNull();
});

test("offers to clear filters that match no letter", async () => {
  await renderLetters([{ title: "Waiting", state: "sealed" }]);
  await pressControl("Read", "radio");
  expect(await screen.findByText("No letters match")).toBeOnTheScreen();

  await pressControl("Show all letters");

  expect(await screen.findByText("Waiting")).toBeOnTheScreen();
});

test("ignores unknown filter values in a link", async () => {
  await renderLetters([{ title: "Waiting" }], "/letters?state=lost&kind=parcel");

  expect(await screen.findByText("Waiting")).toBeOnTheScreen();
});

test("opens a draft in Compose", async () => {
  await renderLetters([{ title: "Unfinished", state: "draft" }]);

  await pressControl(/^Unfinished/);

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Unfinished");
});

test("shows a newly sealed letter although the Draft filter was set", async () => {
  await renderLetters([{ title: "Unfinished", state: "draft", unlockDate: "2027-06-02" }]);
  await pressControl("Draft", "radio");
  await pressControl(/^Unfinished/);
  await typeText("Title", "Finished");

  await pressControl("Seal");
  await pressControl("Seal letter");
  await pressControl("Skip");

  expect(
    await screen.findByRole("button", { name: "Finished, Opens on 2027-06-02" }),
  ).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  await renderLetters(Array.from({ length: 200 }, () => ({})));
  const list = screen.UNSAFE_getByType(FlashList);
  const loadedCount = list.props.data.length;

  fireEvent(list, "endReached");
  await advanceTimers();

  expect(loadedCount).toBeLessThan(200);
  expect(list.props.data.length).toBeGreaterThan(loadedCount);
});

test("recovers from a failed query with Try again", async () => {
  const app = await renderLetters([{ title: "Waiting" }]);
  const readSpy = jest.spyOn(app.database, "read").mockRejectedValueOnce(new Error("SQLITE_IOERR"));
  await pressControl("Sealed", "radio");
  readSpy.mockRestore();

  await pressControl("Try again");

  expect(await screen.findByText("Waiting")).toBeOnTheScreen();
});
