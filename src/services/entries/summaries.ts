import keyBy from "lodash/keyBy";
import range from "lodash/range";
import sumBy from "lodash/sumBy";

import {
  countEntriesByMood,
  countEntriesByMoodAndTag,
  countSealedLettersByDate,
  findFirstEntryDate,
  listAnniversaryEntries,
  listDayMoods,
  listSealedLettersOnDate,
} from "@/database/calendarQueries";
import { DAYS_PER_WEEK, type PeriodUnit } from "@/domain/calendar";
import { addToDate, getDateRange, type LocalDate } from "@/domain/dates";
import type { DayMood, Entry } from "@/domain/entry";
import type { LetterSummary } from "@/domain/letter";
import type { MoodKey } from "@/domain/moods";

import { getCurrentTime, type ServiceContext } from "../context";

const MAX_TAGS_PER_MOOD = 3;
const MAX_EARLIER_YEAR_COUNT = 3;
const MAX_LETTERS_PER_DAY = 10;

export type MoodsByDate = Partial<Record<LocalDate, DayMood>>;

export interface WeekSummary {
  /** The seven days that end today. */
  dates: LocalDate[];
  moodsByDate: MoodsByDate;
  isJournalEmpty: boolean;
}

export interface MonthSummary {
  moodsByDate: MoodsByDate;
  /** The number of sealed letters that unlock on each day. */
  letterCountsByDate: Partial<Record<LocalDate, number>>;
}

export interface MoodTotal {
  mood: MoodKey;
  entryCount: number;
  /** The tags logged most often with `mood`, most frequent first. */
  tags: { name: string; entryCount: number }[];
}

export interface YearSummary {
  moodsByDate: MoodsByDate;
  /** The moods that occur, most frequent first. */
  moodTotals: MoodTotal[];
}

export function getWeekSummary(context: ServiceContext): Promise<WeekSummary> {
  const { today } = getCurrentTime(context);
  const start = addToDate(today, 1 - DAYS_PER_WEEK, "day");
  return context.database.read(async (sql) => {
    const dayMoods = await listDayMoods(sql, { start, end: today });
    return {
      dates: range(DAYS_PER_WEEK).map((dayIndex) => addToDate(start, dayIndex, "day")),
      moodsByDate: keyBy(dayMoods, "date"),
      isJournalEmpty: dayMoods.length === 0 && (await findFirstEntryDate(sql)) === null,
    };
  });
}

/** Counts the entries of the month or year that contains `date`. */
export async function getEntryCount(
  context: ServiceContext,
  date: LocalDate,
  unit: PeriodUnit,
): Promise<number> {
  const period = getDateRange(date, unit);
  return sumBy(await context.database.read((sql) => countEntriesByMood(sql, period)), "entryCount");
}

/** Summarises the month that contains `date`. */
export function getMonthSummary(context: ServiceContext, date: LocalDate): Promise<MonthSummary> {
  const month = getDateRange(date, "month");
  return context.database.read(async (sql) => {
    const dayMoods = await listDayMoods(sql, month);
    const letterCounts = await countSealedLettersByDate(sql, month);
    return {
      moodsByDate: keyBy(dayMoods, "date"),
      letterCountsByDate: Object.fromEntries(
        letterCounts.map((day) => [day.date, day.letterCount]),
      ),
    };
  });
}

/** Summarises the year that contains `date`. */
export function getYearSummary(context: ServiceContext, date: LocalDate): Promise<YearSummary> {
  const year = getDateRange(date, "year");
  return context.database.read(async (sql) => {
    const moodCounts = await countEntriesByMood(sql, year);
    const tagCounts = await countEntriesByMoodAndTag(sql, year);
    return {
      moodsByDate: keyBy(await listDayMoods(sql, year), "date"),
      moodTotals: moodCounts.map((moodCount) => ({
        ...moodCount,
        tags: tagCounts
          .filter((tagCount) => tagCount.mood === moodCount.mood)
          .slice(0, MAX_TAGS_PER_MOOD)
          .map(({ name, entryCount }) => ({ name, entryCount })),
      })),
    };
  });
}

/** Returns up to `MAX_LETTERS_PER_DAY` of the sealed letters that unlock on `date`. */
export function getLettersOpeningOn(
  context: ServiceContext,
  date: LocalDate,
): Promise<LetterSummary[]> {
  return context.database.read((sql) => listSealedLettersOnDate(sql, date, MAX_LETTERS_PER_DAY));
}

/** Returns the latest entry of today's month and day in each of the nearest earlier years. */
export function getEntriesOnThisDay(context: ServiceContext): Promise<Entry[]> {
  const { today } = getCurrentTime(context);
  return context.database.read((sql) => listAnniversaryEntries(sql, today, MAX_EARLIER_YEAR_COUNT));
}
