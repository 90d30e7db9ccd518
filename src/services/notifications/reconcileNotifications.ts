import { hasEntryOnDate, listUnlockDays } from "@/database/notificationQueries";
import { readSettings } from "@/database/preferenceRepository";
import { toLocalDate } from "@/domain/dates";
import {
  MAX_UNLOCK_NOTIFICATION_COUNT,
  planReminders,
  planUnlockNotifications,
  type PlannedNotification,
} from "@/domain/notificationPlan";
import { createSerialQueue } from "@/domain/serialQueue";
import type { NotificationPermission } from "@/platform/notifications/types";
import type { SqlExecutor } from "@/platform/sqlite/types";

import type { ServiceContext } from "../context";

const enqueueTask = createSerialQueue();

async function planNotifications(sql: SqlExecutor, now: Date): Promise<PlannedNotification[]> {
  const today = toLocalDate(now);
  const settings = await readSettings(sql);
  // The extra day replaces today when 09:00 has passed.
  const unlockDays = settings.notificationsOn
    ? await listUnlockDays(sql, today, MAX_UNLOCK_NOTIFICATION_COUNT + 1)
    : [];
  const reminders = settings.reminderOn
    ? planReminders(settings.reminderTime, await hasEntryOnDate(sql, today), now)
    : [];
  return [...planUnlockNotifications(unlockDays, now), ...reminders];
}

/** Makes the system's pending notifications match the database. It never prompts. */
export function reconcileNotifications(context: ServiceContext): Promise<void> {
  const { clock, database, notifications } = context;

  return enqueueTask(async () => {
    const isPermitted = (await notifications.getPermission()) === "granted";
    const plan = isPermitted
      ? await database.read((sql) => planNotifications(sql, clock.now()))
      : [];
    const plannedIds = new Set(plan.map((notification) => notification.id));
    const scheduledIds = new Set(await notifications.listScheduledIds());

    // Cancelling first keeps the total within the iOS limit.
    for (const id of scheduledIds) {
      if (!plannedIds.has(id)) await notifications.cancel(id);
    }
    for (const notification of plan) {
      if (!scheduledIds.has(notification.id)) await notifications.schedule(notification);
    }
  });
}

/** Shows the system prompt if it can still be shown, then schedules what the answer allows. */
export async function requestNotificationPermission(
  context: ServiceContext,
): Promise<NotificationPermission> {
  const currentPermission = await context.notifications.getPermission();
  if (currentPermission !== "requestable") return currentPermission;

  const permission = await context.notifications.requestPermission();
  await reconcileNotifications(context);
  return permission;
}
