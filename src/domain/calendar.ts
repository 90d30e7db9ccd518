import { addToDate, formatDate, getDateRange, type LocalDate } from "./dates";

export type PeriodUnit = "month" | "year";

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;

export function formatPeriod(date: LocalDate, unit: PeriodUnit): string {
  return formatDate(date, unit === "month" ? "monthYear" : "year");
}

/** Returns the day to select in the period that contains `date`: today, or else its first day. */
export function getDefaultDate(date: LocalDate, unit: PeriodUnit, today: LocalDate): LocalDate {
  const { start, end } = getDateRange(date, unit);
  return start <= today && today <= end ? today : start;
}

/** Returns the default date of the period before or after the one that contains `date`. */
export function getAdjacentPeriodDate(
  date: LocalDate,
  direction: -1 | 1,
  unit: PeriodUnit,
  today: LocalDate,
): LocalDate {
  return getDefaultDate(addToDate(date, direction, unit), unit, today);
}
