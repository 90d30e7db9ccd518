/** Long enough to pick a photo or a file without unlocking again. */
const LOCK_TIMEOUT_MS = 60_000;

/** One moment on two clocks. The user can set the first; the second stops while the phone sleeps. */
export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** A wall clock that moved backwards counts as elapsed, because the true duration is unknown. */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicDurationMs = end.monotonicTimeMs - start.monotonicTimeMs;
  return wallDurationMs < 0 || Math.max(wallDurationMs, monotonicDurationMs) > LOCK_TIMEOUT_MS;
}
