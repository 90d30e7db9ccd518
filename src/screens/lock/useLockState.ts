import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { hasLockTimeoutElapsed, type ClockReading } from "@/domain/lockTimeout";
import { useAdapters } from "@/platform/AdaptersContext";
import type { LockStatus } from "@/state/contentVisibility";

interface LockState {
  status: LockStatus;
  isAppActive: boolean;
  /** False from a locked launch until the first authentication. */
  hasBeenUnlocked: boolean;
  unlock(): void;
}

export function useLockState(isEnabled: boolean): LockState {
  const { clock, getMonotonicTimeMs } = useAdapters();
  const [isAppActive, setIsAppActive] = useState(AppState.currentState === "active");
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isEnabled);
  const backgroundStart = useRef<ClockReading | null>(null);

  // The prompt that turns the lock off can itself outlast the timeout.
  if (isLocked && !isEnabled) {
    setIsLocked(false);
    setHasBeenUnlocked(true);
  }

  function readClocks(): ClockReading {
    return { wallTimeMs: clock.now().getTime(), monotonicTimeMs: getMonotonicTimeMs() };
  }

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    setIsAppActive(appState === "active");
    if (appState === "background" && isEnabled) backgroundStart.current ??= readClocks();
    if (appState !== "active" || !backgroundStart.current) return;

    if (hasLockTimeoutElapsed(backgroundStart.current, readClocks())) setIsLocked(true);
    backgroundStart.current = null;
  });

  // A layout effect, because the launch's "active" event can arrive before passive effects run.
  useLayoutEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => handleAppState(state));
    return () => subscription.remove();
  }, []);

  function unlock(): void {
    // Android's passcode screen puts the app in the background. Time spent there must not relock.
    if (backgroundStart.current) backgroundStart.current = readClocks();
    setIsLocked(false);
    setHasBeenUnlocked(true);
  }

  const unlockedStatus = isEnabled && !isAppActive ? "covered" : "open";
  return { status: isLocked ? "locked" : unlockedStatus, isAppActive, hasBeenUnlocked, unlock };
}
