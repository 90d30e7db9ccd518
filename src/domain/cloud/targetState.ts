import max from "lodash/max";
import { z } from "zod";

import { toLocalDate, type Instant } from "../dates";
import { ERROR_MESSAGES, type ErrorCode } from "../errors";

/** On mobile data, an automatic backup of a larger archive waits for Wi-Fi. */
export const MAX_CELLULAR_BACKUP_BYTES = 50_000_000;

/** `icloud` is the phone's cloud drive: iCloud Drive on iOS, a chosen directory on Android. */
export const TARGET_KINDS = ["icloud", "webdav"] as const;

export type TargetKind = (typeof TARGET_KINDS)[number];

const errorCodeSchema = z
  .custom<ErrorCode>((code) => typeof code === "string" && code in ERROR_MESSAGES)
  // A later release may rename a stored code.
  .catch("UNEXPECTED");

export const targetStateSchema = z.object({
  kind: z.enum(TARGET_KINDS),
  isEnabled: z.boolean().default(false),
  webdavUrl: z.string().nullable().default(null),
  username: z.string().nullable().default(null),
  directoryUri: z.string().nullable().default(null),
  isOnDevice: z.boolean().default(false),
  /** Null until the user chooses. Nothing is uploaded before that. */
  encryption: z.enum(["encrypted", "plain"]).nullable().default(null),
  lastBackupAt: z.iso.datetime().nullable().default(null),
  /** The journal revision that the last backup holds. */
  lastBackupRevision: z.string().nullable().default(null),
  lastStatus: z.enum(["ok", "failed", "never"]).default("never"),
  lastError: errorCodeSchema.nullable().default(null),
  /** The attachments whose file was not on the phone for the last backup. */
  missingMediaCount: z.number().default(0),
  isWaitingForWifi: z.boolean().default(false),
});

export type TargetState = z.infer<typeof targetStateSchema>;

export function createTargetState(kind: TargetKind): TargetState {
  return targetStateSchema.parse({ kind });
}

export function hasBackupFailed({ isEnabled, lastStatus }: TargetState): boolean {
  return isEnabled && lastStatus === "failed";
}

/** Returns the time of the newest backup on an enabled target, or null. */
export function getNewestBackupTime(states: TargetState[]): Instant | null {
  return (
    max(states.map(({ isEnabled, lastBackupAt }) => (isEnabled ? lastBackupAt : null))) ?? null
  );
}

/** Applies the daily rule to a journal that is not empty. `revision` identifies its content. */
export function isAutomaticBackupDue(state: TargetState, revision: string, now: Instant): boolean {
  if (!state.isEnabled || state.encryption === null) return false;
  if (state.lastStatus === "failed" || state.lastBackupAt === null) return true;
  if (state.lastBackupRevision === revision) return false;
  return state.lastBackupAt > now || toLocalDate(state.lastBackupAt) !== toLocalDate(now);
}
