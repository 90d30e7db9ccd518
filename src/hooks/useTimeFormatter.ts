import { useMemo } from "react";

import { formatTime, toLocalTime, type Instant } from "@/domain/dates";
import { useAdapters } from "@/platform/AdaptersContext";

/** Returns a function that formats an instant's time of day on the device's 12- or 24-hour clock. */
export function useTimeFormatter(): (instant: Instant | Date) => string {
  const { system } = useAdapters();
  return useMemo(() => {
    const { uses24HourClock } = system.getLocaleSettings();
    return (instant) => formatTime(toLocalTime(instant), uses24HourClock);
  }, [system]);
}
