import { addToDate, toDateTime, toLocalDate, toLocalTime } from "@/domain/dates";

/** Stands still until a test moves it. A string without a `Z` is local time. */
export function createTestClock(initialTime: string) {
  let currentTime = new Date(initialTime);
  return {
    now: () => currentTime,
    setTime(time: string): void {
      currentTime = new Date(time);
    },
    advanceDays(dayCount: number): void {
      const date = addToDate(toLocalDate(currentTime), dayCount, "day");
      currentTime = toDateTime(date, toLocalTime(currentTime));
    },
  };
}
