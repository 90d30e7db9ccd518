import { useRef } from "react";

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** A press handler. When it returns a promise, the control ignores presses until that settles. */
export type PressHandler = () => unknown;

/**
 * Wraps `onPress` so that a double tap calls it once. The interval is measured between event
 * timestamps, so it also holds when the second tap was queued behind a slow render.
 */
export function usePressGuard(onPress: PressHandler) {
  const isPendingRef = useRef(false);
  const lastTimestampRef = useRef(0);

  return (event?: { timeStamp: number }) => {
    const timestamp = event?.timeStamp ?? 0;
    const elapsedMs = timestamp - lastTimestampRef.current;
    const isDoubleTap =
      lastTimestampRef.current > 0 && Math.abs(elapsedMs) < DOUBLE_TAP_INTERVAL_MS;
    if (isPendingRef.current || isDoubleTap) return;

    lastTimestampRef.current = timestamp;
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
  };
}
