import { formatLetterAge, formatTimeUntil } from "./relativeDates";

test.each([
  ["2027-01-11", "from today"],
  ["2027-01-10", "from 1 day ago"],
  ["2026-01-11", "from 365 days ago"],
])("a letter written on %s is %s on 2027-01-11", (writtenDate, expectedText) => {
  expect(formatLetterAge(writtenDate, "2027-01-11")).toBe(expectedText);
});

test("a letter's age is not negative after the clock goes back", () => {
  expect(formatLetterAge("2027-01-11", "2027-01-05")).toBe("from today");
});

test.each([
  ["2027-01-12", "tomorrow"],
  ["2027-02-14", "in 34 days"],
  ["2027-06-02", "in 5 months"],
  ["2028-01-11", "in 1 year"],
  ["2028-07-11", "in 18 months"],
  ["2032-01-11", "in 5 years"],
])("%s is %s on 2027-01-11", (date, expectedText) => {
  expect(formatTimeUntil(date, "2027-01-11")).toBe(expectedText);
});
