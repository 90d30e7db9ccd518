import { useCallback, useRef, useState } from "react";

import { useToast } from "@/components/overlay/useToast";
import { AppError, getErrorMessage } from "@/domain/errors";

/** Returns a function that shows an error's message, and logs one that was not anticipated. */
export function useShowError(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    (error) => {
      if (!(error instanceof AppError)) console.error(error);
      showToast(getErrorMessage(error), "error");
    },
    [showToast],
  );
}

export interface Action<Arguments extends unknown[]> {
  run(...parameters: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps a user action: a call during a run is ignored, and a failure is shown as a toast. */
export function useAction<Arguments extends unknown[]>(
  perform: (...parameters: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  async function run(...parameters: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await perform(...parameters);
    } catch (error) {
      showError(error);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
