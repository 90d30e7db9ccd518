import type { NotificationTarget, PlannedNotification } from "@/domain/notificationPlan";
import type { NotificationPermission, Notifications } from "@/platform/notifications/types";

/** Keeps the schedule in memory and delivers nothing. The preview and the tests share it. */
export function createFakeNotifications() {
  let tapListener: ((target: NotificationTarget) => void) | null = null;
  let launchTarget: NotificationTarget | null = null;

  const state = {
    permission: "requestable" as NotificationPermission,
    /** What the user answers to the system prompt. */
    promptAnswer: "granted" as NotificationPermission,
    scheduled: new Map<string, PlannedNotification>(),
  };

  const notifications: Notifications = {
    getPermission: async () => state.permission,
    requestPermission: async () => (state.permission = state.promptAnswer),
    listScheduledIds: async () => [...state.scheduled.keys()],
    schedule: async (notification) => void state.scheduled.set(notification.id, notification),
    cancel: async (id) => void state.scheduled.delete(id),
    dismissDelivered: async () => {},
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => (tapListener = null);
    },
  };

  /** A tap before the app has subscribed acts as the tap that launches it. */
  function simulateTap(target: NotificationTarget): void {
    if (tapListener) tapListener(target);
    else launchTarget = target;
  }

  return { ...notifications, state, simulateTap };
}
