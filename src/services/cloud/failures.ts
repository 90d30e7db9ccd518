import type { TargetKind } from "@/domain/cloud/targetState";
import type { LocalDate } from "@/domain/dates";
import { getErrorCode } from "@/domain/errors";

import { updateTargetState } from "./targets";
import { getCurrentTime, type ServiceContext } from "../context";

/** A context lasts for one launch, so the next launch starts with no suspension. */
const suspensionDates = new WeakMap<ServiceContext, Partial<Record<TargetKind, LocalDate>>>();

/** Stops the automatic backup of `kind` until the next launch or the next local day. */
export function suspendAutomaticBackup(context: ServiceContext, kind: TargetKind): void {
  const { today } = getCurrentTime(context);
  suspensionDates.set(context, { ...suspensionDates.get(context), [kind]: today });
}

export function resumeAutomaticBackup(context: ServiceContext, kind: TargetKind): void {
  delete suspensionDates.get(context)?.[kind];
}

export function isAutomaticBackupSuspended(context: ServiceContext, kind: TargetKind): boolean {
  return suspensionDates.get(context)?.[kind] === getCurrentTime(context).today;
}

/** Runs `task`. A failure is stored as the target's status, unless the user's action caused it. */
export async function recordFailureOf<Result>(
  context: ServiceContext,
  kind: TargetKind,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    const lastError = getErrorCode(error);
    if (lastError === "CANCELLED" || lastError === "JOURNAL_CHANGED") throw error;
    suspendAutomaticBackup(context, kind);
    // On a full disk this write fails too, and the caller needs the first error.
    await updateTargetState(context, kind, {
      lastStatus: "failed",
      lastError,
      isWaitingForWifi: false,
    }).catch(console.error);
    throw error;
  }
}
