import range from "lodash/range";

import { formatPartName, type StoredVersion } from "@/domain/cloud/versions";
import type { WebDavLogin } from "@/domain/cloud/webDavLogin";
import { AppError, getErrorCode, type ErrorCode } from "@/domain/errors";
import type { ProgressOptions } from "@/domain/progress";

import { createWebDavClient, type WebDavClient } from "./webDavClient";
import type { ServiceContext } from "../../context";
import { createTemporaryDirectory } from "../../storage/temporaryFiles";
import { copyRangeToFile, downloadVersion } from "../archiveParts";
import { createCloudTarget, type CloudTarget, type LocalArchive } from "../cloudTarget";
import { waitForDelay } from "../delay";

interface TransferLimits {
  /** Hosted services cap the size of a file, so a larger archive is stored in parts. */
  partSizeBytes: number;
  /** The delay before each retry of a part. */
  retryDelaysMs: number[];
}

const DEFAULT_LIMITS: TransferLimits = {
  partSizeBytes: 64 * 1024 * 1024,
  retryDelaysMs: [1_000, 5_000],
};

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  "UPLOAD_INCOMPLETE",
  "WEBDAV_OFFLINE",
  "WEBDAV_SERVER_ERROR",
  "WEBDAV_TIMEOUT",
  "WEBDAV_UNREACHABLE",
];

async function retryTransfer(delaysMs: number[], transfer: () => Promise<void>): Promise<void> {
  for (const delayMs of delaysMs) {
    try {
      return await transfer();
    } catch (error) {
      if (!TRANSIENT_ERROR_CODES.includes(getErrorCode(error))) throw error;
      await waitForDelay(delayMs);
    }
  }
  return transfer();
}

async function uploadVerifiedFile(
  client: WebDavClient,
  { uri, name, sizeBytes }: LocalArchive,
  onProgress: (sentBytes: number) => void,
): Promise<void> {
  await client.uploadFile(name, uri, onProgress);
  const storedBytes = await client.getFileSize(name);
  if (storedBytes !== sizeBytes) {
    throw new AppError(
      "UPLOAD_INCOMPLETE",
      `${name} has size ${storedBytes}, expected ${sizeBytes}`,
    );
  }
}

export function createWebDavTarget(
  context: ServiceContext,
  login: WebDavLogin,
  { partSizeBytes, retryDelaysMs } = DEFAULT_LIMITS,
): CloudTarget {
  const createClient = ({ signal }: ProgressOptions) => createWebDavClient(context, login, signal);

  /**
   * The first part goes last, under a temporary name, because rclone keeps the partial file of an
   * interrupted PUT. The version is listed only after the final MOVE.
   */
  async function writeArchive(archive: LocalArchive, options: ProgressOptions): Promise<void> {
    const client = createClient(options);
    const partCount = Math.ceil(archive.sizeBytes / partSizeBytes);
    const isSplit = partCount > 1;
    const firstName = isSplit ? formatPartName(archive.name, 0) : archive.name;
    const temporaryName = `${firstName}.tmp`;

    await client.ensureCollection();
    // This request reveals a redirect or a refusal before any of the archive is sent.
    await client.writeText(temporaryName, "incomplete");

    const directory = await createTemporaryDirectory(context);
    let completedBytes = 0;
    const reportProgress = (sentBytes: number) =>
      options.onProgress?.((completedBytes + sentBytes) / archive.sizeBytes);
    try {
      for (const partIndex of [...range(1, partCount, 1), 0]) {
        const start = partIndex * partSizeBytes;
        const end = Math.min(start + partSizeBytes, archive.sizeBytes);
        const part = {
          uri: isSplit ? directory.getFileUri("part") : archive.uri,
          name: partIndex === 0 ? temporaryName : formatPartName(archive.name, partIndex),
          sizeBytes: end - start,
        };
        if (isSplit) {
          const source = { uri: archive.uri, start, end };
          await copyRangeToFile(context.fileSystem, source, part.uri, options.signal);
        }
        await retryTransfer(retryDelaysMs, () => uploadVerifiedFile(client, part, reportProgress));
        completedBytes += part.sizeBytes;
      }
    } finally {
      await directory.remove();
    }
    await client.moveFile(temporaryName, firstName);
    options.onProgress?.(1);
  }

  function readArchive(version: StoredVersion, destinationUri: string, options: ProgressOptions) {
    const client = createClient(options);
    const expectedPartBytes = Math.min(version.sizeBytes, partSizeBytes);

    async function downloadPart(name: string, fileUri: string, { onProgress }: ProgressOptions) {
      await retryTransfer(retryDelaysMs, async () => {
        await context.fileSystem.remove(fileUri);
        await client.downloadFile(name, fileUri, (receivedBytes) =>
          onProgress?.(Math.min(receivedBytes / expectedPartBytes, 1)),
        );
      });
      onProgress?.(1);
    }

    return downloadVersion(context, version, destinationUri, downloadPart, options);
  }

  return createCloudTarget(context.fileSystem, {
    listFiles: (options) => createClient(options).listFiles(),
    removeFile: (name, options) => createClient(options).removeFile(name),
    writeArchive,
    readArchive,
  });
}
