import { fireEvent, screen } from "expo-router/testing-library";

import { addToDate } from "@/domain/dates";
import { saveEntry } from "@/services/entries/saveEntry";
import { openLetter } from "@/services/letters/readLetters";
import { unlockDueLetters } from "@/services/letters/unlockLetters";

import { buildEntryInput, createMediaFile, createSealedLetter } from "../support/builders";
import { advanceTimers, pressControl, renderApp, waitForPathname } from "../support/renderApp";
import { createTestDevice, launchServices } from "../support/testDevice";

test("lists check-ins and opened letters newest first, under one heading a day", async () => {
  const device = await launchServices(createTestDevice("2027-01-10T20:14:00"));
  await saveEntry(device, buildEntryInput({ date: "2027-01-10", note: "Note of Sunday" }));
  const id = await createSealedLetter(device, { title: "Title of a read letter" });
  await createSealedLetter(device, { title: "Title of an unread letter" });
  device.clock.setTime("2027-01-11T09:02:00");
  await unlockDueLetters(device);
  await openLetter(device, id);
  device.clock.setTime("2027-01-11T10:00:00");
  await saveEntry(device, buildEntryInput({ date: "2027-01-11", note: "Note of Monday" }));

  await renderApp({ device, url: "/timeline" });

  const texts = await screen.findAllByText(/^(Today|Yesterday|Note of|Title of|Letter opened)/);
  expect(texts.map((text) => text.props.children)).toEqual([
    "Today",
    "Note of Monday",
    "Letter opened · 09:02",
    "Title of a read letter",
    "Yesterday",
    "Note of Sunday",
  ]);
});

test("shows the day of creation instead of a time on a backdated entry", async () => {
  const device = await launchServices();
  await saveEntry(device, buildEntryInput({ date: "2026-12-24" }));

  await renderApp({ device, url: "/timeline" });

  expect(await screen.findByText("Thursday, 24 December 2026")).toBeOnTheScreen();
  expect(screen.getByText("Added 11 January 2027")).toBeOnTheScreen();
});

async function renderTimeline(entryCount: number) {
  const device = await launchServices();
  for (let dayIndex = 0; dayIndex < entryCount; dayIndex++) {
    const date = addToDate("2027-01-11", -dayIndex, "day");
    await saveEntry(device, buildEntryInput({ date, note: `Entry ${dayIndex}` }));
  }
  await renderApp({ device, url: "/timeline" });
  await screen.findByText("Entry 0");
}

async function scrollToEndOfFirstPage() {
  fireEvent.scroll(screen.getByTestId("timeline", { includeHiddenElements: true }), {
    nativeEvent: {
      contentOffset: { x: 0, y: 2_300 },
      contentSize: { width: 390, height: 3_200 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await advanceTimers(500);
}

test("loads the next page at the end of the list", async () => {
  await renderTimeline(31);

  await scrollToEndOfFirstPage();

  expect(await screen.findByText("Entry 30")).toBeOnTheScreen();
});

test("loads no further page while another screen covers the list", async () => {
  await renderTimeline(31);
  await pressControl("Search");
  await waitForPathname("/search");

  await scrollToEndOfFirstPage();

  expect(screen.getByText("Entry 29", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText("Entry 30", { includeHiddenElements: true })).toBeNull();
});

test("opens the map from a location chip", async () => {
  const device = await launchServices();
  await saveEntry(device, buildEntryInput({ location: { latitude: 52.3731, longitude: -4.8962 } }));
  await renderApp({ device, url: "/timeline" });

  await pressControl("Show on map: 52.37° N, 4.90° W");

  expect(await screen.findByText("Marker at 52.3731, -4.8962")).toBeOnTheScreen();
});

test("opens the viewer from a photo", async () => {
  const device = await launchServices();
  await saveEntry(device, buildEntryInput({ photos: [await createMediaFile(device)] }));
  await renderApp({ device, url: "/timeline" });

  await pressControl("View photo 1 of 1");

  expect(await screen.findByRole("button", { name: /^Close/ })).toBeOnTheScreen();
});

test("links to Search", async () => {
  await renderApp({ url: "/timeline" });

  await pressControl("Search");

  await waitForPathname("/search");
});
