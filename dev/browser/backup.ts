import type { BackupAdapters } from "@/platform/backup/types";

export function createBrowserBackupAdapters(): BackupAdapters {
  return {};
}
