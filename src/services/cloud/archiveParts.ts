import type { StoredVersion } from "@/domain/cloud/versions";
import { scaleProgress, throwIfCancelled, type ProgressOptions } from "@/domain/progress";
import type { FileSystem, FileWriter } from "@/platform/fileSystem/types";

import type { ServiceContext } from "../context";
import { waitForDelay } from "./delay";
import { createTemporaryDirectory } from "../storage/temporaryFiles";

const COPY_CHUNK_BYTES = 2 * 1024 * 1024;

interface FileRange {
  uri: string;
  start: number;
  end: number;
}

type DownloadFile = (
  name: string,
  destinationUri: string,
  options: ProgressOptions,
) => Promise<void>;

async function appendRange(
  fileSystem: FileSystem,
  { uri, start, end }: FileRange,
  writer: FileWriter,
  signal: AbortSignal | undefined,
): Promise<void> {
  const reader = await fileSystem.openReader(uri);
  try {
    for (let offset = start; offset < end; offset += COPY_CHUNK_BYTES) {
      throwIfCancelled(signal);
      await writer.write(await reader.read(offset, Math.min(COPY_CHUNK_BYTES, end - offset)));
      // File handles are synchronous on a phone, so the UI runs only between chunks.
      await waitForDelay(0);
    }
  } finally {
    await reader.close();
  }
}

export async function copyRangeToFile(
  fileSystem: FileSystem,
  range: FileRange,
  destinationUri: string,
  signal: AbortSignal | undefined,
): Promise<void> {
  const writer = await fileSystem.openWriter(destinationUri);
  try {
    await appendRange(fileSystem, range, writer, signal);
  } finally {
    await writer.close();
  }
}

/** Downloads the files of `version` in order and joins them, holding one part at a time. */
export async function downloadVersion(
  context: ServiceContext,
  { fileNames }: StoredVersion,
  destinationUri: string,
  downloadFile: DownloadFile,
  options: ProgressOptions,
): Promise<void> {
  const { fileSystem } = context;
  const directory = await createTemporaryDirectory(context);
  const partUri = directory.getFileUri("part");
  let writer: FileWriter | undefined;
  try {
    for (const [index, name] of fileNames.entries()) {
      const progress = scaleProgress(
        options,
        index / fileNames.length,
        (index + 1) / fileNames.length,
      );
      await downloadFile(name, partUri, progress);
      if (fileNames.length === 1) return await fileSystem.moveFile(partUri, destinationUri);

      writer ??= await fileSystem.openWriter(destinationUri);
      const end = (await fileSystem.getFileSize(partUri)) ?? 0;
      await appendRange(fileSystem, { uri: partUri, start: 0, end }, writer, options.signal);
      await fileSystem.remove(partUri);
    }
  } finally {
    await writer?.close();
    await directory.remove();
  }
}
