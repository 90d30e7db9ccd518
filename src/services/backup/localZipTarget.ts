import { toLocalDate, toLocalTime } from "@/domain/dates";

import type { BackupTarget, BackupVersion } from "./backupTarget";
import { createBackupArchive, type BackupArchive } from "./createBackupArchive";
import type { Operation } from "./exclusiveOperation";
import { getCurrentTime, type ServiceContext } from "../context";
import { createTemporaryDirectory, type TemporaryDirectory } from "../storage/temporaryFiles";

const ZIP_MIME_TYPE = "application/zip";

/** Android's providers report a zip under any of these types. */
const PICKER_MIME_TYPES = [
  ZIP_MIME_TYPE,
  "application/x-zip-compressed",
  "application/octet-stream",
];

/**
 * On Android, the receiving app may read a shared file after the share sheet has closed. It is
 * therefore removed by the next export or the next launch.
 */
const sharedDirectories = new WeakMap<ServiceContext, TemporaryDirectory>();

/**
 * A target whose location the user chooses each time. `put` opens the share sheet, and `list`
 * opens the file picker and returns the chosen file, or nothing. Both `put` and `get` move their
 * source, since a copy could take gigabytes.
 */
export function createLocalZipTarget(context: ServiceContext): BackupTarget {
  const { documents, fileSystem } = context;
  const pickedUris = new Map<BackupVersion, string>();

  return {
    async put(archiveUri, name) {
      await sharedDirectories.get(context)?.remove();
      const directory = await createTemporaryDirectory(context);
      sharedDirectories.set(context, directory);
      await fileSystem.moveFile(archiveUri, directory.getFileUri(name));
      await documents.share(directory.getFileUri(name), ZIP_MIME_TYPE);
    },

    async list() {
      const document = await documents.pick(PICKER_MIME_TYPES);
      if (!document) return [];
      const sizeBytes = (await fileSystem.getFileSize(document.uri)) ?? 0;
      const version = { name: document.name, createdAt: getCurrentTime(context).now, sizeBytes };
      pickedUris.set(version, document.uri);
      return [version];
    },

    async get(version, destinationUri) {
      const pickedUri = pickedUris.get(version);
      if (pickedUri === undefined) throw new RangeError("version was not returned by list");
      await fileSystem.moveFile(pickedUri, destinationUri);
    },
  };
}

/** Writes a plain zip of the journal and opens the share sheet with it. */
export async function exportLocalZip(
  context: ServiceContext,
  operation: Operation,
): Promise<BackupArchive> {
  // `put` would remove the previous export only after this one has needed its space.
  await sharedDirectories.get(context)?.remove();
  const archiveUri = operation.directory.getFileUri("backup.zip");
  const archive = await createBackupArchive(context, archiveUri, operation.startStep("archiving"));
  const time = toLocalTime(archive.exportedAt).replace(":", "");
  const name = `dear-later-backup-${toLocalDate(archive.exportedAt)}-${time}.zip`;
  await operation.waitForUser(() => createLocalZipTarget(context).put(archiveUri, name));
  return archive;
}
