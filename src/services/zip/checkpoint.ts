import { throwIfCancelled } from "@/domain/progress";

const TIME_SLICE_MS = 12;

/** The timer starts with the slice, so it is already due when the slice ends and awaits it. */
function startTimeSlice() {
  return {
    endTime: performance.now() + TIME_SLICE_MS,
    timer: new Promise((resolve) => setTimeout(resolve, 0)),
  };
}

/**
 * Returns a function for a long loop to await in each iteration. It throws once `signal` aborts,
 * and yields to the event loop once per time slice: a settled promise yields only to microtasks,
 * which would block rendering and the Cancel button.
 */
export function createCheckpoint(signal: AbortSignal | undefined): () => Promise<void> {
  let slice = startTimeSlice();
  return async () => {
    if (performance.now() >= slice.endTime) {
      await slice.timer;
      slice = startTimeSlice();
    }
    throwIfCancelled(signal);
  };
}
