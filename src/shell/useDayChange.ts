import { useEffect } from "react";

import { getMillisecondsUntilNextDay } from "@/domain/dates";
import { useAppStateChange } from "@/hooks/useAppStateChange";
import { useServiceContext } from "@/hooks/useServiceContext";
import { getCurrentTime, type ServiceContext } from "@/services/context";
import { unlockDueLetters } from "@/services/letters/unlockLetters";
import { incrementDataRevision } from "@/state/dataRevision";
import { useTodayStore } from "@/state/today";

/** No event reports a change of the clock or the time zone, so the timer also polls. */
const POLL_INTERVAL_MS = 60_000;

/** Unlocks the letters that are due, and makes every screen query again for the current day. */
export async function refreshDay(context: ServiceContext): Promise<void> {
  useTodayStore.setState({ today: getCurrentTime(context).today });
  incrementDataRevision();
  await unlockDueLetters(context);
}

/** Refreshes the day at midnight, on return to the foreground and when the time zone changes. */
export function useDayChange(): void {
  const context = useServiceContext();

  useAppStateChange((status) => {
    if (status === "active") refreshDay(context).catch(console.error);
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleCheck(): void {
      const previousNow = context.clock.now();
      const previousOffset = previousNow.getTimezoneOffset();
      const delayMs = Math.min(POLL_INTERVAL_MS, getMillisecondsUntilNextDay(previousNow));

      timer = setTimeout(() => {
        const hasChanged =
          getCurrentTime(context).today !== useTodayStore.getState().today ||
          context.clock.now().getTimezoneOffset() !== previousOffset;
        // Unlocking on every check also retries a write that failed on a full disk.
        (hasChanged ? refreshDay(context) : unlockDueLetters(context)).catch(console.error);
        scheduleCheck();
      }, delayMs);
    }

    scheduleCheck();
    return () => clearTimeout(timer);
  }, [context]);
}
