import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileSystem } from "./types";

function resolveUri(directory: Directory, relativePath: string): string {
  const encodedPath = relativePath.split("/").map(encodeURIComponent).join("/");
  return `${directory.uri.replace(/\/$/, "")}/${encodedPath}`;
}

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileSystem: FileSystem = {
  getDocumentUri: (relativePath) => resolveUri(Paths.document, relativePath),
  getCacheUri: (relativePath) => resolveUri(Paths.cache, relativePath),
  getAvailableBytes: async () => Paths.availableDiskSpace,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },

  async createDirectory(uri) {
    new Directory(uri).create({ intermediates: true, idempotent: true });
  },

  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true });
  },

  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
  },

  async remove(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const file = prepareDestination(uri);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      async write(bytes, offset) {
        if (offset !== undefined) handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },
};
