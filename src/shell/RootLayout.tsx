import { Stack } from "expo-router";

import { useTheme } from "@/theme/ThemeProvider";

import { useAutomaticBackup } from "./useAutomaticBackup";
import { useDayChange } from "./useDayChange";
import { useFileCleanup } from "./useFileCleanup";
import { useMembershipSync } from "./useMembershipSync";
import { useNotificationSchedule } from "./useNotificationSchedule";
import { useNotificationTaps } from "./useNotificationTaps";

const FORM_ROUTE_NAMES = ["compose", "check-in", "subscribe"];

export function RootLayout() {
  const { colors } = useTheme();

  useDayChange();
  useNotificationSchedule();
  useNotificationTaps();
  useMembershipSync();
  useAutomaticBackup();
  useFileCleanup();

  // No route is a native modal: it would be drawn above the app lock.
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        animation: FORM_ROUTE_NAMES.includes(route.name) ? "fade_from_bottom" : "default",
      })}
    />
  );
}
