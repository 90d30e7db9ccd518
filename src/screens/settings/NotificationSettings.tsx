import { useState } from "react";

import { DateTimeSheet } from "@/components/DateTimeSheet";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { SettingsRow } from "@/components/SettingsRow";
import { formatTime } from "@/domain/dates";
import type { Settings } from "@/domain/settings";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { useServiceContext } from "@/hooks/useServiceContext";
import { useAdapters } from "@/platform/AdaptersContext";
import type { ServiceContext } from "@/services/context";
import { requestNotificationPermission } from "@/services/notifications/reconcileNotifications";
import { updateSettings } from "@/services/settings/settings";
import { useSettings } from "@/state/settings";

function getPermission(context: ServiceContext) {
  return context.notifications.getPermission();
}

export function NotificationSettings() {
  const context = useServiceContext();
  const { system } = useAdapters();
  const { notificationsOn, reminderOn, reminderTime } = useSettings();
  // A return to the foreground runs every query again, so a change in system settings shows.
  const permission = useQuery(getPermission);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const needsPermission = notificationsOn || reminderOn;

  async function requestPermission(): Promise<void> {
    await requestNotificationPermission(context);
    permission.retry();
  }

  const allow = useAction(requestPermission);
  const openSystemSettings = useAction(() => system.openSettings());
  const change = useAction(async (changes: Partial<Settings>) => {
    await updateSettings(context, changes);
    if (changes.notificationsOn || changes.reminderOn) await requestPermission();
  });

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="notifications-outline"
          title="Unlock notifications"
          status="The morning a date letter opens"
          toggle={{
            value: notificationsOn,
            onChange: (value) => change.run({ notificationsOn: value }),
          }}
        />
        <SettingsRow
          icon="happy-outline"
          title="Daily reminder"
          status="Skipped once you’ve checked in"
          toggle={{ value: reminderOn, onChange: (value) => change.run({ reminderOn: value }) }}
        />
        {reminderOn && (
          <SettingsRow
            icon="time-outline"
            title="Reminder time"
            status={formatTime(reminderTime, system.getLocaleSettings().uses24HourClock)}
            onPress={() => setIsPickingTime(true)}
          />
        )}
      </RowGroup>
      {needsPermission && permission.data === "denied" && (
        <Notice
          tone="warning"
          message="Notifications are turned off for Dear Later on this phone. Your letters still open on time."
          action={{ label: "Open system settings", onPress: openSystemSettings.run }}
        />
      )}
      {needsPermission && permission.data === "requestable" && (
        <Notice
          message="Notifications need your permission."
          action={{ label: "Allow notifications", onPress: allow.run }}
        />
      )}
      {isPickingTime && (
        <DateTimeSheet
          mode="time"
          title="Remind me at"
          value={reminderTime}
          onConfirm={(time) => change.run({ reminderTime: time })}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
