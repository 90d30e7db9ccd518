import type { Instant } from "@/domain/dates";
import type { ProgressOptions } from "@/domain/progress";

export interface BackupVersion {
  /** The file name, which identifies the version within its target. */
  name: string;
  createdAt: Instant;
  sizeBytes: number;
}

/** Storage for archives. They pass as file URIs, since one may not fit in memory. */
export interface BackupTarget {
  /** Stores the file `archiveUri` under `name`. The caller removes `archiveUri`. */
  put(archiveUri: string, name: string, options?: ProgressOptions): Promise<void>;
  /** Lists the complete versions, newest first. */
  list(options?: ProgressOptions): Promise<BackupVersion[]>;
  /** Writes `version` to the file `destinationUri`. */
  get(version: BackupVersion, destinationUri: string, options?: ProgressOptions): Promise<void>;
}

/** A target that keeps earlier versions, so that retention applies to it. */
export interface VersionedBackupTarget extends BackupTarget {
  remove(version: BackupVersion, options?: ProgressOptions): Promise<void>;
}
