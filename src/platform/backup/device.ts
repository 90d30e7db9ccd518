import type { BackupAdapters } from "./types";

export function createBackupAdapters(): BackupAdapters {
  return {};
}
