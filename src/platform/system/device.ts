import * as Haptics from "expo-haptics";
import { getCalendars } from "expo-localization";
import { Linking } from "react-native";

import type { HapticEffect, System } from "./types";

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const deviceSystem: System = {
  getLocaleSettings() {
    const [calendar] = getCalendars();
    return {
      // expo-localization numbers Sunday as 1. Monday is the ISO 8601 default.
      firstWeekdayIndex: calendar.firstWeekday == null ? 1 : calendar.firstWeekday - 1,
      uses24HourClock: calendar.uses24hourClock ?? true,
    };
  },
  playHaptic(effect) {
    HAPTIC_PLAYERS[effect]().catch(console.warn);
  },
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
