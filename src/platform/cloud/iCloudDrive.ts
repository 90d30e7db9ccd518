import { Paths } from "expo-file-system";
import { CloudStorage, CloudStorageScope } from "react-native-cloud-storage";

import { AppError } from "@/domain/errors";
import { throwIfCancelled } from "@/domain/progress";

import type { CloudDrive, RemoteDirectory, RemoteFile } from "./types";

const SCOPE = CloudStorageScope.Documents;
const SYNC_POLL_INTERVAL_MS = 1_000;
/** The library reports no download progress, so this limit has to cover gigabytes. */
const SYNC_TIMEOUT_MS = 60 * 60_000;

/** A file that is not downloaded is listed as `.<name>.icloud`. */
const PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;

/** The library takes plain paths, not `file://` URIs. */
function toPath(fileUri: string): string {
  return decodeURIComponent(new URL(fileUri).pathname);
}

async function assertSignedIn(): Promise<void> {
  if (!(await CloudStorage.isCloudAvailable())) {
    throw new AppError("ICLOUD_SIGNED_OUT", "isCloudAvailable returned false");
  }
}

async function runOperation<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  await assertSignedIn();
  try {
    return await task();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError("ICLOUD_FAILED", `iCloud operation ${name} failed`, { cause: error });
  }
}

async function getRemoteFile(entryName: string): Promise<RemoteFile> {
  const originalName = PLACEHOLDER_NAME.exec(entryName)?.[1];
  if (originalName) return { name: originalName, sizeBytes: null };
  return { name: entryName, sizeBytes: (await CloudStorage.stat(entryName, SCOPE)).size };
}

async function waitUntilDownloaded(name: string, signal?: AbortSignal): Promise<void> {
  if (await CloudStorage.exists(name, SCOPE)) return;
  await CloudStorage.triggerSync(name, SCOPE);
  for (let elapsedMs = 0; elapsedMs < SYNC_TIMEOUT_MS; elapsedMs += SYNC_POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, SYNC_POLL_INTERVAL_MS));
    throwIfCancelled(signal);
    if (await CloudStorage.exists(name, SCOPE)) return;
  }
  throw new AppError("ICLOUD_NOT_DOWNLOADED", `File ${name} is not in the local container`);
}

const iCloudDirectory: RemoteDirectory = {
  list: () =>
    runOperation("list", async () => {
      // A new container has no Documents directory.
      if (!(await CloudStorage.exists("/", SCOPE))) return [];
      return Promise.all((await CloudStorage.readdir("/", SCOPE)).map(getRemoteFile));
    }),

  upload: (fileUri) =>
    runOperation("upload", () =>
      CloudStorage.uploadFile(
        Paths.basename(fileUri),
        toPath(fileUri),
        { mimeType: "application/zip" },
        SCOPE,
      ),
    ),

  download: (name, destinationUri, signal) =>
    runOperation("download", async () => {
      await waitUntilDownloaded(name, signal);
      await CloudStorage.downloadFile(name, toPath(destinationUri), SCOPE);
    }),

  remove: (name) =>
    runOperation("remove", async () => {
      const isDownloaded = await CloudStorage.exists(name, SCOPE);
      await CloudStorage.unlink(isDownloaded ? name : `.${name}.icloud`, SCOPE);
    }),
};

export const iCloudDrive: CloudDrive = {
  provider: "icloud",
  async connect() {
    await assertSignedIn();
    return { directoryUri: null, isOnDevice: false };
  },
  openDirectory: () => iCloudDirectory,
};
