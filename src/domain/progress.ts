import { AppError } from "./errors";

/** The options of a long task. After `signal` aborts, the task rejects with `CANCELLED`. */
export interface ProgressOptions {
  signal?: AbortSignal | undefined;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: ((fraction: number) => void) | undefined;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError("CANCELLED", "signal was aborted");
}

/** Returns the options for a subtask that covers the fractions `start` to `end` of its parent. */
export function scaleProgress(
  { signal, onProgress }: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
