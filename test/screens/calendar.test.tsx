import { act, fireEvent, screen } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Rect } from "react-native-svg";

import type { EntryInput } from "@/domain/entry";
import { saveEntry } from "@/services/entries/saveEntry";
import { MOOD_COLORS } from "@/theme/tokens";

import { buildEntryInput, createSealedLetter } from "../support/builders";
import {
  advanceTimers,
  createTestUiAdapters,
  pressControl,
  renderApp,
  setAppState,
  waitForPathname,
} from "../support/renderApp";
import { createTestDevice, launchServices } from "../support/testDevice";
import { setTimeZone } from "../support/timeZone";

/** Saves `entries` one minute apart from 2027-01-11 08:00, then opens `url`. */
async function renderWithEntries(url: string, entries: Partial<EntryInput>[]) {
  const device = await launchServices();
  for (const [index, entry] of entries.entries()) {
    device.clock.setTime(`2027-01-11T08:0${index}:00`);
    await saveEntry(device, buildEntryInput(entry));
  }
  return renderApp({ device, url });
}

function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

describe("month view", () => {
  test("keeps the latest entry's mood on a day when an earlier entry is edited", async () => {
    await renderWithEntries("/calendar", [{ mood: "tired" }, { mood: "joyful" }]);

    await pressControl("Tired, 08:00.");
    await pressControl("Sad", "radio");
    await pressControl("Save");

    expect(await findButton("Sad, 08:00.")).toBeOnTheScreen();
    expect(
      await findButton("Today, Monday, 11 January 2027, Joyful, 2 check-ins"),
    ).toHaveTextContent("11😄");
  });

  test("lists only the entries of the tapped day", async () => {
    await renderWithEntries("/calendar", [
      { date: "2027-01-09", note: "Saturday soup" },
      { date: "2027-01-11", note: "Monday walk" },
    ]);

    await pressControl("Saturday, 9 January 2027, Calm, 1 check-in");

    expect(await screen.findByText("Saturday soup")).toBeOnTheScreen();
    expect(screen.queryByText("Monday walk")).toBeNull();
    expect(screen.getByText("2 check-ins this month")).toBeOnTheScreen();
  });

  test("adds a check-in to an empty past day", async () => {
    await renderApp({ url: "/calendar" });
    await pressControl("Tuesday, 5 January 2027, no check-in");

    await pressControl("Add a check-in");
    await pressControl("Hopeful", "radio");
    await pressControl("Save");

    expect(await findButton("Tuesday, 5 January 2027, Hopeful, 1 check-in")).toBeSelected();
  });

  test("marks the day on which a letter opens, and links to the letter", async () => {
    const device = await launchServices();
    const id = await createSealedLetter(device, { title: "Race", unlockDate: "2027-01-24" });
    await renderApp({ device, url: "/calendar" });

    await pressControl(/^Sunday, 24 January 2027.*1 letter opens$/);
    await pressControl("Race, Opens in 13 days");

    await waitForPathname(`/letter/${id}`);
  });

  test("steps to the previous month", async () => {
    await renderWithEntries("/calendar", [{ date: "2026-12-31", mood: "angry" }]);

    await pressControl("Previous month");

    expect(await findButton("Thursday, 31 December 2026, Angry, 1 check-in")).toBeOnTheScreen();
  });

  test.each([
    [-80, "February 2027"],
    [80, "December 2026"],
    [20, "January 2027"],
  ])("shows, after a horizontal drag of %i points, %s", async (translationX, month) => {
    await renderApp({ url: "/calendar" });

    act(() => fireGestureHandler(getByGestureTestId("monthSwipe"), [{ translationX }]));
    await advanceTimers();

    expect(await findButton(new RegExp(`, 28 ${month}`))).toBeOnTheScreen();
  });

  test("advances a selection of today at midnight", async () => {
    const app = await renderApp({ url: "/calendar" });
    await pressControl("Previous month");
    await pressControl("Next month");

    app.clock.advanceDays(1);
    await setAppState("active");

    expect(await findButton(/^Today, Tuesday, 12 January 2027/)).toBeSelected();
  });

  test("jumps to a month of another decade", async () => {
    await renderWithEntries("/calendar", [{ date: "2009-05-17", mood: "joyful" }]);

    await pressControl(/Jump to a month/);
    await pressControl(/Choose a year/);
    await pressControl("Previous years");
    await pressControl("2009");
    await pressControl("May 2009");

    expect(await findButton("Sunday, 17 May 2009, Joyful, 1 check-in")).toBeOnTheScreen();
  });

  test("offers a retry when a month fails to load", async () => {
    const app = await renderWithEntries("/calendar", [{ date: "2026-12-31", mood: "angry" }]);
    const readSpy = jest.spyOn(app.database, "read").mockRejectedValue(new Error("SQLITE_IOERR"));
    await pressControl("Previous month");
    readSpy.mockRestore();

    const [retryButton] = await screen.findAllByRole("button", { name: "Try again" });
    fireEvent.press(retryButton);

    expect(await findButton("Thursday, 31 December 2026, Angry, 1 check-in")).toBeOnTheScreen();
  });

  test("starts the week on the device's first weekday", async () => {
    const device = createTestDevice();
    const uiAdapters = createTestUiAdapters(device);
    uiAdapters.system.getLocaleSettings.mockReturnValue({
      firstWeekdayIndex: 0,
      uses24HourClock: false,
    });

    await renderApp({ device, uiAdapters, url: "/calendar" });

    const initials = await screen.findAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
    expect(initials.map((initial) => initial.props.children).join("")).toBe("SMTWTFS");
  });

  test.each([
    ["Pacific/Auckland", "2027-09-26"],
    ["America/Los_Angeles", "2027-03-14"],
    ["America/Santiago", "2027-09-05"],
  ])("in %s, shows a check-in on %s, when the clocks go forward", async (timeZone, date) => {
    setTimeZone(timeZone);
    await renderApp({ device: createTestDevice(`${date}T01:00:00`), url: "/calendar" });

    await pressControl("New check-in");
    await pressControl("Calm", "radio");
    await pressControl("Save");

    const dayNumber = Number(date.slice(-2));
    expect(await findButton(/^Today, Sunday, .*Calm/)).toHaveTextContent(`${dayNumber}😌`);
  });
});

describe("year view", () => {
  test("colours each day, and lists mood totals with their events", async () => {
    await renderWithEntries("/calendar", [
      { date: "2026-03-01", mood: "calm", tagNames: ["Walk", "Tea"] },
      { date: "2026-03-02", mood: "calm", tagNames: ["Walk"] },
      { date: "2026-07-04", mood: "angry" },
    ]);

    await pressControl("Year", "radio");
    await pressControl("Previous year");

    expect(await screen.findByText("Often with Walk (2), Tea (1)")).toBeOnTheScreen();
    expect(screen.getByText("3 check-ins")).toBeOnTheScreen();
    expect(screen.getByText("2 check-ins")).toBeOnTheScreen();
    const fills = screen.UNSAFE_getAllByType(Rect).map((rect) => rect.props.fill);
    expect(fills.filter((fill) => fill === MOOD_COLORS.calm)).toHaveLength(2);
  });

  test("shows the previous year after a drag to the right", async () => {
    await renderApp({ url: "/calendar?unit=year" });

    act(() => fireGestureHandler(getByGestureTestId("yearSwipe"), [{ translationX: 80 }]));
    await advanceTimers();

    expect(await findButton("March 2026, no check-ins")).toBeOnTheScreen();
  });

  test("opens a tapped month", async () => {
    await renderWithEntries("/calendar?unit=year&date=1936-01-01", [
      { date: "1936-02-29", mood: "hopeful" },
    ]);

    await pressControl("February 1936, 1 hopeful day");

    expect(await findButton("Saturday, 29 February 1936, Hopeful, 1 check-in")).toBeOnTheScreen();
  });

  test("shows an empty state for a year without entries", async () => {
    await renderApp({ url: "/calendar?unit=year" });

    expect(await screen.findByText(/No check-ins in this year/)).toBeOnTheScreen();
  });
});

describe("from Home", () => {
  test("On this day opens an earlier year's entry in the calendar", async () => {
    await renderWithEntries("/", [{ date: "2025-01-11", mood: "joyful", note: "First snow" }]);

    await pressControl("Joyful, 2 years ago. First snow");

    expect(await findButton("Saturday, 11 January 2025, Joyful, 1 check-in")).toBeSelected();
  });

  test("On this day is absent when no earlier year has this day", async () => {
    await renderWithEntries("/", [{ date: "2026-01-10" }, { date: "2027-01-11", mood: "calm" }]);

    expect(await screen.findByText("You feel calm today")).toBeOnTheScreen();
    expect(screen.queryByText("On this day")).toBeNull();
  });

  test("the week strip starts a check-in for a day without an entry", async () => {
    await renderWithEntries("/", [{ date: "2027-01-10" }]);

    await pressControl("Friday, 8 January 2027, no check-in");
    await pressControl("Tired", "radio");
    await pressControl("Save");

    expect(await findButton("Friday, 8 January 2027, Tired, 1 check-in")).toBeOnTheScreen();
    expect(screen.getByText("You have not checked in yet")).toBeOnTheScreen();
  });
});
