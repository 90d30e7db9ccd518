import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { FileSystem } from "@/platform/fileSystem/types";

function prepareDestination(uri: string): string {
  const filePath = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** Real files under `rootDirectory`. Calls are synchronous, so they settle under fake timers. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolveUri = (...segments: string[]) =>
    pathToFileURL(path.join(rootDirectory, ...segments)).href;

  return {
    getDocumentUri: (relativePath) => resolveUri("documents", relativePath),
    getCacheUri: (relativePath) => resolveUri("cache", relativePath),
    async getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    async getFileSize(uri) {
      const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    listDirectory: async (uri) =>
      fs.existsSync(fileURLToPath(uri)) ? [...fs.readdirSync(fileURLToPath(uri))] : [],
    createDirectory: async (uri) => void fs.mkdirSync(fileURLToPath(uri), { recursive: true }),
    copyFile: async (sourceUri, destinationUri) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareDestination(destinationUri)),
    moveFile: async (sourceUri, destinationUri) =>
      fs.renameSync(fileURLToPath(sourceUri), prepareDestination(destinationUri)),
    remove: async (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),

    async openReader(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), "r");
      return {
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openWriter(uri) {
      const descriptor = fs.openSync(prepareDestination(uri), "w");
      let nextOffset = 0;
      return {
        async write(bytes, offset = nextOffset) {
          nextOffset = offset + fs.writeSync(descriptor, bytes, 0, bytes.length, offset);
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}
