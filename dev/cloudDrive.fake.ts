import type { RemoteDirectory } from "@/platform/cloud/types";
import type { FileSystem } from "@/platform/fileSystem/types";

/** A cloud drive directory that is kept in the local directory `directoryUri`. */
export function createLocalRemoteDirectory(
  fileSystem: FileSystem,
  directoryUri: string,
): RemoteDirectory {
  const getFileUri = (name: string) => `${directoryUri}/${name}`;

  return {
    async list() {
      const names = await fileSystem.listDirectory(directoryUri);
      return Promise.all(
        names.map(async (name) => ({
          name,
          sizeBytes: await fileSystem.getFileSize(getFileUri(name)),
        })),
      );
    },
    upload: (fileUri) => fileSystem.copyFile(fileUri, getFileUri(fileUri.replace(/.*\//, ""))),
    download: (name, destinationUri) => fileSystem.copyFile(getFileUri(name), destinationUri),
    remove: (name) => fileSystem.remove(getFileUri(name)),
  };
}
