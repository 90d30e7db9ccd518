import { Directory, File } from "expo-file-system";
import isEqual from "lodash/isEqual";

import { AppError } from "@/domain/errors";

import type { CloudDrive, RemoteDirectory } from "./types";

/** The phone's own storage and its memory card. Their document ids end in the file name. */
const EXTERNAL_STORAGE_PREFIX = "content://com.android.externalstorage.documents/";
const DOWNLOADS_PREFIX = "content://com.android.providers.downloads.documents/";

interface NamedFile {
  name: string;
  file: File;
}

/**
 * `File.name` is the last segment of the URI, which is an opaque id with a cloud provider. Only
 * `Directory.info` returns display names, in listing order and without URIs.
 */
function getDisplayNames(directory: Directory, children: (File | Directory)[]): string[] {
  if (directory.uri.startsWith(EXTERNAL_STORAGE_PREFIX)) return children.map(({ name }) => name);

  const names = directory.info().files ?? [];
  const getUris = (items: (File | Directory)[]) => items.map(({ uri }) => uri);
  if (names.length !== children.length || !isEqual(getUris(directory.list()), getUris(children))) {
    throw new AppError("DIRECTORY_FAILED", "The directory changed while it was being listed");
  }
  return names;
}

function listFiles(directory: Directory): NamedFile[] {
  const children = directory.list();
  return getDisplayNames(directory, children).flatMap((name, index) => {
    const file = children[index];
    return file instanceof File ? [{ name, file }] : [];
  });
}

function findFile(directory: Directory, name: string): File {
  const match = listFiles(directory).find((child) => child.name === name);
  if (!match) throw new AppError("VERSION_NOT_FOUND", `The directory has no file ${name}`);
  return match.file;
}

function openDirectory(directoryUri: string | null): RemoteDirectory {
  async function runOperation<Result>(
    name: string,
    task: (directory: Directory) => Result | Promise<Result>,
  ): Promise<Result> {
    const directory = directoryUri === null ? null : new Directory(directoryUri);
    // With a revoked permission, `list` returns nothing instead of throwing.
    if (!directory?.exists) {
      throw new AppError("DIRECTORY_UNAVAILABLE", "directoryUri is missing or not permitted");
    }
    try {
      return await task(directory);
    } catch (error) {
      if (error instanceof AppError) throw error;
      throw new AppError("DIRECTORY_FAILED", `Operation ${name} failed`, { cause: error });
    }
  }

  return {
    list: () =>
      runOperation("list", (directory) =>
        listFiles(directory).map(({ name, file }) => ({ name, sizeBytes: file.size })),
      ),
    upload: (fileUri) => runOperation("upload", (directory) => new File(fileUri).copy(directory)),
    download: (name, destinationUri) =>
      runOperation("download", (directory) =>
        findFile(directory, name).copy(new File(destinationUri)),
      ),
    remove: (name) => runOperation("remove", (directory) => findFile(directory, name).delete()),
  };
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED";
}

/** A directory from Android's Storage Access Framework. The picker persists its permission. */
export const directoryDrive: CloudDrive = {
  provider: "directory",
  async connect() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      const isOnDevice = [EXTERNAL_STORAGE_PREFIX, DOWNLOADS_PREFIX].some((prefix) =>
        uri.startsWith(prefix),
      );
      return { directoryUri: uri, isOnDevice };
    } catch (error) {
      if (isPickerCancellation(error)) return null;
      throw new AppError("DIRECTORY_FAILED", "pickDirectoryAsync failed", { cause: error });
    }
  },
  openDirectory,
};
