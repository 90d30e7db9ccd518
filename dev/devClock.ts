import { devStorage } from "./devStorage";

const OFFSET_KEY = "dev.clockOffsetDays";

function getOffsetDays(): number {
  return Number(devStorage.getItem(OFFSET_KEY) ?? 0);
}

/** The system clock, moved by a whole number of calendar days. */
export const devClock = {
  now(): Date {
    const now = new Date();
    now.setDate(now.getDate() + getOffsetDays());
    return now;
  },
  advanceDays: (dayCount: number) =>
    devStorage.setItem(OFFSET_KEY, String(getOffsetDays() + dayCount)),
  reset: () => devStorage.setItem(OFFSET_KEY, "0"),
};
