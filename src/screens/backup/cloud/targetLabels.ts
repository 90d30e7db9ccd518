import type { TargetKind, TargetState } from "@/domain/cloud/targetState";
import { formatDayAndMonth, toLocalDate, type Instant, type LocalDate } from "@/domain/dates";
import type { CloudDrive } from "@/platform/cloud/types";

export interface TargetLabels {
  /** Completes "Back up now to …". */
  destination: string;
  /** Who can read a backup that is not encrypted. */
  readers: string;
  /** The status while the target is off. */
  description: string;
  lastBackup: string;
  /** Shown after "Back up now". */
  success: string;
}

const LABELS: Record<CloudDrive["provider"] | "webdav", TargetLabels> = {
  icloud: {
    destination: "iCloud Drive",
    readers: "Apple, and anyone who can sign in to your iCloud,",
    description: "Back up to iCloud Drive",
    // The app copies into the iCloud container. iOS uploads the copy later, and does not say when.
    lastBackup: "Handed to iCloud",
    success: "Handed to iCloud. It uploads in the background.",
  },
  directory: {
    destination: "your cloud drive",
    readers: "Your storage provider, and any person or app that can open the folder,",
    description: "Back up to a folder you choose",
    lastBackup: "Last backup",
    success: "Backup saved to your folder.",
  },
  webdav: {
    destination: "your WebDAV server",
    readers: "Whoever runs the server, and anyone with its password,",
    description: "Nextcloud, a NAS and more",
    lastBackup: "Last backup",
    success: "Backup saved to your WebDAV server.",
  },
};

export function getTargetLabels(kind: TargetKind, { provider }: CloudDrive): TargetLabels {
  return LABELS[kind === "webdav" ? kind : provider];
}

/** Returns "today at 09:41" or "3 January at 09:41". */
export function formatBackupTime(
  instant: Instant,
  today: LocalDate,
  formatTime: (instant: Instant) => string,
): string {
  const date = toLocalDate(instant);
  return `${date === today ? "today" : formatDayAndMonth(date, today)} at ${formatTime(instant)}`;
}

export function formatTargetStatus(
  { isEnabled, lastStatus, lastBackupAt }: TargetState,
  labels: TargetLabels,
  today: LocalDate,
  formatTime: (instant: Instant) => string,
): string {
  if (!isEnabled) {
    return lastStatus === "failed" && lastBackupAt === null ? "Not connected" : labels.description;
  }
  const status =
    lastBackupAt === null
      ? "No backup yet"
      : `${labels.lastBackup} ${formatBackupTime(lastBackupAt, today, formatTime)}`;
  return lastStatus === "failed" ? `Last attempt failed\n${status}` : status;
}
