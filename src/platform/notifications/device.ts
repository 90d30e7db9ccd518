import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { notificationTargetSchema } from "@/domain/notificationPlan";

import type { NotificationPermission, Notifications } from "./types";

const CHANNEL_NAMES = { letters: "Letters that open", reminders: "Daily reminder" };

/** Android 13 reports the status "denied" before the first request, so `status` is not used. */
function toPermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === "granted") return "granted";
  // `granted` with another status means that Android's switch for the whole app is off.
  return response.canAskAgain && !response.granted ? "requestable" : "denied";
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name,
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
  }
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannels();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },

    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async schedule({ id, channel, title, body, deliverAt, target }) {
      await createChannels();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: channel,
        },
      });
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    dismissDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),

    subscribeToTaps(listener) {
      let lastReportedId: string | undefined;

      function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
        const request = response?.notification.request;
        // At a cold start, the stored response and the event can describe the same tap.
        if (!request || request.identifier === lastReportedId) return;
        lastReportedId = request.identifier;
        ExpoNotifications.clearLastNotificationResponse();
        const target = notificationTargetSchema.safeParse(request.content.data);
        if (target.success) listener(target.data);
      }

      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
