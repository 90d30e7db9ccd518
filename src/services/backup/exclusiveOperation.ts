import type { Database } from "@/database/database";
import { AppError } from "@/domain/errors";
import { throwIfCancelled, type ProgressOptions } from "@/domain/progress";

import type { ServiceContext } from "../context";
import { createTemporaryDirectory, type TemporaryDirectory } from "../storage/temporaryFiles";

export type OperationStep =
  | "preparing"
  | "archiving"
  | "encrypting"
  | "uploading"
  | "downloading"
  | "validating"
  | "restoring"
  | "deleting";

/** These steps change the journal, and run to their end once started. */
const UNCANCELLABLE_STEPS: OperationStep[] = ["restoring", "deleting"];

export interface OperationProgress {
  step: OperationStep;
  /** The completed fraction of `step`, in whole percents. */
  fraction: number;
  /** Null during a step that cannot be cancelled. */
  cancel: (() => void) | null;
}

export interface Operation {
  /** Removed with its contents when the operation ends. */
  directory: TemporaryDirectory;
  /** Reports the start of `step` and returns its options. Throws if the operation was cancelled. */
  startStep(step: OperationStep): ProgressOptions;
  /** Hides the progress and lets the screen sleep while `prompt` waits for the user. */
  waitForUser<Result>(prompt: () => Promise<Result>): Promise<Result>;
}

export interface OperationOptions {
  /** An operation that the user starts cancels an automatic one, and runs after it. */
  isAutomatic?: boolean;
  /** Receives null while the operation waits for the user, and when it ends. */
  onProgress?: (progress: OperationProgress | null) => void;
}

interface RunningOperation {
  isAutomatic: boolean;
  controller: AbortController;
  result: Promise<unknown>;
}

const runningOperations = new WeakMap<Database, RunningOperation>();

async function executeTask<Result>(
  context: ServiceContext,
  task: (operation: Operation) => Promise<Result>,
  controller: AbortController,
  { onProgress }: OperationOptions,
  previousResult: Promise<unknown> | undefined,
): Promise<Result> {
  const { signal } = controller;
  // The operation is still correct if the screen sleeps, so a failure here is only logged.
  const setKeepAwake = (isActive: boolean) =>
    (isActive ? context.keepAwake.activate() : context.keepAwake.deactivate()).catch(console.error);

  function startStep(step: OperationStep): ProgressOptions {
    throwIfCancelled(signal);
    const cancel = UNCANCELLABLE_STEPS.includes(step) ? null : () => controller.abort();
    let reportedPercent = -1;
    function reportFraction(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent <= reportedPercent || signal.aborted) return;
      reportedPercent = percent;
      onProgress?.({ step, fraction: percent / 100, cancel });
    }
    reportFraction(0);
    return { signal, onProgress: reportFraction };
  }

  async function waitForUser<Answer>(prompt: () => Promise<Answer>): Promise<Answer> {
    throwIfCancelled(signal);
    onProgress?.(null);
    await setKeepAwake(false);
    return prompt().finally(() => setKeepAwake(true));
  }

  startStep("preparing");
  await Promise.allSettled([previousResult]);
  const directory = await createTemporaryDirectory(context);
  try {
    await setKeepAwake(true);
    throwIfCancelled(signal);
    return await task({ directory, startStep, waitForUser });
  } finally {
    // The next launch removes a directory that remains.
    await directory.remove().catch(console.error);
    await setKeepAwake(false);
  }
}

/**
 * Runs a backup, a restore or delete-all, with the screen kept awake. Only one runs at a time: a
 * second rejects with `BACKUP_BUSY`. A cancelled one rejects with `CANCELLED`.
 */
export async function runExclusiveOperation<Result>(
  context: ServiceContext,
  task: (operation: Operation) => Promise<Result>,
  options: OperationOptions = {},
): Promise<Result> {
  const { database } = context;
  const { isAutomatic = false, onProgress } = options;
  const previous = runningOperations.get(database);
  if (previous && (isAutomatic || !previous.isAutomatic)) {
    throw new AppError("BACKUP_BUSY", "Another exclusive operation is running");
  }
  previous?.controller.abort();

  const controller = new AbortController();
  const result = executeTask(context, task, controller, options, previous?.result);
  runningOperations.set(database, { isAutomatic, controller, result });
  try {
    return await result;
  } finally {
    if (runningOperations.get(database)?.result === result) runningOperations.delete(database);
    onProgress?.(null);
  }
}
