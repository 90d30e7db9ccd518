import { throwIfCancelled } from "@/domain/progress";

const TIME_SLICE_MS = 16;

/**
 * Returns a function for a long loop to await in each iteration. It throws once `signal` aborts,
 * and yields to the event loop once per time slice: a settled promise yields only to microtasks,
 * which would block rendering and the Cancel button.
 */
export function createCheckpoint(signal: AbortSignal | undefined): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    throwIfCancelled(signal);
  };
}
