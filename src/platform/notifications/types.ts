import type { NotificationTarget, PlannedNotification } from "@/domain/notificationPlan";

/** "denied" means that only system settings can grant the permission. */
export type NotificationPermission = "granted" | "requestable" | "denied";

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
