import { z } from "zod";

import { addToDate, toDateTime, toLocalDate, type LocalDate, type LocalTime } from "./dates";

/** Together these stay within the 64 pending notifications that iOS keeps. */
export const MAX_UNLOCK_NOTIFICATION_COUNT = 50;
const MAX_REMINDER_COUNT = 14;

const UNLOCK_NOTIFICATION_TIME = "09:00";

/** Where a tap leads. */
export const notificationTargetSchema = z.discriminatedUnion("screen", [
  z.object({ screen: z.literal("letter"), letterId: z.string() }),
  z.object({ screen: z.literal("review") }),
  z.object({ screen: z.literal("checkIn") }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface PlannedNotification {
  /** Changes with the time, text or target, so two schedules can be compared by id. */
  id: string;
  channel: "letters" | "reminders";
  title: string;
  body: string;
  deliverAt: Date;
  target: NotificationTarget;
}

/** The unread date letters that share one `unlockDate`. */
export interface UnlockDay {
  unlockDate: LocalDate;
  letterCount: number;
  firstLetterId: string;
}

function planUnlockNotification(day: UnlockDay): PlannedNotification {
  const deliverAt = toDateTime(day.unlockDate, UNLOCK_NOTIFICATION_TIME);
  const isSingle = day.letterCount === 1;
  return {
    id: `unlock:${deliverAt.getTime()}:${day.letterCount}:${day.firstLetterId}`,
    channel: "letters",
    title: isSingle ? "A letter has arrived" : `${day.letterCount} letters have arrived`,
    body: "Your past self has something to tell you.",
    deliverAt,
    target: isSingle ? { screen: "letter", letterId: day.firstLetterId } : { screen: "review" },
  };
}

/** `days` must be in ascending date order. */
export function planUnlockNotifications(days: UnlockDay[], now: Date): PlannedNotification[] {
  return days
    .map(planUnlockNotification)
    .filter((notification) => notification.deliverAt > now)
    .slice(0, MAX_UNLOCK_NOTIFICATION_COUNT);
}

/** Plans one notification per day, because a repeating trigger cannot skip today. */
export function planReminders(
  time: LocalTime,
  hasEntryToday: boolean,
  now: Date,
): PlannedNotification[] {
  const today = toLocalDate(now);
  const firstDayOffset = hasEntryToday || toDateTime(today, time) <= now ? 1 : 0;

  return Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => {
    const deliverAt = toDateTime(addToDate(today, firstDayOffset + index, "day"), time);
    return {
      id: `reminder:${deliverAt.getTime()}`,
      channel: "reminders",
      title: "How is today?",
      body: "Take a moment to check in.",
      deliverAt,
      target: { screen: "checkIn" },
    };
  });
}
