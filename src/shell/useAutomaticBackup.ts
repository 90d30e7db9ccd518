import { useEffect } from "react";
import { AppState } from "react-native";

import { useServiceContext } from "@/hooks/useServiceContext";
import { runAutomaticBackups } from "@/services/cloud/automaticBackup";
import { setBackupProgress } from "@/state/backupProgress";
import { dataRevisionStore } from "@/state/dataRevision";

/** Lets the first screen draw, and a new connection settle. */
const START_DELAY_MS = 5_000;
/** The day's one backup should not hold half a letter, so it waits for a pause in the changes. */
const IDLE_DELAY_MS = 30_000;

/** Checks for a due backup after launch, foreground, a network change and a data revision. */
export function useAutomaticBackup(): void {
  const context = useServiceContext();

  useEffect(() => {
    const timersByDelay = new Map<number, ReturnType<typeof setTimeout>>();

    function runInForeground(): void {
      if (AppState.currentState === "active") void runAutomaticBackups(context, setBackupProgress);
    }

    function scheduleCheck(delayMs: number): void {
      clearTimeout(timersByDelay.get(delayMs));
      timersByDelay.set(delayMs, setTimeout(runInForeground, delayMs));
    }

    scheduleCheck(START_DELAY_MS);
    const appStateSubscription = AppState.addEventListener("change", () =>
      scheduleCheck(START_DELAY_MS),
    );
    const unsubscribeNetwork = context.network.subscribe(() => scheduleCheck(START_DELAY_MS));
    const unsubscribeRevision = dataRevisionStore.subscribe(() => scheduleCheck(IDLE_DELAY_MS));

    return () => {
      timersByDelay.forEach((timer) => clearTimeout(timer));
      appStateSubscription.remove();
      unsubscribeNetwork();
      unsubscribeRevision();
    };
  }, [context]);
}
