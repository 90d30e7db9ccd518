import type { RemoteDirectory } from "@/platform/cloud/types";
import type { FileSystem } from "@/platform/fileSystem/types";
import { readFileBytes, writeFileBytes } from "@/services/storage/fileContents";

/** The storage of the fake backup target: it holds zips in memory and fails on demand. */
export function createMemoryDirectory(fileSystem: FileSystem) {
  const files = new Map<string, Uint8Array>();
  const failures = new Map<keyof RemoteDirectory, Error>();

  function throwIfFailing(operation: keyof RemoteDirectory): void {
    const error = failures.get(operation);
    if (error) throw error;
  }

  const directory: RemoteDirectory = {
    async list() {
      throwIfFailing("list");
      return [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length }));
    },
    async upload(fileUri) {
      throwIfFailing("upload");
      files.set(fileUri.replace(/.*\//, ""), await readFileBytes(fileSystem, fileUri));
    },
    async download(name, destinationUri) {
      throwIfFailing("download");
      const bytes = files.get(name);
      if (!bytes) throw new Error(`No file with name ${name}`);
      await writeFileBytes(fileSystem, destinationUri, bytes);
    },
    async remove(name) {
      throwIfFailing("remove");
      files.delete(name);
    },
  };

  return { ...directory, files, failures };
}
