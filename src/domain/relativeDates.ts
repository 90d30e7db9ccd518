import { getDateDifference, type LocalDate } from "./dates";
import { formatCount } from "./text";

/** Formats a letter's age. A `writtenDate` after `today` (the clock went back) counts as today. */
export function formatLetterAge(writtenDate: LocalDate, today: LocalDate): string {
  const dayCount = getDateDifference(writtenDate, today, "day");
  return dayCount <= 0 ? "from today" : `from ${formatCount(dayCount, "day")} ago`;
}

export function formatTimeUntil(date: LocalDate, today: LocalDate): string {
  const dayCount = getDateDifference(today, date, "day");
  if (dayCount <= 0) return "today";
  if (dayCount === 1) return "tomorrow";
  if (dayCount < 62) return `in ${formatCount(dayCount, "day")}`;

  const monthCount = Math.round(dayCount / 30.44);
  if (monthCount === 12 || monthCount >= 24) {
    return `in ${formatCount(Math.round(monthCount / 12), "year")}`;
  }
  return `in ${formatCount(monthCount, "month")}`;
}
