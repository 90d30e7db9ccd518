import type { BackupAdapters } from "@/platform/backup/types";
import type { FileSystem } from "@/platform/fileSystem/types";

export function createTestBackupAdapters(_fileSystem: FileSystem) {
  return {} satisfies BackupAdapters;
}
