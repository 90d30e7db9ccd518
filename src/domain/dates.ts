import moment from "moment";
import { z } from "zod";

/** A calendar day as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** A time of day as `HH:mm`. */
export type LocalTime = string;
/** A UTC timestamp as `Date.prototype.toISOString` writes it. */
export type Instant = string;

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });

const LOCAL_DATE_FORMAT = "YYYY-MM-DD";

type DateUnit = "day" | "week" | "month" | "year";

/** Parses in UTC, where every day has 24 hours, so arithmetic ignores clock changes. */
function parseLocalDate(date: LocalDate): moment.Moment {
  return moment.utc(date, LOCAL_DATE_FORMAT, true);
}

/** Returns the day that contains `instant` in the device's current time zone. */
export function toLocalDate(instant: Date | Instant): LocalDate {
  return moment(new Date(instant)).format(LOCAL_DATE_FORMAT);
}

export function toLocalTime(instant: Date | Instant): LocalTime {
  return moment(new Date(instant)).format("HH:mm");
}

/** Returns the instant of `time` on `date` in the device's current time zone. */
export function toDateTime(date: LocalDate, time: LocalTime): Date {
  // Without an offset, `Date` parses as local time. moment's parser would dominate a launch.
  return new Date(`${date}T${time}:00`);
}

export function addToDate(date: LocalDate, amount: number, unit: DateUnit): LocalDate {
  return parseLocalDate(date).add(amount, unit).format(LOCAL_DATE_FORMAT);
}

/** Returns whole units from `start` to `end`; negative when `end` is earlier. */
export function getDateDifference(start: LocalDate, end: LocalDate, unit: DateUnit): number {
  return parseLocalDate(end).diff(parseLocalDate(start), unit);
}

/** Returns the first and last day of the month or year that contains `date`. */
export function getDateRange(
  date: LocalDate,
  unit: "month" | "year",
): { start: LocalDate; end: LocalDate } {
  return {
    start: parseLocalDate(date).startOf(unit).format(LOCAL_DATE_FORMAT),
    end: parseLocalDate(date).endOf(unit).format(LOCAL_DATE_FORMAT),
  };
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return parseLocalDate(date).day();
}

export function getMillisecondsUntilNextDay(now: Date): number {
  const nextDay = addToDate(toLocalDate(now), 1, "day");
  return toDateTime(nextDay, "00:00").getTime() - now.getTime();
}

const DATE_STYLES = {
  full: "dddd, D MMMM YYYY",
  long: "D MMMM YYYY",
  short: "D MMM YYYY",
  weekdayDayMonth: "dddd, D MMMM",
  dayMonth: "D MMMM",
  monthYear: "MMMM YYYY",
  month: "MMMM",
  shortMonth: "MMM",
  year: "YYYY",
  weekday: "dddd",
  shortWeekday: "ddd",
} as const;

export function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string {
  return parseLocalDate(date).format(DATE_STYLES[style]);
}

/** Formats as "14 February", with the year when it differs from the year of `today`. */
export function formatDayAndMonth(date: LocalDate, today: LocalDate): string {
  const isSameYear = formatDate(date, "year") === formatDate(today, "year");
  return formatDate(date, isSameYear ? "dayMonth" : "long");
}

export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : moment.utc(time, "HH:mm").format("h:mm A");
}
