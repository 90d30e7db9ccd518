import { formatDate, getDateRange, type LocalDate } from "@/domain/dates";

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
