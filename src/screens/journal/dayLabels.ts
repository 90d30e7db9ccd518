import { addToDate, formatDate, formatDayAndMonth, type LocalDate } from "@/domain/dates";
import type { DayMood } from "@/domain/entry";
import { MOODS } from "@/domain/moods";
import { formatCount } from "@/domain/text";

/** Formats as "Today", "Yesterday" or "Saturday, 9 January", with the year when it differs. */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  if (date === today) return "Today";
  if (date === addToDate(today, -1, "day")) return "Yesterday";
  return `${formatDate(date, "weekday")}, ${formatDayAndMonth(date, today)}`;
}

/** Returns the accessibility label of a day: its date and its mood. */
export function formatDayLabel(date: LocalDate, dayMood: DayMood | undefined): string {
  const dateText = formatDate(date, "full");
  if (!dayMood) return `${dateText}, no check-in`;
  return `${dateText}, ${MOODS[dayMood.mood].name}, ${formatCount(dayMood.entryCount, "check-in")}`;
}
