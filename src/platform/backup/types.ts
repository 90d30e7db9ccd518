import type { SecretKey } from "@/domain/backup/secretKeys";
import type { ProgressOptions } from "@/domain/progress";

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface ExtractOptions extends ProgressOptions {
  password?: string | undefined;
}

export interface Archives {
  /**
   * Lists the files. A directory with content is a file whose attributes are damaged, so it is
   * listed too. Rejects with `BACKUP_TRUNCATED`.
   */
  list(archiveUri: string): Promise<ArchiveEntry[]>;
  /**
   * Extracts every file into the new directory `directoryUri`, and verifies its checksum. Rejects
   * with `BACKUP_KEY_WRONG`, `BACKUP_CORRUPT` or `CANCELLED`, and may then leave files there.
   */
  extract(archiveUri: string, directoryUri: string, options?: ExtractOptions): Promise<void>;
  /**
   * Writes an AES-256 zip whose only entry is the file `sourceUri`. The parent directory of
   * `destinationUri` must exist. Rejects with `BACKUP_ENCRYPTION_FAILED` or `CANCELLED`.
   */
  encrypt(
    sourceUri: string,
    destinationUri: string,
    password: string,
    options?: ProgressOptions,
  ): Promise<void>;
}

export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface SecureStore {
  /** Returns null when `key` has no value. */
  get(key: SecretKey): Promise<string | null>;
  set(key: SecretKey, value: string): Promise<void>;
  remove(key: SecretKey): Promise<void>;
}

export interface BackupAdapters {
  archives: Archives;
  keepAwake: KeepAwake;
  secureStore: SecureStore;
  /** Returns cryptographically secure random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}
