import {
  addToDate,
  formatDate,
  formatDayAndMonth,
  formatTime,
  getDateDifference,
  getMillisecondsUntilNextDay,
  toDateTime,
  toLocalDate,
} from "./dates";
import { setTimeZone } from "../../test/support/timeZone";

test.each([
  ["Pacific/Auckland", "2026-12-31T11:30:00Z", "2027-01-01"],
  ["America/Los_Angeles", "2027-01-01T07:59:59Z", "2026-12-31"],
  ["America/Santiago", "2027-09-05T04:00:00Z", "2027-09-05"],
])("in %s, %s is on %s", (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);

  expect(toLocalDate(instant)).toBe(expectedDate);
});

test("formats a local day unchanged west of UTC", () => {
  setTimeZone("America/Los_Angeles");

  expect(formatDate("2027-03-29", "long")).toBe("29 March 2027");
});

test("resolves 09:00 on the day that the clocks go forward", () => {
  setTimeZone("America/Los_Angeles");

  expect(toDateTime("2027-03-14", "09:00").toISOString()).toBe("2027-03-14T16:00:00.000Z");
});

test("counts a 23-hour day as one day", () => {
  setTimeZone("America/Los_Angeles");

  expect(getDateDifference("2027-03-14", "2027-03-15", "day")).toBe(1);
});

test("starts the next day at 01:00 when the clocks skip midnight", () => {
  setTimeZone("America/Santiago");

  expect(getMillisecondsUntilNextDay(new Date("2027-09-05T03:59:00Z"))).toBe(60_000);
});

test("waits for the repeated hour when the clocks go back at midnight", () => {
  setTimeZone("America/Santiago");

  expect(getMillisecondsUntilNextDay(new Date("2027-04-04T02:59:00Z"))).toBe(61 * 60_000);
});

test("adds a year to 29 February as 28 February", () => {
  expect(addToDate("2028-02-29", 1, "year")).toBe("2029-02-28");
});

test.each([
  ["2027-02-14", "14 February"],
  ["2032-01-11", "11 January 2032"],
])("formats %s in 2027 as %s", (date, expectedText) => {
  expect(formatDayAndMonth(date, "2027-01-11")).toBe(expectedText);
});

test("formats the hour after midnight on a 12-hour clock", () => {
  expect(formatTime("00:46", false)).toBe("12:46 AM");
});
