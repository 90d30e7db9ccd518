import { groupIntoVersions, type StoredVersion } from "@/domain/cloud/versions";
import { AppError } from "@/domain/errors";
import { throwIfCancelled, type ProgressOptions } from "@/domain/progress";
import type { RemoteFile } from "@/platform/cloud/types";
import type { FileSystem } from "@/platform/fileSystem/types";

import type { VersionedBackupTarget } from "../backup/backupTarget";

export interface LocalArchive {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** What differs between WebDAV and a cloud drive. */
interface ArchiveStorage {
  listFiles(options: ProgressOptions): Promise<RemoteFile[]>;
  /** Resolves once the stored size has been verified. */
  writeArchive(archive: LocalArchive, options: ProgressOptions): Promise<void>;
  readArchive(
    version: StoredVersion,
    destinationUri: string,
    options: ProgressOptions,
  ): Promise<void>;
  removeFile(name: string, options: ProgressOptions): Promise<void>;
}

export interface CloudTarget extends VersionedBackupTarget {
  list(options?: ProgressOptions): Promise<StoredVersion[]>;
  /** Also lists the incomplete versions that interrupted uploads left. */
  listAll(options?: ProgressOptions): Promise<StoredVersion[]>;
}

export function createCloudTarget(fileSystem: FileSystem, storage: ArchiveStorage): CloudTarget {
  async function listAll(options: ProgressOptions = {}): Promise<StoredVersion[]> {
    throwIfCancelled(options.signal);
    return groupIntoVersions(await storage.listFiles(options));
  }

  async function findVersion(name: string, options: ProgressOptions) {
    return (await listAll(options)).find((version) => version.name === name);
  }

  return {
    listAll,
    list: async (options) => (await listAll(options)).filter(({ isComplete }) => isComplete),

    async put(archiveUri, name, options = {}) {
      const sizeBytes = await fileSystem.getFileSize(archiveUri);
      if (sizeBytes === null) throw new Error(`No file at archiveUri ${archiveUri}`);
      if (await findVersion(name, options)) {
        throw new AppError("VERSION_EXISTS", `The target already holds ${name}`);
      }
      await storage.writeArchive({ uri: archiveUri, name, sizeBytes }, options);
    },

    async get({ name }, destinationUri, options = {}) {
      const version = await findVersion(name, options);
      if (!version?.isComplete) {
        throw new AppError("VERSION_NOT_FOUND", `The target holds no complete version ${name}`);
      }
      await storage.readArchive(version, destinationUri, options);
      throwIfCancelled(options.signal);
      const sizeBytes = await fileSystem.getFileSize(destinationUri);
      if (sizeBytes !== version.sizeBytes) {
        throw new AppError(
          "DOWNLOAD_INCOMPLETE",
          `Received sizeBytes ${sizeBytes}, expected ${version.sizeBytes}`,
        );
      }
    },

    async remove({ name }, options = {}) {
      // The first part goes first, so a version that is partly removed is not listed.
      for (const fileName of (await findVersion(name, options))?.fileNames ?? []) {
        await storage.removeFile(fileName, options);
      }
    },
  };
}
