import { AppError } from "@/domain/errors";
import { throwIfCancelled, type ProgressOptions } from "@/domain/progress";
import type { RemoteDirectory } from "@/platform/cloud/types";

import type { ServiceContext } from "../context";
import { downloadVersion } from "./archiveParts";
import { createCloudTarget, type CloudTarget, type LocalArchive } from "./cloudTarget";
import { waitForDelay } from "./delay";
import { createTemporaryDirectory } from "../storage/temporaryFiles";

/** An Android cloud provider may report a new file's size only some time after the copy. */
const VERIFY_DELAYS_MS = [0, 1_000, 4_000, 10_000];

/** The target for iCloud Drive or an Android directory. */
export function createDriveTarget(
  context: ServiceContext,
  directory: RemoteDirectory,
): CloudTarget {
  const { fileSystem } = context;
  const findFile = async (name: string) =>
    (await directory.list()).find((file) => file.name === name);

  async function copyIntoDirectory({ uri, name }: LocalArchive): Promise<void> {
    // A drive names its copy after the source file, so the source is renamed for the copy.
    const temporaryDirectory = await createTemporaryDirectory(context);
    const namedUri = temporaryDirectory.getFileUri(name);
    await fileSystem.moveFile(uri, namedUri);
    try {
      await directory.upload(namedUri);
    } catch (error) {
      // The partial copy would keep a full drive full.
      if (await findFile(name)) await directory.remove(name);
      throw error;
    } finally {
      await fileSystem.moveFile(namedUri, uri);
      await temporaryDirectory.remove();
    }
  }

  async function verifySize({ name, sizeBytes }: LocalArchive, { signal }: ProgressOptions) {
    for (const delayMs of VERIFY_DELAYS_MS) {
      if (delayMs > 0) await waitForDelay(delayMs);
      if ((await findFile(name))?.sizeBytes === sizeBytes) return;
      throwIfCancelled(signal);
    }
    throw new AppError("UPLOAD_INCOMPLETE", `${name} is not listed with sizeBytes ${sizeBytes}`);
  }

  return createCloudTarget(fileSystem, {
    listFiles: () => directory.list(),
    removeFile: (name) => directory.remove(name),
    async writeArchive(archive, options) {
      await copyIntoDirectory(archive);
      await verifySize(archive, options);
      options.onProgress?.(1);
    },
    readArchive: (version, destinationUri, options) =>
      downloadVersion(
        context,
        version,
        destinationUri,
        async (name, fileUri, { signal, onProgress }) => {
          await directory.download(name, fileUri, signal);
          onProgress?.(1);
        },
        options,
      ),
  });
}
